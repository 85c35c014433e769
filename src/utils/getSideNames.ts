import type {GameView} from '../services/generated/api';
import type {EventNames} from './eventLookup';
import type {TeamNames} from './gameResult';

export function getSideNames(
  game: GameView | undefined,
  {getTeamName}: EventNames,
): TeamNames {
  return {
    away: getTeamName(game?.awayTeamId),
    home: getTeamName(game?.homeTeamId),
  };
}
