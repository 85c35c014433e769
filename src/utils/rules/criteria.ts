import type {Criterion} from '../../services/generated/api';

/** Selects the options that a step shows and the editor offers. */
export const CRITERION_KINDS = {
  head_to_head: 'headToHead',
  runs_allowed: 'runs',
  runs_scored: 'runs',
  run_diff_capped: 'runs',
  run_diff: 'runs',
  most_wins: 'record',
  fewest_losses: 'record',
  win_percentage: 'record',
  fewest_forfeits: 'record',
  runs_allowed_ratio: 'perInning',
  runs_scored_ratio: 'perInning',
  team_quality_balance: 'perInning',
  sanctioning_points: 'externalData',
  registration_date: 'externalData',
  runs_scored_by_inning: 'externalData',
  earned_run_average: 'externalData',
  earned_run_quality_balance: 'externalData',
  batting_average: 'externalData',
  fielding_percentage: 'externalData',
  coin_flip: 'final',
  committee_decision: 'final',
} as const satisfies Record<Criterion, string>;

export const CRITERIA = Object.keys(CRITERION_KINDS) as Criterion[];

/** The cap that the editor starts from. */
export const INITIAL_RUN_CAP = 8;
