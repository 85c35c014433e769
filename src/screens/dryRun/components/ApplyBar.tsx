import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ActionBar from '../../../components/layout/ActionBar';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Button from '../../../components/ui/Button';
import {showToast} from '../../../components/ui/showToast';
import {useApplyPlan} from '../../../hooks/scheduling/useApplyPlan';
import type {RootNavigation} from '../../../navigation/types';
import {findProblem} from '../../../services/ApiError';
import type {DryRunView, EventView} from '../../../services/generated/api';

interface Props {
  event: EventView;
  dryRun: DryRunView;
  onOutdated: () => void;
}

export default function ApplyBar({
  event,
  dryRun,
  onOutdated,
}: Props): ReactElement {
  const {t} = useTranslation(['scheduling', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApplyPlan(event.id);
  const gameCount = dryRun.changedGameIds.length;
  const {unscheduledGameCount} = dryRun.summary;
  const warnings = [
    ...(unscheduledGameCount > 0
      ? [t('apply.unscheduled', {count: unscheduledGameCount})]
      : []),
    ...(event.state === 'draft' ? [] : [t('apply.published')]),
  ];

  function applyDryRun(): void {
    setIsConfirming(false);
    mutation.mutate(dryRun.planHash, {
      onSuccess() {
        showToast(t('apply.done', {count: gameCount}), 'success');
        navigation.popTo('EventDashboard', {eventId: event.id});
      },
      onError(error) {
        if (findProblem(error, 'stale_plan')) {
          onOutdated();
        }
      },
    });
  }

  if (gameCount === 0) {
    return (
      <ActionBar>
        <Button
          label={t('common:actions.done')}
          onPress={navigation.goBack}
          className="grow"
        />
      </ActionBar>
    );
  }
  return (
    <>
      <ActionBar>
        <Button
          label={t('common:actions.cancel')}
          variant="secondary"
          isDisabled={mutation.isPending}
          onPress={navigation.goBack}
        />
        <Button
          label={t('apply.button', {count: gameCount})}
          isLoading={mutation.isPending}
          onPress={
            warnings.length > 0 ? () => setIsConfirming(true) : applyDryRun
          }
          className="grow basis-40"
        />
      </ActionBar>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('apply.confirmTitle')}
        message={warnings.join(' ')}
        confirmLabel={t('apply.confirm')}
        onConfirm={applyDryRun}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
