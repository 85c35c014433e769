import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FieldFrame from '../../../components/fields/FieldFrame';
import OptionList from '../../../components/fields/OptionList';
import Sheet from '../../../components/sheets/Sheet';
import TeamOrderList from '../../../components/standings/TeamOrderList';
import Button from '../../../components/ui/Button';
import type {Team} from '../../../services/generated/api';
import type {TierFormControl} from '../../../utils/validation/tierSchema';

interface Props {
  control: TierFormControl;
  teams: Team[];
}

export default function SeedOrderField({control, teams}: Props): ReactElement {
  const {t} = useTranslation(['tiers', 'common']);
  const {field, fieldState} = useController({control, name: 'seeding.teamIds'});
  const [isChoosing, setIsChoosing] = useState(false);
  const activeTeams = teams.filter(team => !team.isWithdrawn);
  const namesById = new Map(activeTeams.map(({id, name}) => [id, name]));
  const teamIds = field.value.filter(id => namesById.has(id));

  function toggleTeam(teamId: string): void {
    field.onChange(
      teamIds.includes(teamId)
        ? teamIds.filter(id => id !== teamId)
        : [...teamIds, teamId],
    );
  }

  return (
    <FieldFrame label={t('editor.seedOrder')} error={fieldState.error?.message}>
      {teamIds.length > 0 && (
        <TeamOrderList
          teamIds={teamIds}
          getTeamName={id => namesById.get(id) ?? ''}
          onChange={field.onChange}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        label={t('editor.chooseTeams')}
        onPress={() => setIsChoosing(true)}
        className="mt-1 self-start"
      />
      <Sheet
        isOpen={isChoosing}
        title={t('editor.chooseTeams')}
        subtitle={t('editor.chooseTeamsHint')}
        onClose={() => setIsChoosing(false)}>
        <Button
          variant="tonal"
          size="small"
          label={t('editor.clearTeams')}
          onPress={() => field.onChange([])}
          className="self-start"
        />
        <OptionList
          role="checkbox"
          options={activeTeams.map(({id, name}) => ({
            value: id,
            label: name,
            description: teamIds.includes(id)
              ? t('editor.seed', {seed: teamIds.indexOf(id) + 1})
              : undefined,
          }))}
          selectedValues={teamIds}
          onSelect={toggleTeam}
        />
        <Button
          label={t('common:actions.done')}
          onPress={() => setIsChoosing(false)}
        />
      </Sheet>
    </FieldFrame>
  );
}
