import type {RouteRegistry} from '../types';

export const standingsRoutes: RouteRegistry = {
  RulesSheet: () =>
    import(
      /* webpackChunkName: "spectator" */ '../../screens/rules/RulesSheetScreen'
    ),
  PresetSelect: () => import('../../screens/rules/PresetSelectScreen'),
  PresetDetail: () => import('../../screens/rules/PresetDetailScreen'),
  TiebreakerEdit: () => import('../../screens/rules/TiebreakerEditScreen'),
  Rulings: () => import('../../screens/standings/RulingsScreen'),
  WhatIf: () => import('../../screens/standings/WhatIfScreen'),
};
