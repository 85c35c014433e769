import type {QueryClient} from '@tanstack/react-query';

import type {QueuedWriteRow} from '../database/rows';
import {createEventViewQuery} from '../queries/eventQueries';
import type {EventViewName, EventViews} from '../services/eventViewService';
import {applyOverlays, getWriteDefinition} from './writeDefinitions';

/** Keeps an accepted write visible from the moment it leaves the queue until the views are refetched. */
export async function cacheSentWrite(
  queryClient: QueryClient,
  write: QueuedWriteRow,
): Promise<void> {
  const {overlays = {}} = getWriteDefinition(write.type);

  for (const name of Object.keys(overlays) as EventViewName[]) {
    const {queryKey} = createEventViewQuery(write.eventId, name);
    const state = queryClient.getQueryState<EventViews[typeof name]>(queryKey);
    if (state?.data) {
      // A response in flight can predate the write.
      await queryClient.cancelQueries({queryKey, exact: true});
      queryClient.setQueryData(
        queryKey,
        applyOverlays(name, state.data, [write]),
        {updatedAt: state.dataUpdatedAt},
      );
    }
  }
}
