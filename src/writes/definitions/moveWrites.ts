import {t} from 'i18next';

import type {
  CreateGameRequest,
  GameChangeRequest,
  GameMoveRequest,
  GameView,
  ScheduleView,
  StandingsInclusion,
  TimeSlot,
  UpdateGameRequest,
} from '../../services/generated/api';
import {formatDayAndTime} from '../../utils/dateFormat';
import {defineWrite, type EditRoute} from '../defineWrite';
import {addItem, updateItem} from '../overlayItems';

interface GameChangeInput extends GameChangeRequest {
  gameId: string;
}

interface NewGameInput extends Pick<
  GameView,
  'id' | 'eventId' | 'divisionId' | 'poolId'
> {
  homeTeamId: string;
  awayTeamId: string;
  timeSlot: TimeSlot | undefined;
  countsInStandings: StandingsInclusion;
}

export const moveWrites = {
  moveGames: defineWrite<{moves: GameMoveRequest[]}>({
    createRequest: (data, eventId) => ({
      method: 'POST',
      url: `/events/${eventId}/moves`,
      data,
    }),
    describe: ({moves}, {event, getGameName, getFieldName}) =>
      moves
        .map(({gameId, fieldId, start}) =>
          t('moves:writes.move', {
            game: getGameName(gameId),
            time: formatDayAndTime(start, event?.venue.timeZone),
            field: getFieldName(fieldId),
          }),
        )
        .join('\n'),
    overlays: {
      schedule: (schedule, {moves}) =>
        replaceGames(
          schedule,
          schedule.games.map(game => {
            const move = moves.find(({gameId}) => gameId === game.id);
            const status =
              game.status === 'cancelled' ? 'scheduled' : game.status;
            return move
              ? {...game, fieldId: move.fieldId, start: move.start, status}
              : game;
          }),
        ),
    },
    getEditRoute: ({moves: [first, second]}, eventId) => ({
      name: 'GameEdit',
      params: {
        eventId,
        gameId: first?.gameId ?? '',
        secondGameId: second?.gameId,
      },
    }),
    listTargetKeys: ({moves}) => moves.flatMap(listTimeSlotKeys),
  }),

  postponeGame: defineWrite<GameChangeInput>({
    createRequest: ({gameId, ...data}) => ({
      method: 'POST',
      url: `/games/${gameId}/postpone`,
      data,
    }),
    describe: ({gameId}, {getGameName}) =>
      t('moves:writes.postpone', {game: getGameName(gameId)}),
    overlays: {
      schedule: (schedule, {gameId}) =>
        replaceGames(
          schedule,
          updateItem(schedule.games, gameId, {
            fieldId: null,
            start: null,
            status: 'scheduled',
          }),
        ),
    },
    getEditRoute: getGameEditRoute,
    listTargetKeys: listTimeSlotKeys,
  }),

  cancelGame: defineWrite<GameChangeInput>({
    createRequest: ({gameId, ...data}) => ({
      method: 'POST',
      url: `/games/${gameId}/cancel`,
      data,
    }),
    describe: ({gameId}, {getGameName}) =>
      t('moves:writes.cancel', {game: getGameName(gameId)}),
    overlays: {
      schedule: (schedule, {gameId}) =>
        replaceGames(
          schedule,
          updateItem(schedule.games, gameId, {
            status: 'cancelled',
            homeRuns: null,
            awayRuns: null,
          }),
        ),
    },
    getEditRoute: getGameEditRoute,
    listTargetKeys: listTimeSlotKeys,
  }),

  setStandingsInclusion: defineWrite<{
    gameId: string;
    countsInStandings: StandingsInclusion;
  }>({
    createRequest: ({gameId, ...data}) => ({
      method: 'PATCH',
      url: `/games/${gameId}`,
      data: data satisfies UpdateGameRequest,
    }),
    describe: ({gameId}, {getGameName}) =>
      t('moves:writes.standings', {game: getGameName(gameId)}),
    overlays: {
      schedule: (schedule, {gameId, countsInStandings: {home, away}}) =>
        replaceGames(
          schedule,
          updateItem(schedule.games, gameId, {
            homeCountsInStandings: home,
            awayCountsInStandings: away,
          }),
        ),
    },
    getEditRoute: getGameEditRoute,
  }),

  createGame: defineWrite<NewGameInput>({
    createRequest: (
      {id, homeTeamId, awayTeamId, timeSlot, countsInStandings},
      eventId,
    ) => ({
      method: 'POST',
      url: `/events/${eventId}/games`,
      data: {
        id,
        homeTeamId,
        awayTeamId,
        timeSlot,
        countsInStandings,
      } satisfies CreateGameRequest,
    }),
    describe: ({homeTeamId, awayTeamId}, {getTeamName}) =>
      t('moves:writes.create', {
        home: getTeamName(homeTeamId),
        away: getTeamName(awayTeamId),
      }),
    overlays: {
      schedule: (schedule, input) =>
        replaceGames(schedule, addItem(schedule.games, createGameView(input))),
    },
    getEditRoute: (_input, eventId) => ({
      name: 'GameCreate',
      params: {eventId},
    }),
  }),
};

function getGameEditRoute(
  {gameId}: {gameId: string},
  eventId: string,
): EditRoute {
  return {name: 'GameEdit', params: {eventId, gameId}};
}

function listTimeSlotKeys({gameId}: {gameId: string}): string[] {
  return [`timeSlot/${gameId}`];
}

/** Keeps the schedule sorted by start, with unscheduled games last. */
function replaceGames(schedule: ScheduleView, games: GameView[]): ScheduleView {
  const getSortKey = ({start}: GameView): number =>
    start ? Date.parse(start) : Number.MAX_SAFE_INTEGER;
  return {
    ...schedule,
    games: [...games].sort(
      (first, second) => getSortKey(first) - getSortKey(second),
    ),
  };
}

function createGameView({
  timeSlot,
  countsInStandings,
  ...ids
}: NewGameInput): GameView {
  return {
    ...ids,
    kind: 'pool',
    status: 'scheduled',
    fieldId: timeSlot?.fieldId ?? null,
    start: timeSlot?.start ?? null,
    homeCountsInStandings: countsInStandings.home,
    awayCountsInStandings: countsInStandings.away,
    isNeeded: true,
    updatedAt: new Date(0).toISOString(),
    label: null,
    tierId: null,
    bracketPosition: null,
    homeSource: null,
    awaySource: null,
    homeSeed: null,
    awaySeed: null,
    previousFieldId: null,
    previousStart: null,
    homeRuns: null,
    awayRuns: null,
    homeDefensiveOuts: null,
    awayDefensiveOuts: null,
    forfeitedBy: null,
    scoreBy: null,
  };
}
