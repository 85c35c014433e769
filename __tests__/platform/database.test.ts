import {getDeviceId} from '../../src/database/deviceId';
import {
  readStoredValue,
  updateStoredValue,
  writeStoredValue,
} from '../../src/database/storedValues';
import {createTestDatabase} from '../support/createTestServices';

const FOLLOW = {
  id: 'hawks',
  eventId: 'event-1',
};

const ROWS = {
  follows: FOLLOW,
  cachedQueries: {
    id: '["eventViews","event-1","schedule"]',
    json: '{"games":[]}',
    fetchedAt: 1_800_000_000_000,
    directorEmail: null,
  },
  queuedWrites: {
    id: 'write-1',
    sequence: 1_800_000_000_000,
    directorEmail: 'director@example.com',
    eventId: 'event-1',
    type: 'updateTeam',
    input: {name: 'O’Fallon "Águilas" ⚾'},
    request: {method: 'PATCH', url: '/teams/hawks'},
    description: 'Rename Hawks',
    queuedAt: 1_800_000_000_000,
    refusal: null,
  },
  storedValues: {id: 'recentEventIds', value: ['event-1']},
  inboxItems: {
    id: 'move-1',
    eventId: 'event-1',
    kind: 'move',
    payload: {gameId: 'game-1'},
    receivedAt: 1_800_000_000_000,
    isRead: true,
  },
};

test.each(Object.entries(ROWS))(
  'table %s returns a saved row unchanged',
  async (tableName, row) => {
    const table = createTestDatabase()[tableName];

    await table.save([row]);

    expect(await table.find(row.id)).toEqual(row);
  },
);

test('saving an existing id replaces the row', async () => {
  const {follows} = createTestDatabase();
  await follows.save([FOLLOW]);

  await follows.save([{...FOLLOW, eventId: 'event-2'}]);

  expect(await follows.list()).toEqual([{...FOLLOW, eventId: 'event-2'}]);
});

test('removing ignores an unknown id', async () => {
  const {follows} = createTestDatabase();
  await follows.save([FOLLOW]);

  await follows.remove([FOLLOW.id, 'unknown']);

  expect(await follows.list()).toEqual([]);
});

test.each([0, false, ''])('stores the falsy value %p', async value => {
  const database = createTestDatabase();

  await writeStoredValue(database, 'key', value);

  expect(await readStoredValue(database, 'key')).toBe(value);
});

test('concurrent callers get one device id', async () => {
  const database = createTestDatabase();

  const [firstId, secondId] = await Promise.all([
    getDeviceId(database),
    getDeviceId(database),
  ]);

  expect(firstId).toBe(secondId);
});

test('a failed update releases its lock', async () => {
  const database = createTestDatabase();
  await expect(
    updateStoredValue(database, 'key', () => {
      throw new Error('update failure');
    }),
  ).rejects.toThrow();

  expect(await updateStoredValue(database, 'key', () => 1)).toBe(1);
});
