import type {
  PendingReviewsView,
  Ruling,
  RulingsView,
  RuleEntry,
  RuleKey,
  RulesSheet,
  RulesView,
  TiebreakerProcedure,
  ValueSource,
} from '../services/generated/api';
import {getTieKey} from '../utils/standings/getTieKey';

/** Changes one sheet. Divisions that inherit from it follow once the server has the write. */
export function updateSheet(
  view: RulesView,
  divisionId: string | null,
  update: (sheet: RulesSheet) => RulesSheet,
): RulesView {
  const updateIfSelected = (sheet: RulesSheet): RulesSheet =>
    sheet.divisionId === divisionId ? update(sheet) : sheet;
  return {
    ...view,
    event: updateIfSelected(view.event),
    divisions: view.divisions.map(updateIfSelected),
  };
}

export function updateEntry(
  view: RulesView,
  divisionId: string | null,
  key: RuleKey,
  update: (entry: RuleEntry) => RuleEntry,
): RulesView {
  return updateSheet(view, divisionId, sheet => ({
    ...sheet,
    entries: sheet.entries.map(entry =>
      entry.key === key ? update(entry) : entry,
    ),
  }));
}

/** A null `procedure` restores the original tiebreakers. */
export function replaceProcedure(
  sheet: RulesSheet,
  procedure: TiebreakerProcedure | null,
): RulesSheet {
  const original = sheet.originalTiebreakers ?? sheet.tiebreakers;
  if (!procedure) {
    return {...sheet, tiebreakers: original, originalTiebreakers: null};
  }
  const getSource = (part: keyof TiebreakerProcedure): ValueSource =>
    JSON.stringify(procedure[part]) === JSON.stringify(original.procedure[part])
      ? original.sources[part]
      : 'yours';
  const steps = getSource('steps');
  const sources = {
    primaryOrder: getSource('primaryOrder'),
    steps,
    separation: getSource('separation'),
    afterSeparation: getSource('afterSeparation'),
    unstatedStepOptions:
      steps === 'yours' ? [] : original.sources.unstatedStepOptions,
  };
  return {
    ...sheet,
    tiebreakers: {...original, procedure, sources},
    originalTiebreakers: original,
  };
}

export function applyRuling(view: RulingsView, ruling: Ruling): RulingsView {
  return {
    ...view,
    cases: view.cases.map(rulingCase =>
      getTieKey(rulingCase) === getTieKey(ruling)
        ? {...rulingCase, ...ruling}
        : rulingCase,
    ),
  };
}

export function removeRulingReview(
  view: PendingReviewsView,
  ruling: Ruling,
): PendingReviewsView {
  return {
    ...view,
    reviews: view.reviews.filter(
      review =>
        review.kind !== 'ruling' ||
        getTieKey(review.ruling) !== getTieKey(ruling),
    ),
  };
}
