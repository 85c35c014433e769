import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import type {
  AffectedGame,
  CorrectionPolicy,
  DivisionView,
  GameView,
  ResultChange,
  ResultOptions,
} from '../../services/generated/api';
import {fetchCorrectionPreview} from '../../services/resultService';
import {useQueuedWrite} from '../writes/useQueuedWrite';

/** A change that waits for the director's approval, because it affects later games. */
export interface Correction {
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
  onSaved: (change: ResultChange) => void,
): ChangeResultState {
  const [correction, setCorrection] = useState<Correction>();
  const write = useQueuedWrite('changeResult', game.eventId);
  const preview = useMutation({
    mutationFn: (change: ResultChange) =>
      fetchCorrectionPreview(game.id, change),
    // Without a preview the change is still safe to queue: the server refuses it if it affects a started game.
    onSettled(result, _error, change) {
      if (result?.affectedGames.length) {
        setCorrection({change, affectedGames: result.affectedGames});
      } else {
        saveChange(change);
      }
    },
  });

  function saveChange(
    change: ResultChange,
    correctionPolicy?: CorrectionPolicy,
  ): void {
    setCorrection(undefined);
    const previous = getReplacedValues(game, change);
    write.mutate(
      {gameId: game.id, change, correctionPolicy, previous, forfeitRuns},
      {onSuccess: () => onSaved(change)},
    );
  }

  return {
    changeResult: change =>
      game.status === 'final' ? preview.mutate(change) : saveChange(change),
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
