import {useState} from 'react';
import {Platform, type ModalProps} from 'react-native';

export interface SheetDismissal {
  modalProps: Pick<ModalProps, 'visible' | 'onDismiss'>;
  /** Calls `callback`, which must close the sheet, once the sheet no longer blocks another modal. */
  runAfterDismissal: (callback: () => void) => void;
}

/**
 * Sequences an action that presents or dismisses another modal, such as a sheet or the share dialog.
 * UIKit ignores a transition that starts during another, and React Native does not retry it, which
 * leaves an empty modal that blocks every touch. Pass the result to the sheet as `dismissal`.
 */
export function useSheetDismissal(): SheetDismissal {
  const [pendingCallback, setPendingCallback] = useState<() => void>();
  return {
    modalProps: {
      visible: pendingCallback === undefined,
      onDismiss() {
        setPendingCallback(undefined);
        pendingCallback?.();
      },
    },
    runAfterDismissal(callback) {
      if (Platform.OS === 'ios') {
        setPendingCallback(() => callback);
      } else {
        callback();
      }
    },
  };
}
