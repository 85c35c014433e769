import {DEMO_DIRECTOR_EMAIL} from '../../dev/demo/DirectorClient';
import {getWriteDefinition} from '../../src/writes/writeDefinitions';
import {createTestDatabase} from './createTestServices';
import {createTeam, EVENT_ID} from './fixtures';

export function createWrite(type, input, description) {
  const request = getWriteDefinition(type).createRequest(input, EVENT_ID);
  return {eventId: EVENT_ID, type, input, request, description};
}

export function createTeamWrite(name) {
  const team = createTeam(name, {id: `new-${name}`});
  return createWrite('createTeam', team, `Add ${name}`);
}

/** Returns a database in which an earlier launch of the app left `writes` unsent. */
export async function createDatabaseWithWrites(writes) {
  const database = createTestDatabase();
  await database.queuedWrites.save(
    writes.map((write, index) => ({
      id: `write-${index}`,
      sequence: index,
      directorEmail: DEMO_DIRECTOR_EMAIL,
      queuedAt: Date.now(),
      refusal: null,
      ...write,
    })),
  );
  return database;
}
