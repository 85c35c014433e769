import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmWriteSheet from '../../../components/sheets/ConfirmWriteSheet';
import type {Team} from '../../../services/generated/api';
import {useDivisionGames} from '../hooks/useDivisionGames';

interface Props {
  eventId: string;
  team: Team;
  onClose: () => void;
}

export default function WithdrawTeamSheet({
  eventId,
  team,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const {hasPlayed} = useDivisionGames(eventId, team.divisionId);
  return (
    <ConfirmWriteSheet
      eventId={eventId}
      type="withdrawTeam"
      input={team}
      title={t('team.withdrawTitle', {name: team.name})}
      message={t(
        hasPlayed(team.id)
          ? 'team.withdrawAfterPlay'
          : 'team.withdrawBeforePlay',
      )}
      confirmLabel={t('team.withdraw')}
      onClose={onClose}
    />
  );
}
