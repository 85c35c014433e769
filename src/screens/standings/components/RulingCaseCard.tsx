import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import TeamRow from '../../../components/teams/TeamRow';
import Card from '../../../components/ui/Card';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import type {RulingCase} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {joinDetails} from '../../../utils/joinDetails';
import {formatCriterion} from '../../../utils/rules/formatTiebreakers';
import {formatCrossPoolTitle} from '../../../utils/standings/formatStandings';
import RulingActions from './RulingActions';

interface Props {
  eventId: string;
  rulingCase: RulingCase;
  names: EventNames;
  isReadOnly: boolean;
}

export default function RulingCaseCard({
  eventId,
  rulingCase,
  names,
  isReadOnly,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const {
    divisionId,
    poolId,
    poolRank,
    firstRank,
    criterion,
    teamIds,
    canSkip,
    method,
  } = rulingCase;
  const title = t('rulings.caseTitle', {
    criterion: formatCriterion(criterion),
    rank: formatOrdinal(firstRank),
  });
  const hasOrder = method === 'recorded' || method === 'random_draw';

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant="caption"
          color="foreground-subtle"
          className="max-w-full">
          {joinDetails(
            names.getDivisionName(divisionId),
            poolId ? names.getPoolName(poolId) : formatCrossPoolTitle(poolRank),
          )}
        </Text>
        {method ? (
          <Tag
            label={t(`rulings.methods.${method}`)}
            tone={hasOrder ? 'accent' : 'neutral'}
          />
        ) : (
          <Tag label={t('rulings.pendingTag')} tone="caution" />
        )}
      </View>
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {!method && (
          <Text variant="caption" color="foreground-subtle">
            {canSkip ? t('rulings.externalHint') : t('rulings.finalHint')}
          </Text>
        )}
      </View>
      <View aria-live="polite">
        {teamIds.map((teamId, index) => (
          <TeamRow
            key={teamId}
            name={names.getTeamName(teamId)}
            trailing={
              hasOrder && (
                <Text variant="headline">
                  {formatOrdinal(firstRank + index)}
                </Text>
              )
            }
          />
        ))}
      </View>
      {!isReadOnly && method !== 'random_draw' && (
        <RulingActions
          eventId={eventId}
          rulingCase={rulingCase}
          title={title}
          names={names}
        />
      )}
    </Card>
  );
}
