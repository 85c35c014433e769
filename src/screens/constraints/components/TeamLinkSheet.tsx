import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FieldError from '../../../components/fields/FieldError';
import type {Option} from '../../../components/fields/OptionRow';
import SelectField from '../../../components/fields/SelectField';
import Button from '../../../components/ui/Button';
import type {TeamLink} from '../../../services/generated/api';
import {teamLinkSchema} from '../../../utils/validation/constraintSchemas';
import ConstraintFormSheet from './ConstraintFormSheet';

const MAX_TEAM_COUNT = 8;

interface Props {
  teamOptions: Option<string>[];
  initialLink: TeamLink | undefined;
  onSave: (link: TeamLink) => Promise<unknown>;
  onClose: () => void;
}

export default function TeamLinkSheet({
  teamOptions,
  initialLink,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const form = useForm({
    resolver: zodResolver(teamLinkSchema),
    defaultValues: initialLink ?? {teamIds: ['', '']},
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'teamIds',
  });
  const teamIds = field.value;

  function selectTeam(selectedIndex: number, selectedId: string): void {
    field.onChange(
      teamIds.map((id, index) => (index === selectedIndex ? selectedId : id)),
    );
  }

  return (
    <ConstraintFormSheet
      title={t('constraints.links.add')}
      subtitle={t('constraints.links.note')}
      form={form}
      {...sheetProps}>
      {teamIds.map((teamId, index) => (
        <SelectField
          key={index}
          label={t('constraints.links.team', {number: index + 1})}
          options={teamOptions}
          value={teamId}
          onChange={selectedId => selectTeam(index, selectedId)}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
      {teamIds.length < MAX_TEAM_COUNT && (
        <Button
          label={t('constraints.links.addTeam')}
          variant="tonal"
          size="small"
          onPress={() => field.onChange([...teamIds, ''])}
        />
      )}
    </ConstraintFormSheet>
  );
}
