import {
  buildScheduleRows,
  findCurrentRowIndex,
} from '../../src/components/schedule/scheduleRows';
import {findActiveGame} from '../../src/utils/gameSelectors';
import {createGameView} from '../support/fixtures';

const NOW = Date.parse('2027-06-12T15:00:00Z');

/** `start` is "DDTHH" in June 2027, UTC. */
function createGames(statusesByStart) {
  return Object.entries(statusesByStart).map(([start, status]) => {
    const timestamp = `2027-06-${start}:00:00Z`;
    return createGameView({
      id: start,
      start: timestamp,
      updatedAt: timestamp,
      status,
    });
  });
}

test.each([
  [
    'a live game',
    {'12T10': 'final', '12T14': 'live', '12T16': 'scheduled'},
    '12T14',
  ],
  [
    'the next day after the last final',
    {'12T10': 'final', '13T08': 'scheduled'},
    '13T08',
  ],
  [
    'the next game after an unscored one',
    {'12T08': 'scheduled', '12T16': 'scheduled'},
    '12T16',
  ],
  [
    'the next game after one left live yesterday',
    {'11T08': 'live', '12T16': 'scheduled'},
    '12T16',
  ],
  [
    'the first game of today when all are final',
    {'11T08': 'final', '12T08': 'final'},
    '12T08',
  ],
  [
    'the first game of a past event',
    {'01T08': 'final', '02T08': 'final'},
    '01T08',
  ],
])('the schedule opens at %s', (_name, statusesByStart, expectedId) => {
  const rows = buildScheduleRows(createGames(statusesByStart), 'UTC');

  expect(rows[findCurrentRowIndex(rows, NOW, 'UTC')].game.id).toBe(expectedId);
});

test.each([
  ['the live game', {'12T14': 'live', '12T16': 'scheduled'}, '12T14'],
  [
    'a game that is starting late',
    {'12T14': 'scheduled', '12T16': 'scheduled'},
    '12T14',
  ],
  [
    'after the last final',
    {'12T13': 'scheduled', '12T14': 'final', '12T16': 'scheduled'},
    '12T16',
  ],
  [
    'not a game left live yesterday',
    {'11T14': 'live', '12T16': 'scheduled'},
    '12T16',
  ],
  ['not a cancelled game', {'12T16': 'cancelled'}, undefined],
])('the active game is %s', (_name, statusesByStart, expectedId) => {
  expect(findActiveGame(createGames(statusesByStart), NOW)?.id).toBe(
    expectedId,
  );
});
