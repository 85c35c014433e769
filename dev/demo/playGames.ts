import {createHash} from 'node:crypto';

import type {
  EventView,
  GameView,
  RunTotals,
  ScheduleView,
} from '../../src/services/generated/api';
import type {DirectorClient} from './DirectorClient';

/** The runs of both teams of one game, by team name: `{Hawks: 5, Owls: 2}`. */
export type GameResult = Record<string, number>;

export async function fetchGames(
  {http}: DirectorClient,
  event: EventView,
): Promise<GameView[]> {
  return (await http.get<ScheduleView>(`/events/${event.id}/schedule`)).data
    .games;
}

/** Returns the first game between two named teams that has no final score. */
export async function findGame(
  director: DirectorClient,
  event: EventView,
  teamNames: string[],
): Promise<GameView> {
  const game = (await fetchGames(director, event)).find(
    candidate =>
      candidate.status !== 'final' &&
      getTeamNames(event, candidate).every(name => teamNames.includes(name)),
  );
  if (!game) {
    throw new Error(`No open game has teamNames ${teamNames.join(', ')}.`);
  }
  return game;
}

export async function postResults(
  director: DirectorClient,
  event: EventView,
  results: GameResult[],
): Promise<void> {
  for (const result of results) {
    const game = await findGame(director, event, Object.keys(result));
    const [homeRuns, awayRuns] = getTeamNames(event, game).map(
      name => result[name],
    );
    await director.http.put(`/games/${game.id}/score`, {homeRuns, awayRuns});
  }
}

/** Scores every game that `isSelected` accepts, including bracket games as they fill. */
export async function playGames(
  director: DirectorClient,
  event: EventView,
  isSelected: (game: GameView) => boolean = () => true,
): Promise<void> {
  const games = (await fetchGames(director, event))
    .filter(isPlayable)
    .filter(isSelected);
  for (const game of games) {
    await director.http.put(
      `/games/${game.id}/score`,
      generateRuns(event, game),
    );
  }
  if (games.length > 0) {
    await playGames(director, event, isSelected);
  }
}

export function isPlayable(game: GameView): boolean {
  return (
    game.status === 'scheduled' &&
    game.isNeeded &&
    game.homeTeamId !== null &&
    game.awayTeamId !== null
  );
}

/** Returns an untied score that depends only on the team names and the game label. */
export function generateRuns(event: EventView, game: GameView): RunTotals {
  const hash = createHash('sha256')
    .update(`${getTeamNames(event, game)} ${game.label}`)
    .digest();
  const losingRuns = hash.readUInt8(0) % 7;
  const winningRuns = losingRuns + 1 + (hash.readUInt8(1) % 6);
  return hash.readUInt8(2) % 2 === 0
    ? {homeRuns: winningRuns, awayRuns: losingRuns}
    : {homeRuns: losingRuns, awayRuns: winningRuns};
}

function getTeamNames(event: EventView, game: GameView): string[] {
  return [game.homeTeamId, game.awayTeamId].map(
    teamId => event.teams.find(team => team.id === teamId)?.name ?? '',
  );
}
