import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import ControlRow from '../../../components/fields/ControlRow';
import FieldFrame from '../../../components/fields/FieldFrame';
import OptionList from '../../../components/fields/OptionList';
import ReorderButtons from '../../../components/rules/ReorderButtons';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import StepNumber from '../../../components/ui/StepNumber';
import type {Team} from '../../../services/generated/api';
import {moveItem} from '../../../utils/moveItem';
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
  const seededTeams = field.value.flatMap(
    id => activeTeams.find(team => team.id === id) ?? [],
  );
  const teamIds = seededTeams.map(team => team.id);

  function toggleTeam(teamId: string): void {
    field.onChange(
      teamIds.includes(teamId)
        ? teamIds.filter(id => id !== teamId)
        : [...teamIds, teamId],
    );
  }

  return (
    <FieldFrame label={t('editor.seedOrder')} error={fieldState.error?.message}>
      {seededTeams.length > 0 && (
        <ListCard>
          {seededTeams.map(({id, name}, index) => (
            <ControlRow
              key={id}
              control={
                <ReorderButtons
                  name={name}
                  index={index}
                  itemCount={teamIds.length}
                  onMove={toIndex =>
                    field.onChange(moveItem(teamIds, index, toIndex))
                  }
                />
              }>
              <ListRow
                title={name}
                leading={<StepNumber value={index + 1} />}
              />
            </ControlRow>
          ))}
        </ListCard>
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
