import {t} from 'i18next';

import type {WriteRequest} from '../../services/apiClient';
import type {
  CorrectionPolicy,
  GameView,
  PendingReviewsView,
  ResultChange,
  ResultOptions,
  RunTotals,
  ScheduleView,
} from '../../services/generated/api';
import type {EventLookup} from '../../utils/eventLookup';
import {getSideNames} from '../../utils/getSideNames';
import {
  formatScoreLine,
  overlayResultChange,
  overlayStart,
} from '../../utils/gameResult';
import {defineWrite, type EditRoute} from '../defineWrite';

interface GameInput {
  gameId: string;
}

interface ChangeResultInput extends GameInput {
  change: ResultChange;
  correctionPolicy?: CorrectionPolicy;
  previous: ResultOptions['previous'];
  /** The division's forfeit score, for the overlay. */
  forfeitRuns: number;
}

export const resultWrites = {
  startGame: defineWrite<GameInput>({
    createRequest: ({gameId}) => ({
      method: 'POST',
      url: `/games/${gameId}/start`,
    }),
    describe: ({gameId}, {getGameName}) =>
      t('results:writes.start', {game: getGameName(gameId)}),
    overlays: {
      schedule: (view, {gameId}) => updateGame(view, gameId, overlayStart),
    },
    getEditRoute,
  }),

  confirmScore: defineWrite<GameInput & RunTotals>({
    createRequest: ({gameId, ...runs}) => ({
      method: 'POST',
      url: `/games/${gameId}/confirm`,
      data: runs,
    }),
    describe: ({gameId, ...runs}, lookup) =>
      t('results:writes.confirm', {
        score: formatScoreLine(
          getSideNames(lookup.getGame(gameId), lookup),
          runs,
        ),
      }),
    overlays: {
      schedule: (view, {gameId, ...runs}) =>
        updateGame(view, gameId, game => ({...game, ...runs, status: 'final'})),
      'pending-reviews': removeScoreReview,
    },
    getEditRoute,
    listTargetKeys,
  }),

  changeResult: defineWrite<ChangeResultInput>({
    createRequest: createChangeRequest,
    describe: describeChange,
    overlays: {
      schedule: (view, {gameId, change, forfeitRuns}) =>
        updateGame(view, gameId, game =>
          overlayResultChange(game, change, forfeitRuns),
        ),
      'pending-reviews': removeScoreReview,
    },
    getEditRoute,
    listTargetKeys,
  }),
};

function createChangeRequest({
  gameId,
  change,
  correctionPolicy,
  previous,
}: ChangeResultInput): WriteRequest {
  const url = `/games/${gameId}/${change.kind}`;
  const options = {correctionPolicy, previous};
  switch (change.kind) {
    case 'score':
      return {method: 'PUT', url, data: {...change.score, ...options}};
    case 'forfeit':
      return {
        method: 'POST',
        url,
        data: {forfeitedBy: change.forfeitedBy, ...options},
      };
    case 'reset':
      return {method: 'POST', url, data: options};
  }
}

function describeChange(
  {gameId, change}: ChangeResultInput,
  lookup: EventLookup,
): string {
  const teamNames = getSideNames(lookup.getGame(gameId), lookup);
  switch (change.kind) {
    case 'score':
      return t('results:writes.score', {
        score: formatScoreLine(teamNames, change.score),
      });
    case 'forfeit':
      return t('results:writes.forfeit', {team: teamNames[change.forfeitedBy]});
    case 'reset':
      return t('results:writes.reset', {game: lookup.getGameName(gameId)});
  }
}

function getEditRoute({gameId}: GameInput, eventId: string): EditRoute {
  return {name: 'ScoreEntry', params: {eventId, gameId}};
}

function listTargetKeys({gameId}: GameInput): string[] {
  return [`result/${gameId}`];
}

function updateGame(
  view: ScheduleView,
  gameId: string,
  update: (game: GameView) => GameView,
): ScheduleView {
  return {
    ...view,
    games: view.games.map(game => (game.id === gameId ? update(game) : game)),
  };
}

function removeScoreReview(
  view: PendingReviewsView,
  {gameId}: GameInput,
): PendingReviewsView {
  return {
    ...view,
    reviews: view.reviews.filter(
      review => review.kind !== 'score' || review.game.id !== gameId,
    ),
  };
}
