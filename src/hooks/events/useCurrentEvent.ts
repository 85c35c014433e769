import {createContext, useContext} from 'react';
import type {EventView} from '../../services/generated/api';

export const CurrentEventContext = createContext<EventView | undefined>(
  undefined,
);

/** Returns the loaded event inside an Event Home tab. */
export function useCurrentEvent(): EventView {
  const event = useContext(CurrentEventContext);
  if (!event) {
    throw new Error('useCurrentEvent requires a CurrentEventContext provider');
  }
  return event;
}
