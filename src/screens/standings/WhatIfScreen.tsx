import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import {
  type EventWithGames,
  useEventWithGames,
} from '../../hooks/events/useEventWithGames';
import {useGetEventByCode} from '../../hooks/events/useGetEventByCode';
import type {ScreenProps} from '../../navigation/types';
import {useOpenEventTab} from '../../navigation/useOpenEventTab';
import type {GameView} from '../../services/generated/api';
import {joinDetails} from '../../utils/joinDetails';
import WhatIfScenario from './components/WhatIfScenario';

export default function WhatIfScreen({
  route,
}: ScreenProps<'WhatIf'>): ReactElement {
  const {t} = useTranslation('standings');
  const {code, poolId} = route.params;
  const openEventTab = useOpenEventTab(code);
  const query = useEventWithGames(useGetEventByCode(code));
  const pool = query.data?.event.pools.find(({id}) => id === poolId);
  const division = query.data?.event.divisions.find(
    ({id}) => id === pool?.divisionId,
  );

  return (
    <Screen
      title={t('whatIf.title')}
      subtitle={joinDetails(division?.name, pool?.name)}>
      <QueryState query={query}>
        {data => {
          const games = listRemainingGames(data, poolId);
          return pool && games.length > 0 ? (
            <WhatIfScenario event={data.event} pool={pool} games={games} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                artwork="complete"
                title={t('whatIf.emptyTitle')}
                message={t('whatIf.emptyMessage')}
                action={{
                  label: t('whatIf.viewStandings'),
                  onPress: () => openEventTab('Standings'),
                }}
              />
            </ScreenScrollView>
          );
        }}
      </QueryState>
    </Screen>
  );
}

/** Includes the cross-pool games of the pool's teams. */
function listRemainingGames(
  {event, games}: EventWithGames,
  poolId: string,
): GameView[] {
  const teamIds = new Set<string | null>(
    event.teams.filter(team => team.poolId === poolId).map(team => team.id),
  );
  return games.filter(
    ({kind, status, homeTeamId, awayTeamId}) =>
      kind === 'pool' &&
      (status === 'scheduled' || status === 'live') &&
      (teamIds.has(homeTeamId) || teamIds.has(awayTeamId)),
  );
}
