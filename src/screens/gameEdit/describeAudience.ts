import {t} from 'i18next';
import type {EventView, GameView} from '../../services/generated/api';

/** Returns the sentence that says who is notified of a change to `games`. */
export function describeAudience(event: EventView, games: GameView[]): string {
  if (event.state === 'draft') {
    return t('moves:notified.draft');
  }
  const teamIds = new Set(
    games.flatMap(game => [game.awayTeamId, game.homeTeamId]),
  );
  const names = [...teamIds].flatMap(
    id => event.teams.find(team => team.id === id)?.name ?? [],
  );
  const last = names.pop();
  if (last === undefined) {
    return t('moves:notified.none');
  }
  const teams =
    names.length > 0
      ? t('moves:notified.list', {first: names.join(', '), last})
      : last;
  return t('moves:notified.teams', {teams});
}
