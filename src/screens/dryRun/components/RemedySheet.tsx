import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useApplyRemedy} from '../../../hooks/scheduling/useApplyRemedy';
import {describeError} from '../../../refusals/describeError';
import type {EventView, Remedy} from '../../../services/generated/api';
import {describeRemedy} from '../describeRemedy';

interface Props {
  event: EventView;
  remedy: Remedy;
  onApplied: () => void;
  onClose: () => void;
}

export default function RemedySheet({
  event,
  remedy,
  onApplied,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const mutation = useApplyRemedy(event.id);
  return (
    <ConfirmSheet
      isOpen
      title={t('remedies.confirmTitle', {
        remedy: describeRemedy(remedy, event).title,
      })}
      message={t('remedies.confirmMessage')}
      confirmLabel={t('remedies.confirm')}
      isLoading={mutation.isPending}
      error={mutation.error ? describeError(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(remedy, {onSuccess: onApplied})}
      onClose={onClose}
    />
  );
}
