import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAlertPermission} from '../../hooks/follows/useAlertPermission';
import ConfirmSheet from '../sheets/ConfirmSheet';

interface Props {
  teamName: string;
  onClose: () => void;
}

/** Gives the reason for alerts before the system prompt, which a phone shows only once. */
export default function AlertPermissionSheet({
  teamName,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('follows');
  const {enableAlerts} = useAlertPermission();

  return (
    <ConfirmSheet
      isOpen
      title={t('permission.title')}
      message={t('permission.reason', {team: teamName})}
      confirmLabel={t('enableAlerts')}
      cancelLabel={t('permission.decline')}
      onConfirm={() => enableAlerts().finally(onClose)}
      onClose={onClose}
    />
  );
}
