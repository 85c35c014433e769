import type {GameView} from '../services/generated/api';

function getPreviousStartMs({previousStart}: GameView): number {
  return previousStart ? Date.parse(previousStart) : Number.MAX_SAFE_INTEGER;
}

/** Keeps the scheduled games first, and orders postponed games by the start that they had. */
export function sortUnscheduledGames(games: GameView[]): GameView[] {
  const unscheduledGames = games
    .filter(game => !game.start)
    .sort(
      (first, second) => getPreviousStartMs(first) - getPreviousStartMs(second),
    );
  return [...games.filter(game => game.start), ...unscheduledGames];
}
