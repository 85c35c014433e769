import {t} from 'i18next';

import {ApiError, type ApiProblem} from '../services/ApiError';
import {createEventLookup, type EventLookup} from '../utils/eventLookup';
import {bracketRefusals} from './bracketRefusals';
import {eventRefusals} from './eventRefusals';
import {importRefusals} from './importRefusals';
import {inputRefusals} from './inputRefusals';
import {moveRefusals} from './moveRefusals';
import {requestRefusals} from './requestRefusals';
import {resultRefusals} from './resultRefusals';
import {rulesRefusals} from './rulesRefusals';
import {schedulingRefusals} from './schedulingRefusals';
import {teamRefusals} from './teamRefusals';
import type {RefusalMessages} from './RefusalMessages';

/** Only the slip page receives these codes, and it words them itself. */
type SlipCode =
  'game_already_final' | 'game_not_on_slip' | 'score_confirmed' | 'stale_teams';

const refusalMessages: RefusalMessages = {
  ...bracketRefusals,
  ...eventRefusals,
  ...importRefusals,
  ...inputRefusals,
  ...moveRefusals,
  ...requestRefusals,
  ...resultRefusals,
  ...rulesRefusals,
  ...schedulingRefusals,
  ...teamRefusals,
} satisfies Required<Omit<RefusalMessages, SlipCode>>;

/** Returns the sentence that tells the user why `error` happened. */
export function describeError(error: unknown, lookup?: EventLookup): string {
  return error instanceof ApiError
    ? describeProblem(error.problem, lookup)
    : t('errors:unexpected');
}

export function describeProblem(
  problem: ApiProblem,
  lookup: EventLookup = createEventLookup(),
): string {
  // A newer server can send a code that this version of the app does not know.
  const describe = refusalMessages[problem.code] as
    ((problem: ApiProblem, lookup: EventLookup) => string) | undefined;
  return describe ? describe(problem, lookup) : t('errors:unexpected');
}
