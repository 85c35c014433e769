import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheetDismissal} from '../../hooks/ui/useSheetDismissal';
import ConfirmSheet from './ConfirmSheet';

interface Props {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export default function DiscardChangesSheet({
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const dismissal = useSheetDismissal();
  return (
    <ConfirmSheet
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
      dismissal={dismissal}
      onConfirm={() => dismissal.runAfterDismissal(onConfirm)}
      {...sheetProps}
    />
  );
}
