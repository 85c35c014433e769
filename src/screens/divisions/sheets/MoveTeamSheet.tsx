import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../../components/sheets/OptionSheet';
import type {EventView, Team} from '../../../services/generated/api';
import type {AssignTeam} from '../hooks/useAssignTeam';
import {listPoolOptions} from '../poolOptions';

interface Props {
  event: EventView;
  team: Team;
  onSelect: AssignTeam;
  onClose: () => void;
}

/** An option's value is a pool's id, or a division's id for that division without a pool. */
export default function MoveTeamSheet({
  event,
  team,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const {divisionId} = team;
  const poolOptions = listPoolOptions(event, divisionId);
  const divisionOptions = event.divisions
    .filter(({id}) => id !== divisionId)
    .map(({id, name}) => ({
      value: id,
      label: name,
      description: t('team.otherDivision'),
    }));

  function selectDestination(id: string): void {
    const isPool = poolOptions.some(option => option.value === id);
    onSelect(
      team,
      isPool ? {divisionId, poolId: id} : {divisionId: id, poolId: null},
    );
  }

  return (
    <OptionSheet
      isOpen
      title={t('team.moveTitle', {name: team.name})}
      options={[
        ...poolOptions,
        {value: divisionId, label: t('pool.unassigned')},
        ...divisionOptions,
      ]}
      value={team.poolId ?? divisionId}
      onSelect={selectDestination}
      onClose={onClose}
    />
  );
}
