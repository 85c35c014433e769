import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Option} from '../../../components/fields/OptionRow';
import FormSelectField from '../../../components/form/FormSelectField';
import FormTextField from '../../../components/form/FormTextField';
import FormSheet from '../../../components/sheets/FormSheet';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {createSheetErrorHandler} from '../../../refusals/createSheetErrorHandler';
import {
  teamSchema,
  type TeamFormValues,
} from '../../../utils/validation/setupSchemas';
import type {WriteInput} from '../../../writes/writeDefinitions';

type TeamWriteType = 'createTeam' | 'updateTeam' | 'replaceTeam';

interface Props<Type extends TeamWriteType> {
  eventId: string;
  type: Type;
  createInput: (values: TeamFormValues) => WriteInput<Type>;
  title: string;
  subtitle?: string;
  saveLabel?: string;
  initialValues: Partial<TeamFormValues> | undefined;
  /** Shows the pool field. */
  poolOptions?: Option<string | null>[];
  onClose: () => void;
}

export default function TeamFormSheet<Type extends TeamWriteType>({
  eventId,
  type,
  createInput,
  initialValues = {},
  poolOptions,
  ...sheetProps
}: Props<Type>): ReactElement {
  const {t} = useTranslation('teams');
  const {name = '', club = '', city = '', poolId = null} = initialValues;
  const form = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: {name, club, city, poolId},
  });
  const {control, setFocus} = form;
  const write = useQueuedWrite(type, eventId, {
    onError: createSheetErrorHandler(form),
  });
  const saveTeam = form.handleSubmit(values =>
    write.mutate(createInput(values), {onSuccess: sheetProps.onClose}),
  );
  const textProps = {
    control,
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const;
  const nextKeyProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <FormSheet
      control={control}
      isSaving={write.isPending}
      onSave={saveTeam}
      {...sheetProps}>
      <FormTextField
        {...textProps}
        {...nextKeyProps}
        name="name"
        label={t('team.name')}
        onSubmitEditing={() => setFocus('club')}
      />
      <FormTextField
        {...textProps}
        {...nextKeyProps}
        name="club"
        label={t('team.club')}
        onSubmitEditing={() => setFocus('city')}
      />
      <FormTextField {...textProps} name="city" label={t('team.city')} />
      {poolOptions && (
        <FormSelectField
          control={control}
          name="poolId"
          label={t('team.pool')}
          options={poolOptions}
        />
      )}
    </FormSheet>
  );
}
