import type {
  EventView,
  FieldSlipsView,
  FreeTimeSlotsResponse,
  GameView,
} from '../../src/services/generated/api';
import type {DirectorClient} from './DirectorClient';
import {fetchGames, generateRuns, isPlayable} from './playGames';

const UNCONFIRMED_GAME_COUNT = 2;
const LIVE_GAME_COUNT = 2;

/** Adds unconfirmed finals, live games, a moved game and an announcement. */
export async function addGameDayActivity(
  director: DirectorClient,
  event: EventView,
): Promise<void> {
  const games = (await fetchGames(director, event)).filter(isPlayable);
  const startedGames = games.splice(
    0,
    UNCONFIRMED_GAME_COUNT + LIVE_GAME_COUNT,
  );
  for (const [index, game] of startedGames.entries()) {
    await postSlipScore(director, event, game, index < UNCONFIRMED_GAME_COUNT);
  }
  if (games[0]) {
    await moveToFreeTimeSlot(director, games[0]);
  }
  await director.http.post(`/events/${event.id}/announcements`, {
    text: 'The north lot is full. Please use the east gate and follow the cones.',
  });
}

async function postSlipScore(
  {http}: DirectorClient,
  event: EventView,
  game: GameView,
  isFinal: boolean,
): Promise<void> {
  const {data} = await http.get<FieldSlipsView>(`/events/${event.id}/slips`);
  const slip = data.slips.find(({fieldId}) => fieldId === game.fieldId);
  await http.post(`/slips/${slip?.token}/scores`, {
    gameId: game.id,
    ...generateRuns(event, game),
    isFinal,
  });
}

/** Does nothing late in the day, when no time slot is left. */
async function moveToFreeTimeSlot(
  {http}: DirectorClient,
  game: GameView,
): Promise<void> {
  const {data} = await http.get<FreeTimeSlotsResponse>(
    `/games/${game.id}/free-time-slots`,
  );
  const timeSlot =
    data.timeSlots.find(({start}) => start === game.start) ?? data.timeSlots[0];
  if (timeSlot) {
    await http.patch(`/games/${game.id}`, timeSlot);
  }
}
