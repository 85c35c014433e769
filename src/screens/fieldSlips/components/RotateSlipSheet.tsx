import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {showToast} from '../../../components/ui/showToast';
import {useRotateSlip} from '../../../hooks/slips/useRotateSlip';
import {describeError} from '../../../refusals/describeError';

interface Props {
  eventId: string;
  fieldId: string;
  fieldName: string;
  onClose: () => void;
}

export default function RotateSlipSheet({
  eventId,
  fieldId,
  fieldName,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const rotateSlip = useRotateSlip(eventId);

  function handleSuccess(): void {
    showToast(t('slips.rotation.success', {field: fieldName}));
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('slips.rotation.title', {field: fieldName})}
      message={t('slips.rotation.message')}
      confirmLabel={t('slips.rotation.confirm')}
      isDestructive
      isLoading={rotateSlip.isPending}
      error={rotateSlip.error ? describeError(rotateSlip.error) : undefined}
      onConfirm={() => rotateSlip.mutate(fieldId, {onSuccess: handleSuccess})}
      onClose={onClose}
    />
  );
}
