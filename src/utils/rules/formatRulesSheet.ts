import {t} from 'i18next';

import type {RulesSheet, ValueSource} from '../../services/generated/api';
import {joinDetails} from '../joinDetails';
import {formatTiebreakerCitation, formatValueCitation} from './formatCitation';
import {formatRuleValue} from './formatRuleValue';
import {formatProcedureOptions, formatSteps} from './formatTiebreakers';

export interface RulesSheetRow {
  label: string;
  lines: string[];
  sourceLabel: string;
  /** The note and the citation; empty if there is neither. */
  citation: string;
  url?: string;
}

/** Returns a division's rules as plain text for printing. */
export function formatRulesSheet({
  entries,
  tiebreakers,
}: RulesSheet): RulesSheetRow[] {
  const formatSource = (source: ValueSource): string =>
    t(`rules:publicSources.${source}`);
  const valueRows = entries
    .flatMap(entry => entry.values)
    .map(value => ({
      label: t(`rules:keys.${value.key}`),
      lines: [formatRuleValue(value)],
      sourceLabel: formatSource(value.source),
      citation: joinDetails(value.note, formatValueCitation(value)),
      url: value.citation?.url,
    }));
  const stepsRow = {
    label: t('rules:tiebreakers.title'),
    lines: formatSteps(tiebreakers).map(
      ({name, options, unstatedOptions}, index) =>
        `${index + 1}. ${joinDetails(name, options, unstatedOptions)}`,
    ),
    sourceLabel: formatSource(tiebreakers.sources.steps),
    citation: formatTiebreakerCitation(tiebreakers),
    url: tiebreakers.set?.citation.url,
  };
  const optionRows = formatProcedureOptions(tiebreakers).map(
    ({label, value, source}) => ({
      label,
      lines: [value],
      sourceLabel: formatSource(source),
      citation: '',
    }),
  );
  return [...valueRows, stepsRow, ...optionRows];
}
