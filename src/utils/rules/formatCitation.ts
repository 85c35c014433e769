import {t} from 'i18next';

import type {
  Citation,
  PresetValue,
  TiebreakerRules,
} from '../../services/generated/api';
import {joinDetails} from '../joinDetails';

export function formatEdition(edition: string | null | undefined): string {
  return edition ? t('rules:citation.edition', {edition}) : '';
}

/** Returns "USSSA Baseball · 2026 edition", or the name of the defaults without a preset. */
export function formatPresetName(
  preset: {body: string; edition?: string | null} | null,
): string {
  return preset
    ? joinDetails(preset.body, formatEdition(preset.edition))
    : t('rules:commonDefaults');
}

/** Returns where a value comes from, or an empty string for a director's own value. */
export function formatValueCitation({citation, source}: PresetValue): string {
  if (citation) {
    return formatCitation(citation);
  }
  return source === 'default' ? t('rules:citation.commonPractice') : '';
}

/** Returns where the steps come from, or an empty string for steps that are wholly a director's. */
export function formatTiebreakerCitation({
  set,
  sources,
}: TiebreakerRules): string {
  const isEdited = sources.steps === 'yours';
  if (!set) {
    return isEdited ? '' : t('rules:citation.commonPractice');
  }
  const {body, citation} = set;
  return joinDetails(
    isEdited ? t('rules:citation.differsFrom', {body}) : body,
    formatCitation(citation),
  );
}

function formatCitation({
  scope,
  edition,
  ruleNumber,
  isRestatement,
}: Citation): string {
  return joinDetails(
    scope !== 'body_wide' && t(`rules:citation.scopes.${scope}`),
    formatEdition(edition) || t('rules:citation.undated'),
    ruleNumber,
    isRestatement && t('rules:citation.restatement'),
  );
}
