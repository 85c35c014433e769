import type {ReactElement} from 'react';

import DivisionChips from '../../components/divisions/DivisionChips';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import QueryState from '../../components/states/QueryState';
import SkeletonCards from '../../components/states/SkeletonCards';
import {useCurrentEvent} from '../../hooks/events/useCurrentEvent';
import {useSelectedDivision} from '../../hooks/events/useSelectedDivision';
import {useGetStandings} from '../../hooks/standings/useGetStandings';
import DivisionStandings from './components/DivisionStandings';

export default function StandingsScreen(): ReactElement {
  const event = useCurrentEvent();
  const {division, selectDivision} = useSelectedDivision(event);
  const standingsQuery = useGetStandings(event.id);
  return (
    <>
      <DivisionChips
        divisions={event.divisions}
        selectedId={division?.id}
        onSelect={selectDivision}
      />
      <QueryState
        query={standingsQuery}
        skeleton={<SkeletonCards cardCount={2} rowCount={4} />}>
        {standings => (
          <ScreenScrollView
            key={division?.id}
            onRefresh={standingsQuery.refetch}>
            <DivisionStandings
              event={event}
              divisionId={division?.id}
              standings={standings}
            />
          </ScreenScrollView>
        )}
      </QueryState>
    </>
  );
}
