import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Comparison} from '../../services/generated/api';
import type {EventNames} from '../../utils/eventLookup';
import {
  formatCriterion,
  formatStepOptions,
} from '../../utils/rules/formatTiebreakers';
import {formatComparedValue} from '../../utils/standings/formatComparedValue';
import StepNumber from '../ui/StepNumber';
import Text from '../ui/Text';
import ComparedGameCard from './ComparedGameCard';
import ComparedValues from './ComparedValues';

interface Props {
  number: number;
  comparison: Comparison;
  description: string;
  unstatedOptions: string | undefined;
  isLast: boolean;
  tracedTeamId: string;
  names: EventNames;
}

export default function ComparisonStep({
  number,
  comparison,
  description,
  unstatedOptions,
  isLast,
  tracedTeamId,
  names,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const {step, outcome, teams, games, assumedInnings} = comparison;
  const criterion = formatCriterion(step.criterion);
  const isDeciding = isLast && outcome === 'separated';
  const showsGames = teams.length === 2 && games.length > 0;
  const hasValues = games.length > 0 || teams.some(({value}) => value !== null);
  const hasDistinctValues =
    outcome === 'separated' ||
    new Set(teams.map(team => formatComparedValue(step, team))).size > 1;
  const showsValues =
    hasValues &&
    hasDistinctValues &&
    !showsGames &&
    outcome !== 'too_many_teams';

  return (
    <View role="listitem" className="flex-row items-start gap-3">
      <StepNumber value={number} isActive={isDeciding} />
      <View className="flex-1 gap-1.5 pt-0.5">
        <View>
          <Text variant="headline">
            {isDeciding ? t('trace.decided', {criterion}) : criterion}
          </Text>
          <Text variant="caption" color="foreground-subtle">
            {description}
          </Text>
        </View>
        {showsGames &&
          games.map(game => (
            <ComparedGameCard key={game.gameId} game={game} names={names} />
          ))}
        {showsValues && (
          <ComparedValues
            comparison={comparison}
            caption={
              step.criterion === 'head_to_head'
                ? t('trace.groupRecord')
                : formatStepOptions(step)
            }
            tracedTeamId={tracedTeamId}
            names={names}
          />
        )}
        {assumedInnings && (
          <Text variant="caption" color="caution-text">
            {t('trace.assumedInnings', {
              count: assumedInnings.gameCount,
              innings: assumedInnings.inningsPerGame,
            })}
          </Text>
        )}
        {isLast && unstatedOptions ? (
          <Text variant="caption" color="foreground-subtle">
            {unstatedOptions}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
