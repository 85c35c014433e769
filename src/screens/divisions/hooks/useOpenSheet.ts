import {useState} from 'react';
import {useGetEvent} from '../../../hooks/events/useGetEvent';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {SheetState} from '../sheets/SetupSheet';

/** Holds the open sheet, and opens a refused write's sheet once, when the event has loaded. */
export function useOpenSheet(
  eventId: string,
): [SheetState | undefined, (sheet: SheetState | undefined) => void] {
  const [sheet, setSheet] = useState<SheetState>();
  const [hasOpenedRefusedWrite, setHasOpenedRefusedWrite] = useState(false);
  const refusedWriteSheet = useRefusedWriteSheet(eventId);
  if (refusedWriteSheet && !hasOpenedRefusedWrite) {
    setHasOpenedRefusedWrite(true);
    setSheet(refusedWriteSheet);
  }
  return [sheet, setSheet];
}

/** Returns the sheet in which the director corrects the refused write that they came to edit. */
function useRefusedWriteSheet(eventId: string): SheetState | undefined {
  const event = useGetEvent(eventId).data;
  const newDivision = useRefusedInput('createDivision');
  const divisionEdit = useRefusedInput('updateDivision');
  const newPool = useRefusedInput('createPool');
  const poolEdit = useRefusedInput('renamePool');
  const newTeam = useRefusedInput('createTeam');
  const teamEdit = useRefusedInput('updateTeam');
  const replacement = useRefusedInput('replaceTeam');
  const assignment = useRefusedInput('assignTeam');

  const division = event?.divisions.find(
    ({id}) => id === divisionEdit?.divisionId,
  );
  const pool = event?.pools.find(({id}) => id === poolEdit?.id);
  const poolDivisionId = (newPool ?? pool)?.divisionId;
  const teamId = (teamEdit ?? replacement ?? assignment)?.team.id;
  const team = event?.teams.find(({id}) => id === teamId);

  if (division && divisionEdit?.changes.poolGameCount !== undefined) {
    return {kind: 'poolGames', division};
  }
  if (newDivision || division) {
    return {kind: 'division', division};
  }
  if (poolDivisionId) {
    return {kind: 'pool', divisionId: poolDivisionId, pool};
  }
  if (newTeam) {
    return {kind: 'createTeam', divisionId: newTeam.divisionId};
  }
  if (team && assignment) {
    return {kind: 'moveTeam', team};
  }
  return team && {kind: replacement ? 'replaceTeam' : 'editTeam', team};
}
