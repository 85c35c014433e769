import type {
  StandingsView,
  TiebreakerRules,
} from '../../services/generated/api';

export function findTiebreakerRules(
  standings: StandingsView | undefined,
  divisionId: string | undefined,
): TiebreakerRules | undefined {
  return standings?.divisions.find(
    division => division.divisionId === divisionId,
  )?.tiebreakers;
}
