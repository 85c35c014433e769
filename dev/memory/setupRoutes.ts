import type {EventView} from '../../src/services/generated/api';
import {createId} from '../../src/utils/createId';
import {findResourceList, type EventStore} from './EventStore';
import {
  requireFound,
  type PathParams,
  type ReceivedRequest,
  type RouteHandler,
  type Routes,
} from './routing';

/** Copies fields, divisions, pools and teams into the event view, without validation. */
export function createSetupRoutes(store: EventStore): Routes {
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

  return {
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
      () => ({poolId: null, club: '', city: '', isWithdrawn: false}),
    ),

    'PATCH /:collection/:id': (request: ReceivedRequest<object>, {id}) =>
      store.writeEvent(request, id, views => {
        const resource = requireFound(
          findResourceList(views, id)?.find(other => other.id === id),
        );
        return Object.assign(resource, request.body, {previous: undefined});
      }),

    'DELETE /:collection/:id': (request, {id}) =>
      store.writeEvent(request, id, views => {
        const resources = requireFound(findResourceList(views, id));
        const index = resources.findIndex(resource => resource.id === id);
        resources.splice(index, 1);
      }),
  };
}
