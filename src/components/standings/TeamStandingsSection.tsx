import type {ReactElement} from 'react';

import {useEventNames} from '../../hooks/events/useEventNames';
import {useGetStandings} from '../../hooks/standings/useGetStandings';
import type {EventView} from '../../services/generated/api';
import {findTiebreakerRules} from '../../utils/standings/findTiebreakerRules';
import PoolStandingsCard from './PoolStandingsCard';

interface Props {
  event: EventView;
  teamId: string;
}

/** The standings of the team's pool; nothing for a team without one. */
export default function TeamStandingsSection({
  event,
  teamId,
}: Props): ReactElement | null {
  const standings = useGetStandings(event.id).data;
  const names = useEventNames(event.id);
  const pool = standings?.pools.find(
    ({poolId}) => poolId === names.getTeam(teamId)?.poolId,
  );
  const rules = findTiebreakerRules(standings, pool?.divisionId);
  return pool && rules ? (
    <PoolStandingsCard event={event} pool={pool} rules={rules} names={names} />
  ) : null;
}
