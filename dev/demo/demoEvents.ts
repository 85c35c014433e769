import type {EventView, GameView} from '../../src/services/generated/api';
import {createEvent, VENUE_TIME_ZONE} from './createEvent';
import {getLocalTime} from '../../src/utils/dateFormat';
import {BRACKET_DAY_EVENT, PAST_EVENT, POOL_DAY_EVENT} from './demoDefinitions';
import type {DirectorClient} from './DirectorClient';
import {addGameDayActivity} from './gameDayActivity';
import {
  fetchGames,
  type GameResult,
  isPlayable,
  playGames,
  postResults,
} from './playGames';

/** Three teams finish 2-1. */
const THREE_WAY_TIE: GameResult[] = [
  {'River Hawks': 7, 'Blue Sox': 3},
  {'Prairie Fire': 5, 'River Hawks': 4},
  {'Blue Sox': 6, 'Prairie Fire': 5},
  {'River Hawks': 6, 'North Stars': 1},
  {'Blue Sox': 9, 'North Stars': 2},
  {'Prairie Fire': 10, 'North Stars': 2},
];

/** No criterion separates these teams, so the director must rule. */
const UNBREAKABLE_TIE: GameResult[] = [
  {Thunder: 4, Mavericks: 3},
  {Mavericks: 4, Armadillos: 3},
  {Armadillos: 4, Thunder: 3},
];

/** Has complete pools, a three-way tie, a pending ruling, and bracket games in every status. */
export async function createBracketDayEvent(
  director: DirectorClient,
): Promise<EventView> {
  const event = await createEvent(director, BRACKET_DAY_EVENT);
  await postResults(director, event, [...THREE_WAY_TIE, ...UNBREAKABLE_TIE]);
  await playGames(director, event, game => game.kind === 'pool');
  const firstGames = (await fetchGames(director, event))
    .filter(isPlayable)
    .slice(0, 2);
  await playGames(director, event, game =>
    firstGames.some(({id}) => id === game.id),
  );
  await addGameDayActivity(director, event);
  return event;
}

/** Has pools with games left to play. */
export async function createPoolDayEvent(
  director: DirectorClient,
): Promise<EventView> {
  const event = await createEvent(director, POOL_DAY_EVENT);
  await playGames(director, event, isMorningPoolGame);
  await addGameDayActivity(director, event);
  return event;
}

export async function createCompleteEvent(
  director: DirectorClient,
): Promise<EventView> {
  const event = await createEvent(director, PAST_EVENT);
  await playGames(director, event);
  return (await director.http.post<EventView>(`/events/${event.id}/close`, {}))
    .data;
}

function isMorningPoolGame({kind, start}: GameView): boolean {
  return (
    kind === 'pool' &&
    start !== null &&
    getLocalTime(start, VENUE_TIME_ZONE) < '11:00'
  );
}
