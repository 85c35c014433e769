import {getDeviceId} from '../database/deviceId';
import type {LocalDatabase} from '../database/LocalDatabase';
import {readStoredValue, writeStoredValue} from '../database/storedValues';
import type {PushGateway} from '../platform/PushGateway';
import {isRefusal} from '../services/ApiError';

const REGISTERED_TEAMS_KEY = 'registeredTeamIds';
/** The team whose last request got no response, so that the gateway may or may not have it. */
const UNANSWERED_TEAM_KEY = 'unansweredTeamId';

/** Makes the gateway's registrations equal to the stored follows. A transient error rejects. */
export async function registerFollowChanges(
  database: LocalDatabase,
  gateway: PushGateway,
): Promise<void> {
  const followedIds = new Set(
    (await database.follows.list()).map(({id}) => id),
  );
  const registeredIds = new Set(
    await readStoredValue<string[]>(database, REGISTERED_TEAMS_KEY),
  );

  async function syncTeam(teamId: string): Promise<void> {
    const deviceId = await getDeviceId(database);
    await writeStoredValue(database, UNANSWERED_TEAM_KEY, teamId);
    try {
      if (followedIds.has(teamId)) {
        await gateway.register(deviceId, teamId);
        registeredIds.add(teamId);
      } else {
        await gateway.unregister(deviceId, teamId);
        registeredIds.delete(teamId);
      }
    } catch (error) {
      // A team that was deleted or is still in a draft must not block the other teams.
      if (!isRefusal(error)) {
        throw error;
      }
    }
    await writeStoredValue(database, REGISTERED_TEAMS_KEY, [...registeredIds]);
    await writeStoredValue(database, UNANSWERED_TEAM_KEY, null);
  }

  const unansweredId = await readStoredValue<string | null>(
    database,
    UNANSWERED_TEAM_KEY,
  );
  if (unansweredId) {
    await syncTeam(unansweredId);
  }
  for (const teamId of [...followedIds, ...registeredIds]) {
    if (followedIds.has(teamId) !== registeredIds.has(teamId)) {
      await syncTeam(teamId);
    }
  }
}
