import {zodResolver} from '@hookform/resolvers/zod';
import {hashKey} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormTextField from '../../../components/form/FormTextField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import {useCreateTier} from '../../../hooks/brackets/useCreateTier';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import {createFormErrorHandler} from '../../../refusals/createFormErrorHandler';
import type {
  BracketsView,
  EventView,
  TierView,
} from '../../../services/generated/api';
import {
  findTierBracket,
  listSeedingIssues,
} from '../../../utils/brackets/bracketSelectors';
import {createTierFormValues} from '../../../utils/brackets/createTierFormValues';
import {listTierCopyDivisions} from '../../../utils/brackets/listTierCopyDivisions';
import {createId} from '../../../utils/createId';
import {
  type TierFormValues,
  tierSchema,
} from '../../../utils/validation/tierSchema';
import type {TierSettings} from '../../../writes/definitions/bracketWrites';
import TierCopySwitch from './TierCopySwitch';
import TierPreview from './TierPreview';
import TierStructureFields from './TierStructureFields';

interface Props {
  event: EventView;
  brackets: BracketsView;
  divisionId: string;
  /** Undefined creates a tier. */
  tier: TierView | undefined;
}

function getStructure({
  size,
  seeding,
  format,
}: TierSettings): Omit<TierSettings, 'name'> {
  return {size, seeding, format};
}

function hasSameStructure(first: TierSettings, second: TierSettings): boolean {
  return hashKey([getStructure(first)]) === hashKey([getStructure(second)]);
}

export default function TierForm({
  event,
  brackets,
  divisionId,
  tier,
}: Props): ReactElement {
  const {t} = useTranslation('tiers');
  const refusedCreate = useRefusedInput('createTier');
  const refusedUpdate = useRefusedInput('updateTier');
  const [tierId] = useState(
    () => tier?.id ?? refusedCreate?.tierId ?? createId(),
  );
  const [isConfirmingRedraw, setIsConfirmingRedraw] = useState(false);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const bracket = findTierBracket(brackets, tier?.id);
  const gameCount = bracket?.games.length ?? 0;

  const [defaultValues] = useState(() =>
    createTierFormValues(
      event,
      divisionId,
      listSeedingIssues(brackets, divisionId),
      tier
        ? {...tier, ...refusedUpdate?.changes}
        : {...refusedCreate?.settings},
    ),
  );
  const form = useForm<TierFormValues>({
    resolver: zodResolver(tierSchema),
    defaultValues,
  });
  const {control, handleSubmit, formState} = form;
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(formState.isDirty);
  const writeOptions = {onError: createFormErrorHandler(form)};
  const createTier = useCreateTier(event.id, writeOptions);
  const updateTier = useQueuedWrite('updateTier', event.id, writeOptions);

  function requiresRedraw(settings: TierSettings): boolean {
    return (
      tier !== undefined && gameCount > 0 && !hasSameStructure(tier, settings)
    );
  }

  function saveTier(settings: TierSettings): void {
    setIsConfirmingRedraw(false);
    const options = {onSuccess: () => leaveScreen()};
    if (tier) {
      const previous = {name: tier.name, ...getStructure(tier)};
      updateTier.mutate(
        {
          tierId,
          divisionId,
          changes: settings,
          previous,
          discardsGames: requiresRedraw(settings),
        },
        options,
      );
    } else {
      const copyDivisions = appliesToAll
        ? listTierCopyDivisions(event, divisionId, settings)
        : [];
      createTier.mutate({tierId, divisionId, settings, copyDivisions}, options);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          autoCapitalize="words"
        />
        {!tier && (
          <TierCopySwitch
            control={control}
            event={event}
            divisionId={divisionId}
            value={appliesToAll}
            onChange={setAppliesToAll}
          />
        )}
        {bracket?.hasStarted ? (
          <Banner message={t('editor.startedMessage')} />
        ) : (
          <>
            <TierStructureFields
              control={control}
              teams={event.teams.filter(team => team.divisionId === divisionId)}
            />
            <TierPreview
              control={control}
              eventId={event.id}
              divisionId={divisionId}
              tierId={tierId}
            />
          </>
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('editor.save')}
          isLoading={createTier.isPending || updateTier.isPending}
          onPress={handleSubmit(settings =>
            requiresRedraw(settings)
              ? setIsConfirmingRedraw(true)
              : saveTier(settings),
          )}
          className="grow"
        />
      </ActionBar>
      <ConfirmSheet
        isOpen={isConfirmingRedraw}
        title={t('list.redrawTitle', {name: tier?.name})}
        message={t('list.redrawMessage', {count: gameCount})}
        confirmLabel={t('editor.saveAndRedraw')}
        isDestructive
        onConfirm={handleSubmit(saveTier)}
        onClose={() => setIsConfirmingRedraw(false)}
      />
      {guardSheet}
    </>
  );
}
