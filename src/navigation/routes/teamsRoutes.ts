import type {RouteRegistry} from '../types';

export const teamsRoutes: RouteRegistry = {
  Divisions: () => import('../../screens/divisions/DivisionsScreen'),
  ImportTeams: () => import('../../screens/importTeams/ImportTeamsScreen'),
  GameEdit: () => import('../../screens/gameEdit/GameEditScreen'),
  GameCreate: () => import('../../screens/gameEdit/GameCreateScreen'),
};
