import type {
  EventView,
  GameView,
  UpdateEventRequest,
} from '../../src/services/generated/api';
import {createId} from '../../src/utils/createId';
import {
  findResourceList,
  type EventStore,
  type StoredViews,
} from './EventStore';
import {
  requireFound,
  type PathParams,
  type ReceivedRequest,
  type RouteHandler,
  type Routes,
} from './routing';

/** Writes that only copy the request into a view. No tournament rule is applied. */
export function createWriteRoutes(store: EventStore): Routes {
  const handleCreate =
    (
      selectList: (event: EventView) => object[],
      getDefaults: (params: PathParams) => object = () => ({}),
    ): RouteHandler<object> =>
    (request, params) =>
      store.writeEvent(request, params.id, ({event}) => {
        const resource = {
          id: createId(),
          ...getDefaults(params),
          ...request.body,
        };
        selectList(event).push(resource);
        return resource;
      });

  const handleUpdate =
    (gameChanges: Partial<GameView> = {}): RouteHandler<object> =>
    (request, {id}) =>
      store.writeEvent(request, id, views =>
        updateResource(views, id, {...request.body, ...gameChanges}),
      );

  const handleDelete: RouteHandler = (request, {id}) =>
    store.writeEvent(request, id, views => {
      const resources = requireFound(findResourceList(views, id));
      const index = resources.findIndex(resource => resource.id === id);
      resources.splice(index, 1);
    });

  return {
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

    'POST /events/:id/fields': handleCreate(event => event.venue.fields),
    'POST /events/:id/divisions': handleCreate(
      event => event.divisions,
      ({id}) => ({eventId: id, age: null, fieldIds: [], poolGameCount: null}),
    ),
    'POST /divisions/:id/pools': handleCreate(
      event => event.pools,
      ({id}) => ({divisionId: id}),
    ),
    'POST /events/:id/teams': handleCreate(
      event => event.teams,
      () => ({poolId: null, club: '', city: ''}),
    ),

    'PUT /games/:id/score': handleUpdate({
      status: 'final',
      scoreBy: 'director',
    }),
    'POST /games/:id/confirm': handleUpdate({status: 'final'}),
    'PATCH /:collection/:id': handleUpdate(),
    'DELETE /:collection/:id': handleDelete,
  };
}

function updateResource(
  views: StoredViews,
  resourceId: string | undefined,
  changes: object,
): object {
  const resource = requireFound(
    findResourceList(views, resourceId)?.find(({id}) => id === resourceId),
  );
  return Object.assign(resource, changes, {previous: undefined});
}
