import type {ReactElement} from 'react';

import HeroCard from '../../../components/ui/HeroCard';
import Icon, {type IconComponent} from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';

interface Props {
  icon: IconComponent;
  heading: string;
  message: string;
}

export default function SignInHero({
  icon,
  heading,
  message,
}: Props): ReactElement {
  return (
    <HeroCard className="gap-2">
      <Icon icon={icon} size={32} color="accent" isFilled />
      <Text
        role="heading"
        aria-level={2}
        variant="display"
        color="on-hero"
        maxFontSizeMultiplier={1.4}>
        {heading}
      </Text>
      <Text color="on-hero-subtle">{message}</Text>
    </HeroCard>
  );
}
