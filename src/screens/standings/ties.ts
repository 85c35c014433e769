import type {
  Criterion,
  Ruling,
  RulingCase,
  RulingMethod,
  StandingsView,
  TiebreakerStep,
} from '../../services/generated/api';
import {CRITERION_KINDS} from '../../utils/rules/criteria';
import {findTiebreakerRules} from '../../utils/standings/findTiebreakerRules';

export interface RulingStep {
  criterion: Criterion;
  /** Null until the director decides or skips the step. */
  method: RulingMethod | null;
}

/** One tied group with the consecutive ruling steps that can order it. */
export interface Tie extends Pick<
  RulingCase,
  'divisionId' | 'poolId' | 'poolRank' | 'firstRank' | 'teamIds'
> {
  key: string;
  /** Ends at `decidingStep`, if there is one. */
  steps: RulingStep[];
  decidingStep: RulingStep | undefined;
}

/** Returns the ruling criteria that directly follow `criterion`, up to the next computed one. */
function listFollowingCriteria(
  steps: TiebreakerStep[],
  criterion: Criterion,
): Criterion[] {
  const criteria = steps.map(step => step.criterion);
  const index = criteria.indexOf(criterion);
  const following = index < 0 ? [] : criteria.slice(index + 1);
  const computedIndex = following.findIndex(
    next => !['externalData', 'final'].includes(CRITERION_KINDS[next]),
  );
  return computedIndex < 0 ? following : following.slice(0, computedIndex);
}

function getGroupKey({teamIds}: {teamIds: string[]}): string {
  return [...teamIds].sort().join();
}

/**
 * Groups `cases` by their teams. The server lists a step only once the tie reaches it, so later
 * steps come from `standings`, and their unsent results from `queuedRulings`.
 */
export function listTies(
  cases: RulingCase[],
  queuedRulings: Ruling[],
  standings: StandingsView | undefined,
): Tie[] {
  const lastCasesByKey = new Map(
    cases.map(rulingCase => [getGroupKey(rulingCase), rulingCase]),
  );

  return [...lastCasesByKey].map(([key, lastCase]) => {
    const {divisionId, poolId, poolRank, firstRank} = lastCase;
    const rules = findTiebreakerRules(standings, divisionId);
    const rulingsByCriterion = new Map(
      [...cases, ...queuedRulings]
        .filter(ruling => getGroupKey(ruling) === key)
        .map(ruling => [ruling.criterion, ruling]),
    );
    const criteria = new Set([
      ...rulingsByCriterion.keys(),
      ...listFollowingCriteria(
        rules?.procedure.steps ?? [],
        lastCase.criterion,
      ),
    ]);
    const steps = [...criteria].map(
      criterion =>
        rulingsByCriterion.get(criterion) ?? {
          criterion,
          method: null,
          teamIds: lastCase.teamIds,
        },
    );
    const decidingStep = steps.find(
      ({method}) => method === 'recorded' || method === 'random_draw',
    );
    return {
      key,
      divisionId,
      poolId,
      poolRank,
      firstRank,
      teamIds: (decidingStep ?? lastCase).teamIds,
      steps: decidingStep
        ? steps.slice(0, steps.indexOf(decidingStep) + 1)
        : steps,
      decidingStep,
    };
  });
}

/** Returns a ruling that skips each step before `stepIndex`, unless the step is skipped already. */
export function createSkipRulings(
  {divisionId, teamIds, steps}: Tie,
  stepIndex: number,
): Ruling[] {
  return steps
    .slice(0, stepIndex)
    .filter(({method}) => method !== 'skipped')
    .map(({criterion}) => ({
      divisionId,
      criterion,
      teamIds,
      method: 'skipped',
    }));
}
