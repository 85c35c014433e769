import {t} from 'i18next';
import type {Option} from '../../components/fields/OptionRow';
import type {EventView} from '../../services/generated/api';

interface PoolOption extends Option<string> {
  teamCount: number;
}

/** Returns the division's pools with the number of active teams in each. */
export function listPoolOptions(
  event: EventView,
  divisionId: string,
): PoolOption[] {
  return event.pools
    .filter(pool => pool.divisionId === divisionId)
    .map(({id, name}) => {
      const teamCount = event.teams.filter(
        team => team.poolId === id && !team.isWithdrawn,
      ).length;
      return {
        value: id,
        label: name,
        description: t('teams:teamCount', {count: teamCount}),
        teamCount,
      };
    });
}
