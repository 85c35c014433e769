import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {EventSockets} from '../../../services/EventSockets';
import type {SlipView} from '../../../services/generated/api';
import {getSlipQueryKey} from './useGetSlip';

/** Refetches the slip whenever its event has a later revision. */
export function useSubscribeToSlip(
  eventSockets: EventSockets,
  token: string,
  eventId: string | undefined,
): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!eventId) {
      return undefined;
    }
    const queryKey = getSlipQueryKey(token);
    return eventSockets.subscribe(eventId, ({revision}) => {
      const slip = queryClient.getQueryData<SlipView>(queryKey);
      if (slip && slip.revision < revision) {
        queryClient.invalidateQueries({queryKey});
      }
    });
  }, [eventSockets, token, eventId, queryClient]);
}
