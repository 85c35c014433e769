import {createContext, useContext} from 'react';

import {readStoredValue, writeStoredValue} from '../../database/storedValues';
import type {Team} from '../../services/generated/api';
import {useAppRuntime} from '../runtime/useAppRuntime';

const WAS_PERMISSION_EXPLAINED_KEY = 'wasAlertPermissionExplained';

/** Opens the sheet that explains alerts. AlertPermissionProvider supplies it. */
export const ExplainPermissionContext = createContext<
  ((teamName: string) => void) | undefined
>(undefined);

/** Returns a function that follows a team and, once per device, offers alerts. */
export function useFollowTeam(
  eventId: string,
): (team: Pick<Team, 'id' | 'name'>) => Promise<void> {
  const {followList, services} = useAppRuntime();
  const explainPermission = useContext(ExplainPermissionContext);

  return async team => {
    const {alerts, database} = services;
    await followList.followTeam(eventId, team.id);
    const wasExplained = await readStoredValue(
      database,
      WAS_PERMISSION_EXPLAINED_KEY,
    );
    if (!wasExplained && (await alerts.getPermission()) === 'undetermined') {
      await writeStoredValue(database, WAS_PERMISSION_EXPLAINED_KEY, true);
      explainPermission?.(team.name);
    }
  };
}
