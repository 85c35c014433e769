import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {Team} from '../../../services/generated/api';
import {createId} from '../../../utils/createId';
import TeamFormSheet from './TeamFormSheet';

interface Props {
  eventId: string;
  team: Team;
  onClose: () => void;
}

export default function ReplaceTeamSheet({
  team,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const refusedInput = useRefusedInput('replaceTeam');
  return (
    <TeamFormSheet
      type="replaceTeam"
      createInput={({name, club, city}) => ({
        team,
        replacementId: refusedInput?.replacementId ?? createId(),
        details: {name, club, city},
      })}
      title={t('team.replaceTitle', {name: team.name})}
      subtitle={t('team.replaceMessage', {name: team.name})}
      saveLabel={t('team.replace')}
      initialValues={refusedInput?.details}
      {...sheetProps}
    />
  );
}
