import type {EventView, GameView, Team} from '../services/generated/api';
import {groupBy} from './groupBy';

/**
 * Returns the active teams with fewer pool games than their division's `poolGameCount`. A cancelled
 * game counts unless one of its teams is withdrawn.
 */
export function listTeamsBelowGameCount(
  {teams, divisions}: EventView,
  games: GameView[],
): Team[] {
  const activeTeams = teams.filter(team => !team.isWithdrawn);
  const activeIds = new Set<string | null>(activeTeams.map(team => team.id));
  const participantIds = games
    .filter(game => game.kind === 'pool')
    .flatMap(({status, homeTeamId, awayTeamId}) => {
      const teamIds = [homeTeamId, awayTeamId];
      return status !== 'cancelled' || teamIds.every(id => activeIds.has(id))
        ? teamIds
        : [];
    });
  const appearancesByTeamId = groupBy(participantIds, id => id);
  const gameCountsByDivisionId = new Map(
    divisions.map(({id, poolGameCount}) => [id, poolGameCount]),
  );

  return activeTeams.filter(
    team =>
      (appearancesByTeamId.get(team.id)?.length ?? 0) <
      (gameCountsByDivisionId.get(team.divisionId) ?? 0),
  );
}
