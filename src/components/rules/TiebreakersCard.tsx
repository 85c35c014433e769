import {Fragment, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {TiebreakerRules} from '../../services/generated/api';
import {formatTiebreakerCitation} from '../../utils/rules/formatCitation';
import {
  formatProcedureOptions,
  formatSteps,
} from '../../utils/rules/formatTiebreakers';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import SectionHeader from '../ui/SectionHeader';
import StepNumber from '../ui/StepNumber';
import Text from '../ui/Text';
import CitationCaption from './CitationCaption';
import LabelledValue from './LabelledValue';
import SourceLabel from './SourceLabel';

interface Props extends PropsWithChildren {
  rules: TiebreakerRules;
  isPublic?: boolean;
}

export default function TiebreakersCard({
  rules,
  isPublic = false,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  return (
    <Card hasPadding={false} className="px-4 pb-1 pt-2.5">
      <SectionHeader
        title={t('tiebreakers.title')}
        trailing={
          <SourceLabel source={rules.sources.steps} isPublic={isPublic} />
        }
      />
      <View role="list" className="gap-2.5 py-3">
        {formatSteps(rules).map(({name, options, unstatedOptions}, index) => (
          <View
            key={index}
            role="listitem"
            className="flex-row items-start gap-3">
            <StepNumber value={index + 1} />
            <View className="flex-1 pt-1">
              <Text variant="bodyStrong">{name}</Text>
              {[options, unstatedOptions].filter(Boolean).map(caption => (
                <Text key={caption} variant="caption" color="foreground-subtle">
                  {caption}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </View>
      <View className="pb-3">
        <CitationCaption
          citation={formatTiebreakerCitation(rules)}
          url={rules.set?.citation.url}
          note={rules.sources.steps === 'yours' ? null : rules.set?.note}
        />
      </View>
      {formatProcedureOptions(rules).map(option => (
        <Fragment key={option.label}>
          <Divider />
          <LabelledValue {...option} isPublic={isPublic} />
        </Fragment>
      ))}
      {children}
    </Card>
  );
}
