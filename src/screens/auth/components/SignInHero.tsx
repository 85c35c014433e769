import type {ReactElement} from 'react';
import {View} from 'react-native';
import HeroCard from '../../../components/ui/HeroCard';
import Icon, {type IconComponent} from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import {joinClasses} from '../../../utils/joinClasses';

interface Props {
  icon: IconComponent;
  title: string;
  message: string;
  /** Leaves room for the field and the keyboard on a small phone. */
  isCompact?: boolean;
}

export default function SignInHero({
  icon,
  title,
  message,
  isCompact = false,
}: Props): ReactElement {
  return (
    <HeroCard className="gap-2">
      <View
        className={joinClasses('gap-2', isCompact && 'flex-row items-center')}>
        <Icon icon={icon} size={32} color="accent" isFilled />
        <Text
          role="heading"
          aria-level={2}
          variant={isCompact ? 'title' : 'display'}
          color="on-hero"
          className="shrink">
          {title}
        </Text>
      </View>
      <Text color="on-hero-subtle">{message}</Text>
    </HeroCard>
  );
}
