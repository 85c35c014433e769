import {useState, type ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormSelectField from '../../../components/form/FormSelectField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Button from '../../../components/ui/Button';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {
  EventView,
  RulesSheet,
  TiebreakerProcedure,
} from '../../../services/generated/api';
import LiveStandingsWarning from './LiveStandingsWarning';
import PrimaryOrderFields from './PrimaryOrderFields';
import TiebreakerStepsField from './TiebreakerStepsField';

const SEPARATIONS = ['whole_group', 'best_team'] as const;
const AFTER_SEPARATIONS = [
  'restart',
  'restart_with_two_teams',
  'continue',
] as const;

interface Props {
  event: EventView;
  sheet: RulesSheet;
}

export default function TiebreakerForm({
  event,
  sheet: {divisionId, tiebreakers, originalTiebreakers},
}: Props): ReactElement {
  const {t} = useTranslation(['rules', 'common']);
  const refusedProcedure = useRefusedInput('setTiebreakers')?.procedure;
  // Captured once, so that an edit from another device while this form is open is detected.
  const [previous] = useState({
    customProcedure: originalTiebreakers && tiebreakers.procedure,
  });
  const {
    control,
    handleSubmit,
    formState: {isDirty},
  } = useForm<TiebreakerProcedure>({
    defaultValues: refusedProcedure ?? tiebreakers.procedure,
  });
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(isDirty);
  const setTiebreakers = useQueuedWrite('setTiebreakers', event.id);

  function saveProcedure(procedure: TiebreakerProcedure): void {
    if (isDirty || refusedProcedure) {
      setTiebreakers.mutate(
        {divisionId, procedure, previous},
        {onSuccess: () => leaveScreen()},
      );
    } else {
      leaveScreen();
    }
  }

  return (
    <>
      <ScreenScrollView>
        <LiveStandingsWarning event={event} />
        <Controller
          control={control}
          name="primaryOrder"
          render={({field}) => (
            <PrimaryOrderFields value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="steps"
          render={({field}) => (
            <TiebreakerStepsField
              steps={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormSelectField
          control={control}
          name="separation"
          label={t('tiebreakers.separation.label')}
          options={SEPARATIONS.map(value => ({
            value,
            label: t(`tiebreakers.separation.${value}`),
          }))}
        />
        <FormSelectField
          control={control}
          name="afterSeparation"
          label={t('tiebreakers.afterSeparation.label')}
          options={AFTER_SEPARATIONS.map(value => ({
            value,
            label: t(`tiebreakers.afterSeparation.${value}`),
          }))}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('common:actions.save')}
          className="grow"
          isLoading={setTiebreakers.isPending}
          onPress={handleSubmit(saveProcedure)}
        />
      </ActionBar>
      {guardSheet}
    </>
  );
}
