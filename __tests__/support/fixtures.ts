import {InMemoryServer} from '../../dev/InMemoryServer';
import type {EventViews} from '../../src/services/eventViewService';
import type {
  DivisionView,
  EventView,
  GameView,
  Team,
} from '../../src/services/generated/api';

export const EVENT_ID = 'event-1';
export const EVENT_CODE = 'K7M4QX';

export function createDivision(
  overrides: Partial<DivisionView> = {},
): DivisionView {
  return {
    id: 'division-1',
    eventId: EVENT_ID,
    name: '12U',
    sport: 'softball',
    age: 12,
    gameMinutes: 90,
    fieldIds: [],
    poolGameCount: null,
    requiresDefensiveOuts: false,
    ...overrides,
  };
}

/** The team's id is `name` in lower case. */
export function createTeam(name: string, overrides: Partial<Team> = {}): Team {
  return {
    id: name.toLowerCase(),
    divisionId: 'division-1',
    poolId: 'pool-a',
    name,
    club: '',
    city: 'Austin',
    isWithdrawn: false,
    ...overrides,
  };
}

export function createEventView(overrides: Partial<EventView> = {}): EventView {
  return {
    id: EVENT_ID,
    code: EVENT_CODE,
    name: 'Lakeside Summer Slam',
    state: 'published',
    startDate: '2027-06-12',
    endDate: '2027-06-13',
    dayStart: '08:00',
    dayEnd: '20:00',
    maxHoursPerDay: 10,
    entryFee: null,
    gateFee: null,
    presetId: null,
    createdAt: '2027-06-01T12:00:00Z',
    shareUrl: `https://homestand.example/e/${EVENT_CODE}`,
    revision: 1,
    notificationRevision: 0,
    gameCount: 2,
    venue: {
      name: 'Lakeside Park',
      address: '100 Lake Road',
      city: 'Austin',
      timeZone: 'America/Chicago',
      lat: null,
      lng: null,
      parkingNotes: '',
      fields: [
        {id: 'field-1', name: 'Field 1'},
        {id: 'field-2', name: 'Field 2'},
      ],
    },
    divisions: [createDivision()],
    pools: [{id: 'pool-a', divisionId: 'division-1', name: 'Pool A'}],
    teams: ['Hawks', 'Owls', 'Foxes', 'Bears'].map(name => createTeam(name)),
    tiers: [],
    ...overrides,
  };
}

/** Owls at Hawks on Field 1, at 8:00 AM on the event's first day. */
export function createGameView(overrides: Partial<GameView> = {}): GameView {
  return {
    id: 'game-1',
    eventId: EVENT_ID,
    divisionId: 'division-1',
    kind: 'pool',
    label: null,
    poolId: 'pool-a',
    tierId: null,
    bracketPosition: null,
    homeTeamId: 'hawks',
    awayTeamId: 'owls',
    homeSource: null,
    awaySource: null,
    homeSeed: null,
    awaySeed: null,
    homeCountsInStandings: true,
    awayCountsInStandings: true,
    fieldId: 'field-1',
    start: '2027-06-12T13:00:00Z',
    previousFieldId: null,
    previousStart: null,
    status: 'scheduled',
    homeRuns: null,
    awayRuns: null,
    homeDefensiveOuts: null,
    awayDefensiveOuts: null,
    forfeitedBy: null,
    scoreBy: null,
    isNeeded: true,
    updatedAt: '2027-06-01T12:00:00Z',
    ...overrides,
  };
}

/** Returns a server with one event of four teams and two games. */
export function createServer(
  eventOverrides: Partial<EventView> = {},
  views: Partial<EventViews> = {},
) {
  const games = [
    createGameView(),
    createGameView({
      id: 'game-2',
      homeTeamId: 'foxes',
      awayTeamId: 'bears',
      fieldId: 'field-2',
    }),
  ];
  const server = new InMemoryServer();
  server.addEvent(createEventView(eventOverrides), {
    schedule: {revision: 1, games},
    ...views,
  });
  return server;
}
