import {useState, type ReactElement, type ReactNode} from 'react';
import {useQueuedWrite} from '../../hooks/writes/useQueuedWrite';
import type {WriteInput, WriteType} from '../../writes/writeDefinitions';
import type {WriteOutcome} from '../../writes/WriteQueue';
import ConfirmSheet from './ConfirmSheet';

interface Props<Type extends WriteType> {
  eventId: string;
  type: Type;
  input: WriteInput<Type>;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onSaved?: (outcome: WriteOutcome) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms one destructive queued write and shows its refusal. It is open while mounted. */
export default function ConfirmWriteSheet<Type extends WriteType>({
  eventId,
  type,
  input,
  onSaved,
  ...sheetProps
}: Props<Type>): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();
  const write = useQueuedWrite(type, eventId, {
    onError: (_error, message) => setErrorMessage(message),
  });

  function confirmWrite(): void {
    write.mutate(input, {
      onSuccess(outcome) {
        sheetProps.onClose();
        onSaved?.(outcome);
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      isLoading={write.isPending}
      error={errorMessage}
      onConfirm={confirmWrite}
      {...sheetProps}
    />
  );
}
