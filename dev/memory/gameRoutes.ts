import type {
  GameView,
  MoveGamesRequest,
  MoveGamesResponse,
  RunTotals,
  ScoreInput,
} from '../../src/services/generated/api';
import {overlayScore, overlayStart} from '../../src/utils/gameResult';
import {applyOverlays} from '../../src/writes/writeDefinitions';
import type {EventStore, StoredViews} from './EventStore';
import {
  requireFound,
  type ReceivedRequest,
  type RouteHandler,
  type Routes,
} from './routing';

/** Copies results and moves into the schedule. No clash is checked, and no other view is recomputed. */
export function createGameRoutes(store: EventStore): Routes {
  const handleUpdate =
    <Body>(
      getChanges: (game: GameView, body: Body) => Partial<GameView>,
    ): RouteHandler<Body> =>
    (request, {id}) =>
      store.writeEvent(request, id, views => {
        const game = getGame(views, id);
        removeScoreReview(views, game.id);
        return Object.assign(game, getChanges(game, request.body));
      });

  return {
    'POST /games/:id/start': handleUpdate(overlayStart),
    'PUT /games/:id/score': handleUpdate((game, score: ScoreInput) =>
      overlayScore(game, score, 'director'),
    ),
    'POST /games/:id/confirm': handleUpdate((_game, runs: RunTotals) => ({
      ...runs,
      status: 'final',
    })),
    'POST /games/:id/postpone': handleUpdate(() => ({
      fieldId: null,
      start: null,
    })),
    'POST /games/:id/cancel': handleUpdate(() => ({status: 'cancelled'})),

    'POST /events/:id/move-preview': (): MoveGamesResponse => ({
      games: [],
      conflicts: [],
    }),
    'POST /events/:id/moves': (
      request: ReceivedRequest<MoveGamesRequest>,
      {id},
    ): MoveGamesResponse =>
      store.writeEvent(request, id, views => {
        const {moves} = request.body;
        const write = {type: 'moveGames', input: {moves}};
        views.schedule = applyOverlays('schedule', views.schedule, [write]);
        const games = moves.map(({gameId}) => getGame(views, gameId));
        return {games, conflicts: []};
      }),
  };
}

function getGame({schedule}: StoredViews, gameId?: string): GameView {
  return requireFound(schedule.games.find(({id}) => id === gameId));
}

function removeScoreReview(views: StoredViews, gameId: string): void {
  const view = views['pending-reviews'];
  if (view) {
    view.reviews = view.reviews.filter(
      review => review.kind !== 'score' || review.game.id !== gameId,
    );
  }
}
