import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {EventView} from '../../../services/generated/api';
import {createId} from '../../../utils/createId';
import {listPoolOptions} from '../poolOptions';
import TeamFormSheet from './TeamFormSheet';

interface Props {
  event: EventView;
  divisionId: string;
  onClose: () => void;
}

export default function CreateTeamSheet({
  event,
  divisionId,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const refusedTeam = useRefusedInput('createTeam');
  const poolOptions = listPoolOptions(event, divisionId);
  const [smallestPool] = [...poolOptions].sort(
    (first, second) => first.teamCount - second.teamCount,
  );
  return (
    <TeamFormSheet
      eventId={event.id}
      type="createTeam"
      createInput={values => ({
        ...values,
        id: refusedTeam?.id ?? createId(),
        divisionId,
      })}
      title={t('add.team')}
      subtitle={t('add.inDivision', {
        name: event.divisions.find(({id}) => id === divisionId)?.name,
      })}
      initialValues={refusedTeam ?? {poolId: smallestPool?.value}}
      poolOptions={
        smallestPool && [
          ...poolOptions,
          {value: null, label: t('pool.unassigned')},
        ]
      }
      onClose={onClose}
    />
  );
}
