import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {prefetchEventViews} from '../../queries/prefetchEventViews';
import type {EventViewName} from '../../services/eventViewService';
import type {EventView} from '../../services/generated/api';
import {useIsOnline} from '../runtime/useIsOnline';

/** Keeps the named views of `event` cached. `names` must have a stable identity. */
export function usePrefetchEventViews(
  event: EventView | undefined,
  names: EventViewName[],
): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const eventId = event?.id;
  const revision = event?.revision;

  // `revision` and `isOnline` are dependencies so that a change or a reconnection prefetches again.
  useEffect(() => {
    if (eventId) {
      prefetchEventViews(queryClient, eventId, names);
    }
  }, [queryClient, eventId, names, revision, isOnline]);
}
