import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import StandingsCard from '../../../components/standings/StandingsCard';
import LoadingState from '../../../components/states/LoadingState';
import SkeletonCards from '../../../components/states/SkeletonCards';
import ListCard from '../../../components/ui/ListCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import {useGetStandings} from '../../../hooks/standings/useGetStandings';
import type {
  EventView,
  Pool,
  WhatIfView,
} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {findTiebreakerRules} from '../../../utils/standings/findTiebreakerRules';
import ProjectedEntryRow from './ProjectedEntryRow';

interface Props {
  event: EventView;
  pool: Pool;
  projection: WhatIfView | undefined;
  names: EventNames;
}

export default function WhatIfProjection({
  event,
  pool,
  projection,
  names,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const rules = findTiebreakerRules(
    useGetStandings(event.id).data,
    pool.divisionId,
  );
  if (!projection || !rules) {
    return (
      <LoadingState>
        <SkeletonCards cardCount={1} rowCount={4} />
      </LoadingState>
    );
  }
  const {ranking, bracketEntries} = projection;
  const decidedEntries = bracketEntries.filter(
    entry => entry.status !== 'awaiting_pool_games',
  );

  return (
    <>
      <StandingsCard
        eventId={event.id}
        title={pool.name}
        ranking={ranking}
        rules={rules}
        names={names}
        isHypothetical
      />
      {bracketEntries.length > 0 && (
        <SectionHeader title={t('whatIf.bracketTitle')} />
      )}
      {decidedEntries.length < bracketEntries.length && (
        <Text color="foreground-subtle">
          {t('whatIf.statuses.awaiting_pool_games')}
        </Text>
      )}
      {decidedEntries.length > 0 && (
        <ListCard>
          {decidedEntries.map(entry => (
            <ProjectedEntryRow
              key={entry.teamId}
              entry={entry}
              names={names}
              timeZone={event.venue.timeZone}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
