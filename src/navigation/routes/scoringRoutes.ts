import type {RouteRegistry} from '../types';

export const scoringRoutes: RouteRegistry = {
  Games: () => import('../../screens/games/GamesScreen'),
  ScoreEntry: () => import('../../screens/scoreEntry/ScoreEntryScreen'),
  PendingReviews: () =>
    import('../../screens/pendingReviews/PendingReviewsScreen'),
  FieldSlips: () => import('../../screens/fieldSlips/FieldSlipsScreen'),
};
