import type {EventViewName} from '../../src/services/eventViewService';
import type {
  EventSearchResult,
  EventSearchResults,
  EventSummary,
  EventView,
  OwnedEventSummary,
} from '../../src/services/generated/api';
import {normalizeSearchText} from '../../src/utils/normalizeSearchText';
import type {EventStore, StoredViews} from './EventStore';
import {requireDirector, requireFound, type Routes} from './routing';

const MAX_MATCHING_TEAM_COUNT = 3;

export function createReadRoutes(store: EventStore): Routes {
  return {
    'GET /events': (request): EventSearchResults => ({
      events: [...store.events.values()]
        .map(({views}) => views.event)
        .filter(event => event.state !== 'draft')
        .flatMap(event => matchEvent(event, String(request.query.q ?? ''))),
      hasMore: false,
    }),

    'GET /me/events': request => {
      const directorEmail = requireDirector(request);
      return {
        events: [...store.events.values()]
          .filter(({ownerEmail}) => ownerEmail === directorEmail)
          .map(({views}) => summarizeOwnedEvent(views)),
      };
    },

    'GET /event-codes/:code': (request, {code}) =>
      requireFound(
        store
          .listReadableEvents(request)
          .map(({views}) => views.event)
          .find(event => event.code === code?.toUpperCase()),
      ),

    'GET /events/:id': (request, {id}) =>
      store.getReadableEvent(request, id).views.event,

    'GET /events/:id/:name': (request, {id, name}) =>
      requireFound(
        store.getReadableEvent(request, id).views[name as EventViewName],
      ),
  };
}

/** Returns one result if the event or any of its teams matches `query`, and none otherwise. */
function matchEvent(event: EventView, query: string): EventSearchResult[] {
  const hasMatch = (...texts: string[]): boolean =>
    normalizeSearchText(texts.join(' ')).includes(normalizeSearchText(query));

  if (hasMatch(event.name, event.code, event.venue.city)) {
    return [{...summarizeEvent(event), matchingTeamNames: []}];
  }

  const matchingTeamNames = event.teams
    .filter(({name, club, city}) => hasMatch(name, club, city))
    .map(team => team.name)
    .slice(0, MAX_MATCHING_TEAM_COUNT);
  return matchingTeamNames.length > 0
    ? [{...summarizeEvent(event), matchingTeamNames}]
    : [];
}

function summarizeEvent(event: EventView): EventSummary {
  const {id, code, name, venue, startDate, endDate, state} = event;
  return {
    id,
    code,
    name,
    city: venue.city,
    venueName: venue.name,
    startDate,
    endDate,
    state,
  };
}

function summarizeOwnedEvent({
  event,
  schedule,
}: StoredViews): OwnedEventSummary {
  return {
    ...summarizeEvent(event),
    divisionCount: event.divisions.length,
    teamCount: event.teams.length,
    gameCount: schedule.games.length,
    unconfirmedScoreCount: schedule.games.filter(
      game => game.status === 'final_unconfirmed',
    ).length,
  };
}
