import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDefaultGameLength} from '../../hooks/rules/useDefaultGameLength';
import {useGetEventRules} from '../../hooks/rules/useGetEventRules';
import {useSuggestedValue} from '../../hooks/ui/useSuggestedValue';
import {useQueuedWrite} from '../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../hooks/writes/useRefusedInput';
import {createSheetErrorHandler} from '../../refusals/createSheetErrorHandler';
import type {DivisionView, EventView} from '../../services/generated/api';
import {createId} from '../../utils/createId';
import {findChanges} from '../../utils/findChanges';
import {listSportOptions} from '../../utils/sports';
import {divisionSchema} from '../../utils/validation/setupSchemas';
import type {DivisionDetails} from '../../writes/definitions/divisionWrites';
import FormNumberField from '../form/FormNumberField';
import FormSegmentedField from '../form/FormSegmentedField';
import FormSelectField from '../form/FormSelectField';
import FormTextField from '../form/FormTextField';
import SourceLabel from '../rules/SourceLabel';
import FormSheet from '../sheets/FormSheet';

const MIN_AGE = 4;
const MAX_AGE = 23;
const AGES = Array.from(
  {length: MAX_AGE - MIN_AGE + 1},
  (_, index) => MIN_AGE + index,
);

interface Props {
  event: EventView;
  /** Undefined creates a division. */
  division?: DivisionView;
  onCreated: (divisionId: string) => void;
  onDelete?: (division: DivisionView) => void;
  onClose: () => void;
}

export default function DivisionFormSheet({
  event,
  division,
  onCreated,
  onDelete,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['teams', 'common']);
  const refusedCreate = useRefusedInput('createDivision');
  const refusedUpdate = useRefusedInput('updateDivision');
  const presetSport = useGetEventRules(event.id).data?.event.preset?.sport;
  const initialDetails = division
    ? {...division, ...refusedUpdate?.changes}
    : refusedCreate?.details;
  const form = useForm({
    resolver: zodResolver(divisionSchema),
    defaultValues: initialDetails ?? {
      name: '',
      sport: event.divisions.at(-1)?.sport ?? presetSport,
    },
  });
  const {control} = form;
  const [age, sport, gameMinutes] = useWatch({
    control,
    name: ['age', 'sport', 'gameMinutes'],
  });
  const defaultLength = useDefaultGameLength(
    event.id,
    sport ?? 'softball',
    age ?? null,
    division?.id,
  );
  const onError = createSheetErrorHandler(form);
  const createDivision = useQueuedWrite('createDivision', event.id, {onError});
  const updateDivision = useQueuedWrite('updateDivision', event.id, {onError});

  useSuggestedValue(
    form,
    'name',
    !division && age ? t('division.ageOption', {age}) : undefined,
  );
  useSuggestedValue(
    form,
    'gameMinutes',
    division ? undefined : defaultLength?.minutes,
  );

  function saveDivision(details: DivisionDetails): void {
    if (division) {
      updateDivision.mutate(
        {divisionId: division.id, ...findChanges(division, details)},
        {onSuccess: onClose},
      );
      return;
    }
    const divisionId = refusedCreate?.divisionId ?? createId();
    createDivision.mutate(
      {divisionId, details},
      {
        onSuccess() {
          onClose();
          onCreated(divisionId);
        },
      },
    );
  }

  return (
    <FormSheet
      title={
        division ? t('division.edit', {name: division.name}) : t('add.division')
      }
      control={control}
      isSaving={createDivision.isPending || updateDivision.isPending}
      deleteAction={
        division &&
        onDelete && {
          label: t('division.delete'),
          onPress: () => onDelete(division),
        }
      }
      onSave={form.handleSubmit(saveDivision)}
      onClose={onClose}>
      <FormSegmentedField
        control={control}
        name="sport"
        label={t('division.sport')}
        options={listSportOptions()}
      />
      <FormSelectField
        control={control}
        name="age"
        label={t('division.age')}
        options={[
          ...AGES.map(value => ({
            value,
            label: t('division.ageOption', {age: value}),
          })),
          {value: null, label: t('division.noAge')},
        ]}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('division.name')}
        hint={t('division.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormNumberField
        control={control}
        name="gameMinutes"
        label={t('division.gameMinutes')}
        labelAccessory={
          defaultLength && (
            <SourceLabel
              source={
                gameMinutes === defaultLength.minutes
                  ? defaultLength.source
                  : 'yours'
              }
            />
          )
        }
        suffix={t('division.minutes')}
        hint={t('division.gameMinutesHint')}
      />
    </FormSheet>
  );
}
