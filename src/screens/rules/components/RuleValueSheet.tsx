import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import OptionSheet from '../../../components/sheets/OptionSheet';
import type {RuleKey, RuleValue} from '../../../services/generated/api';
import type {RuleSheetProps} from '../RuleSheetProps';
import ExtraInningsSheet from './ExtraInningsSheet';
import NumberRuleSheet from './NumberRuleSheet';
import RunRuleSheet from './RunRuleSheet';

const HOME_TEAM_METHODS = {
  pool_home_team: ['coin_flip', 'as_scheduled'],
  bracket_home_team: [
    'higher_seed',
    'higher_seed_chooses',
    'coin_flip',
    'as_scheduled',
  ],
} as const;

interface Props extends RuleSheetProps {
  ruleKey: RuleKey;
  initialValue: RuleValue | undefined;
}

/** Selects the editor for the type of value that `ruleKey` has. */
export default function RuleValueSheet({
  ruleKey: key,
  initialValue,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const value = initialValue?.value;
  switch (key) {
    case 'run_rule':
      return (
        <RunRuleSheet
          thresholds={Array.isArray(value) ? value : []}
          {...sheetProps}
        />
      );
    case 'extra_innings':
      return (
        <ExtraInningsSheet
          text={typeof value === 'string' ? value : ''}
          {...sheetProps}
        />
      );
    case 'pool_home_team':
    case 'bracket_home_team':
      return (
        <OptionSheet
          isOpen
          title={sheetProps.title}
          subtitle={sheetProps.subtitle}
          options={HOME_TEAM_METHODS[key].map(method => ({
            value: method,
            label: t(`homeTeams.${method}`),
          }))}
          value={HOME_TEAM_METHODS[key].find(method => method === value)}
          onSelect={method =>
            method !== value && sheetProps.onSave({key, value: method})
          }
          onClose={sheetProps.onClose}
        />
      );
    default:
      return (
        <NumberRuleSheet
          ruleKey={key}
          value={typeof value === 'number' ? value : null}
          {...sheetProps}
        />
      );
  }
}
