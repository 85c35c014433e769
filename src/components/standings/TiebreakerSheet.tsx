import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatTiebreakerCitation} from '../../utils/rules/formatCitation';
import {formatSteps} from '../../utils/rules/formatTiebreakers';
import {
  describeComparison,
  describeTie,
  formatTraceTitle,
  type TraceContext,
} from '../../utils/standings/describeTrace';
import {listExplainedComparisons} from '../../utils/standings/listExplainedComparisons';
import CitationCaption from '../rules/CitationCaption';
import SourceLabel from '../rules/SourceLabel';
import Sheet from '../sheets/Sheet';
import Divider from '../ui/Divider';
import ComparisonStep from './ComparisonStep';

interface Props {
  context: TraceContext;
  onClose: () => void;
}

export default function TiebreakerSheet({
  context,
  onClose,
}: Props): ReactElement {
  const {row, ranking, rules, names} = context;
  const comparisons = listExplainedComparisons(ranking, row);
  const stepTexts = formatSteps(rules);
  return (
    <Sheet
      isOpen
      title={formatTraceTitle(context)}
      subtitle={describeTie(context)}
      onClose={onClose}>
      <View role="list" className="gap-4">
        {comparisons.map((comparison, index) => (
          <ComparisonStep
            key={index}
            number={index + 1}
            comparison={comparison}
            description={describeComparison(context, comparison)}
            unstatedOptions={stepTexts[comparison.stepIndex]?.unstatedOptions}
            isLast={index === comparisons.length - 1}
            tracedTeamId={row.teamId}
            names={names}
          />
        ))}
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <SourceLabel source={rules.sources.steps} isPublic />
        <View className="min-w-40 flex-1">
          <CitationCaption
            citation={formatTiebreakerCitation(rules)}
            url={rules.set?.citation.url}
          />
        </View>
      </View>
    </Sheet>
  );
}
