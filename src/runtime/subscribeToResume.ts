import {focusManager, onlineManager} from '@tanstack/react-query';

import type {Unsubscribe} from '../utils/ListenerSet';

/** Calls `listener` when the app returns to the foreground and when the device reconnects. */
export function subscribeToResume(listener: () => void): Unsubscribe {
  function handleChange(isResumed: boolean): void {
    if (isResumed) {
      listener();
    }
  }

  const unsubscribeFromFocus = focusManager.subscribe(handleChange);
  const unsubscribeFromConnectivity = onlineManager.subscribe(handleChange);

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromConnectivity();
  };
}
