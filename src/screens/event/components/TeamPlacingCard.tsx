import {useNavigation} from '@react-navigation/native';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import HeroCard from '../../../components/ui/HeroCard';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import {useGetPlacings} from '../../../hooks/placings/useGetPlacings';
import type {EventView, Team} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {joinDetails} from '../../../utils/joinDetails';

interface Props {
  event: EventView;
  team: Team;
  names: EventNames;
}

/** The team's final placing in a complete event. A press opens its division's placings. */
export default function TeamPlacingCard({
  event,
  team,
  names,
}: Props): ReactElement | null {
  const {t} = useTranslation('event', {keyPrefix: 'team'});
  const navigation = useNavigation();
  const placing = useGetPlacings(event.id).data?.placings.find(
    ({teamId}) => teamId === team.id,
  );
  if (!placing) {
    return null;
  }

  const {divisionId, tierId, place} = placing;
  const isChampion = place === 1;
  return (
    <HeroCard
      className="gap-1"
      onPress={() =>
        navigation.navigate('FinalPlacings', {code: event.code, divisionId})
      }>
      <Text variant="caption" color="on-hero-subtle">
        {joinDetails(
          names.getDivisionName(divisionId),
          names.getTierName(tierId),
        )}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="display" color={isChampion ? 'accent' : 'on-hero'}>
          {isChampion
            ? t('champions')
            : t('place', {rank: formatOrdinal(place)})}
        </Text>
        {isChampion && (
          <Icon icon={Cup} size={34} color="palette-gold" isFilled />
        )}
      </View>
      <Text color="on-hero-subtle">{t('allPlacings')}</Text>
    </HeroCard>
  );
}
