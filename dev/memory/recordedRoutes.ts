import type {EventStore} from './EventStore';
import {getExchangeKey, type RecordedExchange} from './recordingFormat';
import {refuseUnsupportedRequest, type Routes} from './routing';

/** Replays the response to a request that equals a recorded one. */
export function createRecordedRoutes(
  store: EventStore,
  exchanges: RecordedExchange[],
): Routes {
  return {
    'POST /events/:id/:action': (request, {id}) => {
      const {event} = store.getOwnedEvent(request, id).views;
      const requestKey = getExchangeKey(event, request.route, request.body);
      const exchange =
        exchanges.find(({key}) => key === requestKey) ??
        refuseUnsupportedRequest();
      if (exchange.views) {
        store.writeEvent(request, id, views =>
          Object.assign(views, exchange.views),
        );
      }
      return exchange.response;
    },
  };
}
