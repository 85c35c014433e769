import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useRefusedInput} from '../../hooks/writes/useRefusedInput';
import type {
  DivisionView,
  GameView,
  ScoreInput,
} from '../../services/generated/api';
import {
  createScoreSchema,
  getScoreFormValues,
  type ScoreFormValues,
} from '../../utils/validation/scoreSchema';

export type ScoreFormControl = Control<ScoreFormValues, unknown, ScoreInput>;

interface ScoreForm {
  control: ScoreFormControl;
  isDirty: boolean;
  /** Calls `onValid` with the typed score, or shows the field errors. */
  submitScore: (isFinal: boolean, onValid: (score: ScoreInput) => void) => void;
}

/** A score form that follows the game's live score until the director types. */
export function useScoreForm(
  game: GameView,
  {requiresDefensiveOuts}: DivisionView,
): ScoreForm {
  const isFinalRef = useRef(true);
  const refusedInput = useRefusedInput('changeResult');
  const refusedChange = useRef(
    refusedInput?.gameId === game.id ? refusedInput.change : undefined,
  ).current;
  const initialScore =
    refusedChange?.kind === 'score' ? refusedChange.score : game;

  const {
    control,
    formState: {isDirty},
    handleSubmit,
    reset,
  } = useForm<ScoreFormValues, unknown, ScoreInput>({
    defaultValues: getScoreFormValues(initialScore),
    resolver: (...resolverArguments) => {
      const schema = createScoreSchema({
        isFinal: isFinalRef.current,
        gameKind: game.kind,
        requiresDefensiveOuts,
      });
      return zodResolver(schema)(...resolverArguments);
    },
  });

  useEffect(() => {
    if (!isDirty) {
      reset(getScoreFormValues(initialScore));
    }
  }, [initialScore, isDirty, reset]);

  return {
    control,
    isDirty,
    submitScore(isFinal, onValid) {
      isFinalRef.current = isFinal;
      handleSubmit(onValid)();
    },
  };
}
