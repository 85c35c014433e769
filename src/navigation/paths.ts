import {
  getStateFromPath,
  type NavigationState,
  type PartialState,
  type PathConfigMap,
  type ParamListBase,
} from '@react-navigation/native';
import type {RouteName} from './types';

const DIRECTOR_PATHS = {
  MyEvents: 'manage',
  EventCreate: 'manage/new',
  PendingWrites: 'manage/unsent',
  EventDashboard: 'manage/:eventId',
  EventSetup: 'manage/:eventId/setup',
  PresetSelect: 'manage/:eventId/presets',
  PresetDetail: 'manage/:eventId/rules',
  TiebreakerEdit: 'manage/:eventId/rules/tiebreakers',
  Rulings: 'manage/:eventId/rulings',
  Divisions: 'manage/:eventId/divisions',
  ImportTeams: 'manage/:eventId/import',
  Tiers: 'manage/:eventId/brackets',
  TierEdit: 'manage/:eventId/brackets/:divisionId/tier',
  BracketSlotAssignment: 'manage/:eventId/games/:gameId/teams',
  DryRun: 'manage/:eventId/dry-run',
  SchedulingConstraints: 'manage/:eventId/constraints',
  Games: 'manage/:eventId/games',
  GameCreate: 'manage/:eventId/games/new',
  GameEdit: 'manage/:eventId/games/:gameId/edit',
  ScoreEntry: 'manage/:eventId/games/:gameId/score',
  PendingReviews: 'manage/:eventId/reviews',
  FieldSlips: 'manage/:eventId/slips',
  Announcements: 'manage/:eventId/announcements',
  Print: 'manage/:eventId/print',
  CloseEvent: 'manage/:eventId/close',
  DuplicateEvent: 'manage/:eventId/duplicate',
};

const PATHS = {
  Search: '',
  Settings: 'settings',
  SignIn: 'sign-in',
  EventHome: {
    path: 'e/:code',
    screens: {
      Schedule: '',
      Brackets: 'brackets',
      Standings: 'standings',
      Venue: 'venue',
      Inbox: 'inbox',
    },
  },
  Team: 'e/:code/teams/:teamId',
  Game: 'e/:code/games/:gameId',
  RulesSheet: 'e/:code/rules',
  WhatIf: 'e/:code/what-if/:poolId',
  FinalPlacings: 'e/:code/placings',
  ...DIRECTOR_PATHS,
  NotFound: '*',
} satisfies Record<RouteName, unknown>;

export const PATH_CONFIG: {screens: PathConfigMap<ParamListBase>} = {
  screens: PATHS,
};

export function isDirectorRoute(routeName: string): boolean {
  return routeName in DIRECTOR_PATHS;
}

interface RouteDescriptor {
  name: string;
  params?: {code?: string; eventId?: string};
}

function findParentRoute({
  name,
  params,
}: RouteDescriptor): RouteDescriptor | undefined {
  if (isDirectorRoute(name) && name !== 'MyEvents') {
    return params?.eventId && name !== 'EventDashboard'
      ? {name: 'EventDashboard', params: {eventId: params.eventId}}
      : {name: 'MyEvents'};
  }
  if (name === 'Search') {
    return undefined;
  }
  return params?.code && name !== 'EventHome'
    ? {name: 'EventHome', params: {code: params.code}}
    : {name: 'Search'};
}

function listAncestorRoutes(route: RouteDescriptor): RouteDescriptor[] {
  const parent = findParentRoute(route);
  return parent ? [...listAncestorRoutes(parent), parent] : [];
}

/** Returns the stack for `path` with the route's ancestors below it, so that Back works after a deep link. */
export function getStackFromPath(path: string): PartialState<NavigationState> {
  const route = getStateFromPath(path, PATH_CONFIG)?.routes[0] ?? {
    name: 'NotFound',
  };
  const ancestors = listAncestorRoutes(route);
  return {index: ancestors.length, routes: [...ancestors, route]};
}
