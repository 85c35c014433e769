import {useNavigation} from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useEventNames} from '../../hooks/events/useEventNames';
import {useGetPlacings} from '../../hooks/placings/useGetPlacings';
import type {EventView} from '../../services/generated/api';
import {useIsLargeText} from '../../theme/useIsLargeText';
import {formatList} from '../../utils/formatList';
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
  const isLargeText = useIsLargeText();
  const {getTeamName} = useEventNames(event.id);
  const placings = useGetPlacings(event.id).data?.placings ?? [];
  const champions = placings.filter(({place}) => place === 1);
  return (
    <HeroCard
      onPress={() => navigation.navigate('FinalPlacings', {code: event.code})}
      className="flex-row items-center gap-3">
      <Icon icon={Cup} size={28} color="palette-gold" isFilled />
      <View className="flex-1">
        <Text variant="headline" color="on-hero">
          {t(isLargeText ? 'final.title' : 'banner.title')}
        </Text>
        <Text variant="caption" color="on-hero-subtle" numberOfLines={1}>
          {formatList(champions.map(({teamId}) => getTeamName(teamId)))}
        </Text>
      </View>
      <Icon icon={ArrowRight2} size={16} color="on-hero" />
    </HeroCard>
  );
}
