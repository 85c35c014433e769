import {t} from 'i18next';

import type {PresetValue, RuleValue} from '../../services/generated/api';

export function formatRuleValue({key, value}: RuleValue): string {
  switch (key) {
    case 'innings':
    case 'extra_innings':
      return String(value);
    case 'time_limit_minutes':
      return value === null
        ? t('rules:values.untimed')
        : t('rules:values.minutes', {minutes: value});
    case 'run_rule':
      return value.length === 0
        ? t('rules:values.noRunRule')
        : value
            .map(threshold => t('rules:values.runRule', threshold))
            .join(', ');
    case 'forfeit_runs':
      return t('rules:values.forfeit', {runs: value});
    case 'pool_home_team':
    case 'bracket_home_team':
      return t(`rules:homeTeams.${value}`);
    case 'pitching_distance_feet':
    case 'base_distance_feet':
      return t('rules:values.feet', {feet: value});
  }
}

/** Returns "9U–12U: 100 minutes", or only the value if it applies to every age. */
export function formatRuleValueWithAges(presetValue: PresetValue): string {
  const value = formatRuleValue(presetValue);
  const ages = formatAgeRange(presetValue);
  return ages ? t('rules:values.forAges', {ages, value}) : value;
}

function formatAgeRange({minAge, maxAge}: PresetValue): string | undefined {
  if (minAge && maxAge) {
    return minAge === maxAge
      ? t('rules:ages.exact', {minAge})
      : t('rules:ages.range', {minAge, maxAge});
  }
  if (minAge) {
    return t('rules:ages.from', {minAge});
  }
  return maxAge ? t('rules:ages.upTo', {maxAge}) : undefined;
}
