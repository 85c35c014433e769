import type {ComponentLoader} from '../utils/createLazyComponent';
import type {RouteName, ScreenProps} from './types';

type LazyRouteName = Exclude<RouteName, 'Search' | 'EventHome' | 'NotFound'>;
type ScreenLoaders = {
  [Name in LazyRouteName]: ComponentLoader<ScreenProps<Name>>;
};

export const SCREEN_LOADERS: ScreenLoaders = {
  // The service worker precaches the `spectator` chunk, so these screens open offline.
  Settings: () =>
    import(
      /* webpackChunkName: "spectator" */ '../screens/settings/SettingsScreen'
    ),
  Team: () =>
    import(/* webpackChunkName: "spectator" */ '../screens/event/TeamScreen'),
  Game: () =>
    import(/* webpackChunkName: "spectator" */ '../screens/event/GameScreen'),
  RulesSheet: () =>
    import(
      /* webpackChunkName: "spectator" */ '../screens/rules/RulesSheetScreen'
    ),
  FinalPlacings: () =>
    import(
      /* webpackChunkName: "spectator" */ '../screens/placings/FinalPlacingsScreen'
    ),

  SignIn: () => import('../screens/auth/SignInScreen'),
  WhatIf: () => import('../screens/standings/WhatIfScreen'),
  MyEvents: () => import('../screens/dashboard/MyEventsScreen'),
  EventCreate: () => import('../screens/eventSetup/EventCreateScreen'),
  PendingWrites: () => import('../screens/writes/PendingWritesScreen'),
  EventDashboard: () => import('../screens/dashboard/EventDashboardScreen'),
  EventSetup: () => import('../screens/eventSetup/EventSetupScreen'),
  PresetSelect: () => import('../screens/rules/PresetSelectScreen'),
  PresetDetail: () => import('../screens/rules/PresetDetailScreen'),
  TiebreakerEdit: () => import('../screens/rules/TiebreakerEditScreen'),
  Rulings: () => import('../screens/standings/RulingsScreen'),
  Divisions: () => import('../screens/divisions/DivisionsScreen'),
  ImportTeams: () => import('../screens/importTeams/ImportTeamsScreen'),
  Tiers: () => import('../screens/brackets/TiersScreen'),
  TierEdit: () => import('../screens/brackets/TierEditScreen'),
  BracketSlotAssignment: () =>
    import('../screens/brackets/BracketSlotAssignmentScreen'),
  DryRun: () => import('../screens/dryRun/DryRunScreen'),
  SchedulingConstraints: () =>
    import('../screens/constraints/SchedulingConstraintsScreen'),
  Games: () => import('../screens/games/GamesScreen'),
  GameCreate: () => import('../screens/gameEdit/GameCreateScreen'),
  GameEdit: () => import('../screens/gameEdit/GameEditScreen'),
  ScoreEntry: () => import('../screens/scoreEntry/ScoreEntryScreen'),
  PendingReviews: () =>
    import('../screens/pendingReviews/PendingReviewsScreen'),
  FieldSlips: () => import('../screens/fieldSlips/FieldSlipsScreen'),
  Announcements: () => import('../screens/announcements/AnnouncementsScreen'),
  Print: () => import('../screens/print/PrintScreen'),
  CloseEvent: () => import('../screens/placings/CloseEventScreen'),
  DuplicateEvent: () => import('../screens/placings/DuplicateEventScreen'),
};
