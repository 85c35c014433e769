import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {describeError} from '../../refusals/describeError';
import {showErrorToast} from '../../refusals/showErrorToast';
import {type ApiError, findProblem} from '../../services/ApiError';
import type {
  AffectedGame,
  CorrectionPolicy,
  DivisionView,
  GameView,
  ResultChange,
  ResultOptions,
} from '../../services/generated/api';
import {fetchCorrectionPreview} from '../../services/resultService';
import type {WriteOutcome} from '../../writes/WriteQueue';
import {useEventLookup} from '../events/useEventLookup';
import {useQueuedWrite} from '../writes/useQueuedWrite';

/** A change that waits for the director's approval, because it affects later games. */
interface Correction {
  change: ResultChange;
  affectedGames: AffectedGame[];
}

interface ChangeResultState {
  /** Saves `change`, or sets `correction` if it affects later games. */
  changeResult: (change: ResultChange) => void;
  isPending: boolean;
  correction: Correction | undefined;
  saveCorrection: (policy?: CorrectionPolicy) => void;
  cancelCorrection: () => void;
}

export function useChangeResult(
  game: GameView,
  {forfeitRuns}: DivisionView,
  onSaved: (change: ResultChange, outcome: WriteOutcome) => void,
): ChangeResultState {
  const [correction, setCorrection] = useState<Correction>();
  const preview = useMutation({
    mutationFn: (change: ResultChange) =>
      fetchCorrectionPreview(game.id, change),
  });
  const write = useQueuedWrite('changeResult', game.eventId, {
    onError: () => {},
  });
  const lookup = useEventLookup(game.eventId);

  /** Sets `correction` if `change` affects later games. Otherwise, or without an answer, calls `onUnaffected`. */
  function previewChange(change: ResultChange, onUnaffected: () => void): void {
    preview.mutate(change, {
      onSettled: result =>
        result?.affectedGames.length
          ? setCorrection({change, affectedGames: result.affectedGames})
          : onUnaffected(),
    });
  }

  /** A first result can also affect a started game, as when a cleared pool score is entered again. */
  function handleRefusal(error: ApiError, change: ResultChange): void {
    const showError = (): void =>
      showErrorToast(error, describeError(error, lookup));
    if (findProblem(error, 'started_games_affected')) {
      previewChange(change, showError);
    } else {
      showError();
    }
  }

  function saveChange(
    change: ResultChange,
    correctionPolicy?: CorrectionPolicy,
  ): void {
    setCorrection(undefined);
    const previous = getReplacedValues(game, change);
    write.mutate(
      {gameId: game.id, change, correctionPolicy, previous, forfeitRuns},
      {
        onSuccess: outcome => onSaved(change, outcome),
        onError: error => handleRefusal(error, change),
      },
    );
  }

  return {
    // A correction is safe to queue without a preview: the server refuses it if it affects a started game.
    changeResult: change =>
      game.status === 'final'
        ? previewChange(change, () => saveChange(change))
        : saveChange(change),
    isPending: preview.isPending || write.isPending,
    correction,
    saveCorrection: policy =>
      correction && saveChange(correction.change, policy),
    cancelCorrection: () => setCorrection(undefined),
  };
}

/** A final result replaces whatever an umpire has sent since. Any other change requires the same status. */
function getReplacedValues(
  game: GameView,
  change: ResultChange,
): ResultOptions['previous'] {
  const {homeTeamId, awayTeamId, homeRuns, awayRuns, status} = game;
  const isFinal =
    change.kind === 'forfeit' ||
    (change.kind === 'score' && change.score.isFinal);
  return {
    homeTeamId,
    awayTeamId,
    confirmedRuns: status === 'final' ? {homeRuns, awayRuns} : null,
    ...(!isFinal && {status}),
  };
}
