import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import BracketDiagram from '../../../components/brackets/BracketDiagram';
import TierHeader from '../../../components/brackets/TierHeader';
import ChampionsCard from '../../../components/placings/ChampionsCard';
import Banner from '../../../components/ui/Banner';
import Text from '../../../components/ui/Text';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useFollowedTeamIds} from '../../../hooks/follows/useFollowedTeamIds';
import type {
  BracketGameView,
  EventView,
  TierBracketView,
  TierView,
} from '../../../services/generated/api';
import {formatGroupName} from '../../../utils/brackets/formatTier';

interface Props {
  event: EventView;
  tier: TierView;
  bracket: TierBracketView | undefined;
}

function hasOpenCrossPoolSeed({
  awayTeamId,
  awaySlot,
}: BracketGameView): boolean {
  return (
    awayTeamId === null &&
    ['overall_rank', 'rank_across_pools'].includes(awaySlot.source.kind)
  );
}

export default function PublicTierSection({
  event,
  tier,
  bracket,
}: Props): ReactElement {
  const {t} = useTranslation('brackets');
  const navigation = useNavigation();
  const names = useEventNames(event.id);
  const followedTeamIds = useFollowedTeamIds(event.id);
  const {games = [], championTeamIds = []} = bracket ?? {};
  const openGame = useCallback(
    (gameId: string) => navigation.navigate('Game', {code: event.code, gameId}),
    [navigation, event.code],
  );

  return (
    <View className="gap-3 pb-3">
      <TierHeader event={event} tier={tier} />
      {championTeamIds.length > 0 && (
        <ChampionsCard
          event={event}
          divisionId={tier.divisionId}
          groupName={formatGroupName(
            {divisionId: tier.divisionId, tierId: tier.id},
            names,
          )}
          teamIds={championTeamIds}
        />
      )}
      {games.length === 0 && <Banner tone="neutral" message={t('notDrawn')} />}
      <BracketDiagram
        games={games}
        names={names}
        timeZone={event.venue.timeZone}
        followedTeamIds={followedTeamIds}
        onGamePress={openGame}
      />
      {games.some(hasOpenCrossPoolSeed) && (
        <Text variant="caption" color="foreground-subtle">
          {t('opponentsMayChange')}
        </Text>
      )}
    </View>
  );
}
