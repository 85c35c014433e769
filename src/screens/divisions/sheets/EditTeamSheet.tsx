import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {Team} from '../../../services/generated/api';
import TeamFormSheet from './TeamFormSheet';

interface Props {
  eventId: string;
  team: Team;
  onClose: () => void;
}

export default function EditTeamSheet({
  team,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const refusedInput = useRefusedInput('updateTeam');
  return (
    <TeamFormSheet
      type="updateTeam"
      createInput={({name, club, city}) => ({
        team,
        details: {name, club, city},
      })}
      title={t('team.edit')}
      initialValues={
        refusedInput?.team.id === team.id ? refusedInput.details : team
      }
      {...sheetProps}
    />
  );
}
