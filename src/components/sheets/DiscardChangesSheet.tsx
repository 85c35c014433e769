import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

interface Props {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export default function DiscardChangesSheet(props: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
      {...props}
    />
  );
}
