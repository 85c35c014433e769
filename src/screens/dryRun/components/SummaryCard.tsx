import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import HeroCard from '../../../components/ui/HeroCard';
import Text from '../../../components/ui/Text';
import type {PlanSummary} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {formatDate, formatTime, getLocalDate} from '../../../utils/dateFormat';
import {joinClasses} from '../../../utils/joinClasses';

interface Props {
  summary: PlanSummary;
  /** The games to which the plan gives a time slot. */
  addedGameCount: number;
  /** The games that had a time slot before the dry run. */
  keptGameCount: number;
  timeZone: string;
}

export default function SummaryCard({
  summary,
  addedGameCount,
  keptGameCount,
  timeZone,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const isLargeText = useIsLargeText();
  const {unscheduledGameCount, lastGameEnd} = summary;

  function getTitle(): string {
    if (unscheduledGameCount > 0) {
      return t('summary.unscheduled', {count: unscheduledGameCount});
    }
    if (addedGameCount === 0) {
      return t('summary.unchanged');
    }
    return t(keptGameCount > 0 ? 'summary.newFit' : 'summary.allFit', {
      count: addedGameCount,
    });
  }

  const figures = lastGameEnd && [
    {
      label: t('summary.averageDay'),
      value: t('hours', {hours: summary.averageDayHours}),
    },
    {
      label: t('summary.longestDay'),
      value: t('hours', {hours: summary.longestDayHours}),
    },
    {
      label: t('summary.lastOut', {
        day: formatDate(getLocalDate(lastGameEnd, timeZone), 'shortWeekday'),
      }),
      value: formatTime(lastGameEnd, timeZone),
    },
  ];

  return (
    <HeroCard className="gap-1">
      <Text role="heading" aria-level={2} variant="display" color="on-hero">
        {getTitle()}
      </Text>
      {keptGameCount > 0 && (
        <Text color="on-hero-subtle">
          {t('summary.kept', {count: keptGameCount})}
        </Text>
      )}
      {keptGameCount === 0 && unscheduledGameCount > 0 && (
        <Text color="on-hero-subtle">
          {t('summary.fitCount', {
            scheduledCount: addedGameCount,
            count: addedGameCount + unscheduledGameCount,
          })}
        </Text>
      )}
      {figures ? (
        <View
          className={joinClasses(
            'mt-1 gap-x-1.5 gap-y-2',
            isLargeText ? 'flex-col' : 'flex-row flex-wrap',
          )}>
          {figures.map(({label, value}) => (
            <View key={label} accessible className="grow">
              <Text variant="title" color="accent">
                {value}
              </Text>
              <Text variant="caption" color="on-hero-subtle">
                {label}
              </Text>
            </View>
          ))}
        </View>
      ) : null}
    </HeroCard>
  );
}
