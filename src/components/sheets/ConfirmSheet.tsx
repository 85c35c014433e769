import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetDismissal} from '../../hooks/ui/useSheetDismissal';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Sheet from './Sheet';

interface Props {
  isOpen: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The message of a failed attempt. */
  error?: string;
  /** The sheet stays open until the caller changes `isOpen`. */
  onConfirm: () => void;
  onClose: () => void;
  dismissal?: SheetDismissal;
  children?: ReactNode;
}

export default function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onClose,
  dismissal,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={message}
      dismissal={dismissal}
      onClose={onClose}>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
        className="mt-2"
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="tonal"
        onPress={onClose}
      />
    </Sheet>
  );
}
