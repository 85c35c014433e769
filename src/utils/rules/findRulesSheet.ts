import type {RulesSheet, RulesView} from '../../services/generated/api';

/** Returns the sheet of `divisionId`, or the event's sheet if there is no such division. */
export function findRulesSheet(
  rules: RulesView,
  divisionId: string | null | undefined,
): RulesSheet {
  return (
    rules.divisions.find(sheet => sheet.divisionId === divisionId) ??
    rules.event
  );
}
