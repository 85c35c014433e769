import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Comparison} from '../../services/generated/api';
import {useIsLargeText} from '../../theme/useIsLargeText';
import type {EventNames} from '../../utils/eventLookup';
import {joinClasses} from '../../utils/joinClasses';
import {
  formatComparedValue,
  formatRatioTerms,
} from '../../utils/standings/formatComparedValue';
import Card from '../ui/Card';
import Text from '../ui/Text';

const MAX_VISIBLE_TEAM_COUNT = 8;

interface Props {
  comparison: Comparison;
  caption: string;
  tracedTeamId: string;
  names: EventNames;
}

/** A bar for each team's value. A large group shows only the traced team and its neighbors. */
export default function ComparedValues({
  comparison,
  caption,
  tracedTeamId,
  names,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const isLargeText = useIsLargeText();
  const {step, teams, outcome, firstRank} = comparison;
  const tracedIndex = teams.findIndex(team => team.teamId === tracedTeamId);
  const centeredStartIndex = tracedIndex - MAX_VISIBLE_TEAM_COUNT / 2;
  const startIndex = Math.max(
    0,
    Math.min(centeredStartIndex, teams.length - MAX_VISIBLE_TEAM_COUNT),
  );
  const visibleTeams = teams.slice(
    startIndex,
    startIndex + MAX_VISIBLE_TEAM_COUNT,
  );
  const hiddenCount = teams.length - visibleTeams.length;
  const values = visibleTeams.map(team => team.value ?? team.record.wins);
  const baseline = Math.min(0, ...values);
  const range = Math.max(...values) - baseline || 1;

  return (
    <Card variant="inset" hasPadding={false} className="gap-2 px-4 py-3">
      {caption ? (
        <Text variant="caption" color="foreground-subtle">
          {caption}
        </Text>
      ) : null}
      {visibleTeams.map((team, index) => {
        const isBest = outcome === 'separated' && team.rank === firstRank;
        const ratioTerms = formatRatioTerms(step, team);
        const fraction = ((values[index] ?? 0) - baseline) / range;
        return (
          <View key={team.teamId} accessible>
            <View className="flex-row items-center gap-2">
              <Text
                variant={
                  team.teamId === tracedTeamId ? 'captionStrong' : 'caption'
                }
                className="flex-[3]">
                {names.getTeamName(team.teamId)}
              </Text>
              {!isLargeText && (
                <View className="flex-[2]">
                  <View
                    style={{width: `${fraction * 100}%`}}
                    className={joinClasses(
                      'h-2.5 min-w-2.5 rounded-full',
                      isBest ? 'bg-accent' : 'bg-outline-strong opacity-50',
                    )}
                  />
                </View>
              )}
              <Text variant="captionStrong" className="min-w-11 text-right">
                {formatComparedValue(step, team)}
              </Text>
            </View>
            {ratioTerms ? (
              <Text variant="caption" color="foreground-subtle">
                {ratioTerms}
              </Text>
            ) : null}
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <Text variant="caption" color="foreground-subtle">
          {t('trace.hiddenTeams', {count: hiddenCount})}
        </Text>
      )}
    </Card>
  );
}
