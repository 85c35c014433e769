import type {
  CreateEventRequest,
  EventView,
  UpdateEventRequest,
} from '../../src/services/generated/api';
import {createId} from '../../src/utils/createId';
import {cloneJson} from './cloneJson';
import type {EventStore, StoredViews} from './EventStore';
import {
  refuseUnsupportedRequest,
  requireDirector,
  type ReceivedRequest,
  type Routes,
} from './routing';

const EVENT_CODE_LENGTH = 6;

/** A new event starts as a copy of `blankViews`. */
export function createEventRoutes(
  store: EventStore,
  blankViews: StoredViews | undefined,
): Routes {
  return {
    'POST /events': (request: ReceivedRequest<CreateEventRequest>) => {
      const ownerEmail = requireDirector(request);
      const views = cloneJson(blankViews ?? refuseUnsupportedRequest());
      const event = createEventView(views.event, request.body);
      store.events.set(event.id, {ownerEmail, views: {...views, event}});
      return event;
    },

    'PATCH /events/:id': (request: ReceivedRequest<UpdateEventRequest>, {id}) =>
      store.writeEvent(request, id, ({event}) =>
        Object.assign(event, request.body, {
          venue: {...event.venue, ...request.body.venue},
          previous: undefined,
        }),
      ),

    'POST /events/:id/publish': (request, {id}) =>
      store.writeEvent(request, id, ({event}) =>
        Object.assign(event, {state: 'published'}),
      ),

    'DELETE /events/:id': (request, {id}) => {
      store.events.delete(store.getOwnedEvent(request, id).views.event.id);
    },
  };
}

function createEventView(
  blankEvent: EventView,
  {id, maxHoursPerDay, venue, ...settings}: CreateEventRequest,
): EventView {
  const code = createId().slice(0, EVENT_CODE_LENGTH).toUpperCase();
  return {
    ...blankEvent,
    ...settings,
    id: id ?? createId(),
    code,
    shareUrl: blankEvent.shareUrl.replace(blankEvent.code, code),
    maxHoursPerDay: maxHoursPerDay ?? blankEvent.maxHoursPerDay,
    venue: {
      ...blankEvent.venue,
      ...venue,
      parkingNotes: venue.parkingNotes ?? '',
      fields: venue.fields.map(field => ({
        ...field,
        id: field.id ?? createId(),
      })),
    },
  };
}
