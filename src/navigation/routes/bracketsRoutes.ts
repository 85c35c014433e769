import type {RouteRegistry} from '../types';

export const bracketsRoutes: RouteRegistry = {
  Tiers: () => import('../../screens/brackets/TiersScreen'),
  TierEdit: () => import('../../screens/brackets/TierEditScreen'),
  BracketSlotAssignment: () =>
    import('../../screens/brackets/BracketSlotAssignmentScreen'),
  FinalPlacings: () =>
    import(
      /* webpackChunkName: "spectator" */ '../../screens/placings/FinalPlacingsScreen'
    ),
  CloseEvent: () => import('../../screens/placings/CloseEventScreen'),
  DuplicateEvent: () => import('../../screens/placings/DuplicateEventScreen'),
  Print: () => import('../../screens/print/PrintScreen'),
};
