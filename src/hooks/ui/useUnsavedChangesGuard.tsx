import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import DiscardChangesSheet from '../../components/sheets/DiscardChangesSheet';
import {useBlockUnload} from './useBlockUnload';

interface UnsavedChangesGuard {
  /** The confirmation sheet, which the screen must render. */
  guardSheet: ReactElement;
  /** Runs `navigate`, by default `goBack`, without the confirmation. Call it after a save. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks for confirmation before the screen is removed or the page is unloaded while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isBypassedRef = useRef(false);

  useBlockUnload(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isBypassedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function leaveScreen(navigate = () => navigation.goBack()): void {
    isBypassedRef.current = true;
    navigate();
    isBypassedRef.current = false;
  }

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    leaveScreen,
    guardSheet: (
      <DiscardChangesSheet
        isOpen={blockedAction !== undefined}
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(undefined)}
      />
    ),
  };
}
