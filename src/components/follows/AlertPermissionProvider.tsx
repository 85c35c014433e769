import {useState, type PropsWithChildren, type ReactElement} from 'react';

import {ExplainPermissionContext} from '../../hooks/follows/useFollowTeam';
import AlertPermissionSheet from './AlertPermissionSheet';

/** Hosts the sheet above all screens, because the row that opened it can unmount or be recycled. */
export default function AlertPermissionProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [teamName, setTeamName] = useState<string>();
  return (
    <ExplainPermissionContext value={setTeamName}>
      {children}
      {teamName !== undefined && (
        <AlertPermissionSheet
          teamName={teamName}
          onClose={() => setTeamName(undefined)}
        />
      )}
    </ExplainPermissionContext>
  );
}
