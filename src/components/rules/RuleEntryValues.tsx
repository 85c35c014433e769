import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RuleEntry} from '../../services/generated/api';
import {groupBy} from '../../utils/groupBy';
import {formatValueCitation} from '../../utils/rules/formatCitation';
import {
  formatRuleValue,
  formatRuleValueWithAges,
} from '../../utils/rules/formatRuleValue';
import CitationCaption from './CitationCaption';
import LabelledValue from './LabelledValue';

interface Props extends PropsWithChildren {
  entry: RuleEntry;
  showsAges?: boolean;
  isPublic?: boolean;
}

/** The values of one rule. Age ranges that share a label and citation are listed together. */
export default function RuleEntryValues({
  entry,
  showsAges = false,
  isPublic = false,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const label = t(`keys.${entry.key}`);
  const formatValue = showsAges ? formatRuleValueWithAges : formatRuleValue;

  if (entry.values.length === 0) {
    return (
      <LabelledValue
        label={label}
        value={t('values.notSet')}
        isPublic={isPublic}
      />
    );
  }
  const groups = groupBy(entry.values, ({source, citation, note}) =>
    JSON.stringify([source, citation, note]),
  );
  return (
    <>
      {[...groups].map(
        ([key, [first, ...others]]) =>
          first && (
            <LabelledValue
              key={key}
              label={label}
              value={[first, ...others].map(formatValue).join('\n')}
              source={first.source}
              isPublic={isPublic}>
              <CitationCaption
                citation={formatValueCitation(first)}
                url={first.citation?.url}
                note={first.note}
              />
              {children}
            </LabelledValue>
          ),
      )}
    </>
  );
}
