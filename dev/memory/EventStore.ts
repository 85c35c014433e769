import type {EventViews} from '../../src/services/eventViewService';
import {ListenerSet} from '../../src/utils/ListenerSet';
import {
  Refusal,
  requireDirector,
  requireFound,
  type ReceivedRequest,
} from './routing';

export type StoredViews = Partial<EventViews> &
  Pick<EventViews, 'event' | 'schedule'>;

interface StoredEvent {
  ownerEmail: string;
  views: StoredViews;
}

/** Holds each event's views and applies the API's access rules to them. */
export class EventStore {
  readonly events = new Map<string, StoredEvent>();
  /** Emits the id of each changed event. */
  readonly changes = new ListenerSet<string>();

  listReadableEvents(request: ReceivedRequest): StoredEvent[] {
    return [...this.events.values()].filter(
      ({ownerEmail, views}) =>
        views.event.state !== 'draft' || ownerEmail === request.directorEmail,
    );
  }

  /** `resourceId` is the id of the event or of anything in it. */
  getReadableEvent(request: ReceivedRequest, resourceId?: string): StoredEvent {
    return requireFound(
      this.listReadableEvents(request).find(
        ({views}) =>
          views.event.id === resourceId || findResourceList(views, resourceId),
      ),
    );
  }

  getOwnedEvent(request: ReceivedRequest, resourceId?: string): StoredEvent {
    const directorEmail = requireDirector(request);
    const storedEvent = this.getReadableEvent(request, resourceId);
    if (storedEvent.ownerEmail !== directorEmail) {
      throw new Refusal(403, {code: 'forbidden'});
    }
    return storedEvent;
  }

  writeEvent<Result>(
    request: ReceivedRequest,
    resourceId: string | undefined,
    change: (views: StoredViews) => Result,
  ): Result {
    const {views} = this.getOwnedEvent(request, resourceId);
    const result = change(views);
    this.incrementRevision(views);
    return result;
  }

  incrementRevision(views: StoredViews): void {
    const revision = views.event.revision + 1;
    Object.values(views).forEach(view => Object.assign(view, {revision}));
    this.changes.emit(views.event.id);
  }
}

/** Returns the list in `views` that contains `resourceId`. */
export function findResourceList(
  views: StoredViews,
  resourceId: string | undefined,
): {id: string}[] | undefined {
  const {venue, divisions, pools, teams, tiers} = views.event;
  return [
    venue.fields,
    divisions,
    pools,
    teams,
    tiers,
    views.schedule.games,
    views.announcements?.announcements,
    views['scheduled-announcements']?.announcements,
  ].find(resources => resources?.some(({id}) => id === resourceId));
}
