import {useState} from 'react';
import type {ScoreInput, SlipGameView} from '../../../services/generated/api';
import {
  createScoreSchema,
  getScoreFormValues,
  type ScoreFormValues,
} from '../../../utils/validation/scoreSchema';
import {setDraft} from '../slipDrafts';

export interface SlipField {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export interface SlipScoreFormState {
  getField: (name: keyof ScoreFormValues) => SlipField;
  /** Returns the typed score, or sets the field errors and returns undefined. */
  parseScore: (options: {
    isFinal: boolean;
    requiresDefensiveOuts: boolean;
  }) => ScoreInput | undefined;
}

/** A score form whose values are the stored draft, or the game's score while there is none. */
export function useSlipScoreForm(
  game: SlipGameView,
  draft: ScoreFormValues | undefined,
): SlipScoreFormState {
  const [issues, setIssues] = useState<
    {path: PropertyKey[]; message: string}[]
  >([]);
  const values = draft ?? getScoreFormValues(game);

  return {
    getField: name => ({
      value: values[name],
      error: issues.find(issue => issue.path[0] === name)?.message,
      onChange: value => {
        setIssues([]);
        setDraft(game, {...values, [name]: value});
      },
    }),
    parseScore: options => {
      // With a draft, an update from another phone cannot change the score under review.
      setDraft(game, values);
      const result = createScoreSchema({
        ...options,
        gameKind: game.kind,
      }).safeParse(values);
      setIssues(result.error?.issues ?? []);
      return result.data;
    },
  };
}
