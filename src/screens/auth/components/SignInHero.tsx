import Cup from 'iconsax-react-native/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import HeroCard from '../../../components/ui/HeroCard';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';

export default function SignInHero(): ReactElement {
  const {t} = useTranslation('auth');

  return (
    <HeroCard className="gap-2">
      <Icon icon={Cup} size={32} color="accent" isFilled />
      <Text
        role="heading"
        aria-level={2}
        variant="display"
        color="on-hero"
        maxFontSizeMultiplier={1.4}>
        {t('email.heading')}
      </Text>
      <Text color="on-hero-subtle">{t('email.message')}</Text>
    </HeroCard>
  );
}
