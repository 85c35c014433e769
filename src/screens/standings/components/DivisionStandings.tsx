import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import RulesSheetRow from '../../../components/rules/RulesSheetRow';
import PoolStandingsCard from '../../../components/standings/PoolStandingsCard';
import StandingsCard from '../../../components/standings/StandingsCard';
import EmptyState from '../../../components/states/EmptyState';
import ListCard from '../../../components/ui/ListCard';
import Text from '../../../components/ui/Text';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useOpenEventTab} from '../../../navigation/useOpenEventTab';
import {useOpenTeam} from '../../../navigation/useOpenTeam';
import type {EventView, StandingsView} from '../../../services/generated/api';
import {findTiebreakerRules} from '../../../utils/standings/findTiebreakerRules';
import {formatCrossPoolTitle} from '../../../utils/standings/formatStandings';

interface Props {
  event: EventView;
  divisionId: string | undefined;
  standings: StandingsView;
}

export default function DivisionStandings({
  event,
  divisionId,
  standings,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const names = useEventNames(event.id);
  const {code} = event;
  const openEventTab = useOpenEventTab(code);
  const openTeam = useOpenTeam(code);
  const rules = findTiebreakerRules(standings, divisionId);
  const pools = standings.pools.filter(pool => pool.divisionId === divisionId);
  const crossPoolRankings = standings.crossPoolRankings.filter(
    ranking => ranking.divisionId === divisionId && pools.length > 1,
  );

  return (
    <>
      {rules && pools.length > 0 ? (
        <>
          {pools.map(pool => (
            <PoolStandingsCard
              key={pool.poolId}
              event={event}
              pool={pool}
              rules={rules}
              names={names}
            />
          ))}
          {crossPoolRankings.map(ranking => (
            <StandingsCard
              key={String(ranking.poolRank)}
              eventId={event.id}
              title={formatCrossPoolTitle(ranking.poolRank)}
              ranking={ranking}
              rules={rules}
              names={names}
              onTeamPress={openTeam}
            />
          ))}
          <Text variant="caption" color="foreground-subtle" className="px-2">
            {t('legend')}
          </Text>
        </>
      ) : (
        <EmptyState
          artwork="standings"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{
            label: t('viewBrackets'),
            onPress: () => openEventTab('Brackets'),
          }}
        />
      )}
      <ListCard>
        <RulesSheetRow code={code} divisionId={divisionId} />
      </ListCard>
    </>
  );
}
