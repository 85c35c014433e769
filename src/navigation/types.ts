import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type EventTabParamList = {
  Schedule: undefined;
  Brackets: undefined;
  Standings: undefined;
  Venue: undefined;
  Inbox: undefined;
};

type CodeParams = {code: string};
type EventParams = {eventId: string};
type DivisionParams = EventParams & {divisionId?: string};
type GameParams = EventParams & {gameId: string};

export type RootStackParamList = {
  Search: undefined;
  Settings: undefined;
  SignIn: undefined;
  NotFound: undefined;

  EventHome: CodeParams & Partial<NavigatorScreenParams<EventTabParamList>>;
  Team: CodeParams & {teamId: string};
  Game: CodeParams & {gameId: string};
  RulesSheet: CodeParams & {divisionId?: string};
  WhatIf: CodeParams & {poolId: string};
  FinalPlacings: CodeParams & {divisionId?: string};

  MyEvents: undefined;
  EventCreate: undefined;
  PendingWrites: undefined;

  EventDashboard: EventParams;
  EventSetup: EventParams;
  PresetSelect: DivisionParams;
  PresetDetail: DivisionParams;
  TiebreakerEdit: DivisionParams;
  Rulings: DivisionParams;
  Divisions: DivisionParams;
  ImportTeams: EventParams;
  Tiers: DivisionParams;
  TierEdit: EventParams & {divisionId: string; tierId?: string};
  BracketSlotAssignment: GameParams;
  DryRun: EventParams;
  SchedulingConstraints: EventParams;
  Games: EventParams;
  GameCreate: EventParams;
  GameEdit: GameParams & {secondGameId?: string};
  ScoreEntry: GameParams;
  PendingReviews: EventParams;
  FieldSlips: EventParams;
  Announcements: EventParams;
  Print: EventParams;
  CloseEvent: EventParams;
  DuplicateEvent: EventParams;
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
