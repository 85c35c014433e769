import {useNavigation} from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventView} from '../../services/generated/api';
import HeroCard from '../ui/HeroCard';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** Opens the final placings of a complete event. */
export default function ChampionsBanner({
  event,
}: {
  event: EventView;
}): ReactElement {
  const {t} = useTranslation('placings');
  const navigation = useNavigation();
  return (
    <HeroCard
      onPress={() => navigation.navigate('FinalPlacings', {code: event.code})}
      className="flex-row items-center gap-3">
      <Icon icon={Cup} size={28} color="palette-gold" isFilled />
      <Text variant="headline" color="on-hero" className="flex-1">
        {t('banner.title')}
      </Text>
      <Icon icon={ArrowRight2} size={16} color="on-hero" />
    </HeroCard>
  );
}
