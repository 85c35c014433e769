import {timeoutManager, type QueryClient} from '@tanstack/react-query';

import {getEventQueryKey} from './eventQueries';

const MIN_REFRESH_INTERVAL_MS = 1000;

/** A second attempt covers a response that was in flight, or that came from a lagging instance. */
const ATTEMPTS_PER_REVISION = 2;

interface RefreshState {
  revision: number;
  remainingAttempts: number;
}

/** Brings an event's visible views up to the revision that its socket reported, at most once a second. */
export class EventRefresher {
  private readonly activeRefreshes = new Map<string, RefreshState>();

  constructor(private readonly queryClient: QueryClient) {}

  async refreshEvent(eventId: string, revision: number): Promise<void> {
    const state = {revision, remainingAttempts: ATTEMPTS_PER_REVISION};
    const activeState = this.activeRefreshes.get(eventId);
    if (activeState) {
      Object.assign(activeState, state);
      return;
    }

    this.activeRefreshes.set(eventId, state);
    while (state.remainingAttempts > 0) {
      state.remainingAttempts -= 1;
      await Promise.all([
        this.invalidateOlderViews(eventId, state.revision),
        new Promise(resolve =>
          timeoutManager.setTimeout(resolve, MIN_REFRESH_INTERVAL_MS),
        ),
      ]);
    }
    this.activeRefreshes.delete(eventId);
  }

  private invalidateOlderViews(
    eventId: string,
    revision: number,
  ): Promise<void> {
    return this.queryClient.invalidateQueries(
      {
        queryKey: getEventQueryKey(eventId),
        predicate: ({state}) =>
          state.status === 'error' || getRevision(state.data) < revision,
      },
      // On a slow network, restarting a request each second would never let one finish.
      {cancelRefetch: false},
    );
  }
}

/** A view without a `revision` counts as older than every revision. */
function getRevision(view: unknown): number {
  return (view as {revision?: number} | undefined)?.revision ?? -1;
}
