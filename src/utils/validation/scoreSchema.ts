/** The score form of directors and umpires. zod/mini keeps it within the slip page's size budget. */
import i18next from 'i18next';
import * as z from 'zod/mini';
import type {GameView, ScoreInput} from '../../services/generated/api';
import {MAX_RUNS} from '../gameResult';
import {formatInnings, parseInnings} from '../innings';

const MAX_DEFENSIVE_OUTS = 99;

export interface ScoreFormValues {
  homeRuns: string;
  awayRuns: string;
  /** Typed as innings. */
  homeDefensiveOuts: string;
  awayDefensiveOuts: string;
}

interface ScoreSchemaOptions {
  isFinal: boolean;
  gameKind: GameView['kind'];
  requiresDefensiveOuts: boolean;
}

export function createScoreSchema({
  isFinal,
  gameKind,
  requiresDefensiveOuts,
}: ScoreSchemaOptions): z.ZodMiniType<ScoreInput, ScoreFormValues> {
  const t = i18next.getFixedT(null, 'scoreForm');
  const runsSchema = createCountSchema(parseRuns, MAX_RUNS, t('errors.runs'));
  const outsSchema =
    isFinal && requiresDefensiveOuts
      ? createCountSchema(parseInnings, MAX_DEFENSIVE_OUTS, t('errors.innings'))
      : z.pipe(
          z.string(),
          z.transform(() => undefined),
        );
  const allowsTie = !isFinal || gameKind === 'pool';

  return z.pipe(
    z
      .object({
        homeRuns: runsSchema,
        awayRuns: runsSchema,
        homeDefensiveOuts: outsSchema,
        awayDefensiveOuts: outsSchema,
      })
      .check(
        z.refine(score => allowsTie || score.homeRuns !== score.awayRuns, {
          path: ['homeRuns'],
          error: t('errors.tie'),
        }),
      ),
    z.transform(score => ({...score, isFinal})),
  );
}

export function getScoreFormValues(
  score: Partial<Record<keyof ScoreFormValues, number | null>>,
): ScoreFormValues {
  const formatOuts = (outCount?: number | null): string =>
    outCount == null ? '' : formatInnings(outCount);
  return {
    homeRuns: String(score.homeRuns ?? 0),
    awayRuns: String(score.awayRuns ?? 0),
    homeDefensiveOuts: formatOuts(score.homeDefensiveOuts),
    awayDefensiveOuts: formatOuts(score.awayDefensiveOuts),
  };
}

/** Adds `step` to the runs in `text`, within 0 to MAX_RUNS. Invalid text counts as 0. */
export function stepRuns(text: string, step: number): string {
  return String(Math.min(Math.max((parseRuns(text) || 0) + step, 0), MAX_RUNS));
}

/** Returns NaN unless `text` is a whole number from 0 to 99. */
export function parseRuns(text: string): number {
  return /^\s*0*\d{1,2}\s*$/.test(text) ? Number(text) : NaN;
}

function createCountSchema(
  parseCount: (text: string) => number,
  maximum: number,
  error: string,
): z.ZodMiniType<number, string> {
  return z.pipe(
    z
      .string()
      .check(
        z.refine(text => parseCount(text) <= maximum, {error, abort: true}),
      ),
    z.transform(parseCount),
  );
}
