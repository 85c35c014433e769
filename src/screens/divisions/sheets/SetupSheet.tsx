import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DivisionFormSheet from '../../../components/divisions/DivisionFormSheet';
import ConfirmWriteSheet from '../../../components/sheets/ConfirmWriteSheet';
import type {
  DivisionView,
  EventView,
  Pool,
  Team,
} from '../../../services/generated/api';
import {useAssignTeam} from '../hooks/useAssignTeam';
import AddMenuSheet from './AddMenuSheet';
import AutomaticPoolsSheet from './AutomaticPoolsSheet';
import CreateTeamSheet from './CreateTeamSheet';
import EditTeamSheet from './EditTeamSheet';
import MoveTeamSheet from './MoveTeamSheet';
import PoolFormSheet from './PoolFormSheet';
import PoolGamesSheet from './PoolGamesSheet';
import ReplaceTeamSheet from './ReplaceTeamSheet';
import TeamActionsSheet from './TeamActionsSheet';
import WithdrawTeamSheet from './WithdrawTeamSheet';

export type TeamSheetKind =
  | 'teamActions'
  | 'moveTeam'
  | 'editTeam'
  | 'replaceTeam'
  | 'withdrawTeam'
  | 'deleteTeam';

/** Holds its resource as it was at opening, so that an overlaid write does not change the sheet. */
export type SheetState =
  | {kind: 'add' | 'division'; division?: DivisionView}
  | {
      kind: 'deleteDivision' | 'poolGames' | 'automaticPools';
      division: DivisionView;
    }
  | {kind: 'pool'; divisionId: string; pool?: Pool}
  | {kind: 'deletePool'; pool: Pool}
  | {kind: 'createTeam'; divisionId: string}
  | {kind: TeamSheetKind; team: Team};

interface Props {
  event: EventView;
  sheet: SheetState | undefined;
  onChange: (sheet: SheetState | undefined) => void;
  onDivisionCreated: (divisionId: string) => void;
}

/** The one sheet that is open on the screen. */
export default function SetupSheet({
  event,
  sheet,
  onChange,
  onDivisionCreated,
}: Props): ReactElement | null {
  const {t} = useTranslation('teams');
  const assignTeam = useAssignTeam(event.id);
  const onClose = (): void => onChange(undefined);
  const eventProps = {event, onClose};
  const eventIdProps = {eventId: event.id, onClose};

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'add':
      return (
        <AddMenuSheet
          {...eventIdProps}
          division={sheet.division}
          onOpenSheet={onChange}
        />
      );
    case 'division':
      return (
        <DivisionFormSheet
          {...eventProps}
          division={sheet.division}
          onCreated={onDivisionCreated}
          onDelete={division => onChange({kind: 'deleteDivision', division})}
        />
      );
    case 'poolGames':
      return <PoolGamesSheet {...eventProps} division={sheet.division} />;
    case 'automaticPools':
      return <AutomaticPoolsSheet {...eventProps} division={sheet.division} />;
    case 'pool':
      return (
        <PoolFormSheet
          {...eventProps}
          divisionId={sheet.divisionId}
          pool={sheet.pool}
          onDelete={pool => onChange({kind: 'deletePool', pool})}
        />
      );
    case 'createTeam':
      return <CreateTeamSheet {...eventProps} divisionId={sheet.divisionId} />;
    case 'teamActions':
      return (
        <TeamActionsSheet
          {...eventProps}
          team={sheet.team}
          onSelect={kind => onChange({kind, team: sheet.team})}
        />
      );
    case 'moveTeam':
      return (
        <MoveTeamSheet
          {...eventProps}
          team={sheet.team}
          onSelect={assignTeam}
        />
      );
    case 'editTeam':
      return <EditTeamSheet {...eventIdProps} team={sheet.team} />;
    case 'replaceTeam':
      return <ReplaceTeamSheet {...eventIdProps} team={sheet.team} />;
    case 'withdrawTeam':
      return <WithdrawTeamSheet {...eventIdProps} team={sheet.team} />;
    case 'deleteDivision':
      return (
        <ConfirmWriteSheet
          {...eventIdProps}
          type="deleteDivision"
          input={{divisionId: sheet.division.id}}
          title={t('deleteTitle', {name: sheet.division.name})}
          message={t('division.deleteMessage')}
          confirmLabel={t('division.delete')}
        />
      );
    case 'deletePool':
      return (
        <ConfirmWriteSheet
          {...eventIdProps}
          type="deletePool"
          input={sheet.pool}
          title={t('deleteTitle', {name: sheet.pool.name})}
          message={t('pool.deleteMessage')}
          confirmLabel={t('pool.delete')}
        />
      );
    case 'deleteTeam':
      return (
        <ConfirmWriteSheet
          {...eventIdProps}
          type="deleteTeam"
          input={sheet.team}
          title={t('deleteTitle', {name: sheet.team.name})}
          message={t('team.deleteMessage')}
          confirmLabel={t('team.delete')}
        />
      );
  }
}
