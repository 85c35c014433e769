import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import TeamRow from '../../../components/teams/TeamRow';
import Card from '../../../components/ui/Card';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import type {EventNames} from '../../../utils/eventLookup';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {joinDetails} from '../../../utils/joinDetails';
import {formatCrossPoolTitle} from '../../../utils/standings/formatStandings';
import type {Tie} from '../ties';
import RulingSteps from './RulingSteps';

interface Props {
  eventId: string;
  tie: Tie;
  names: EventNames;
  isReadOnly: boolean;
}

export default function TieCard({
  eventId,
  tie,
  names,
  isReadOnly,
}: Props): ReactElement {
  const {t} = useTranslation('rulings');
  const {divisionId, poolId, poolRank, firstRank, teamIds, decidingStep} = tie;

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View className="max-w-full">
          <Text role="heading" aria-level={2} variant="title">
            {t('tieTitle', {rank: formatOrdinal(firstRank)})}
          </Text>
          <Text variant="caption" color="foreground-subtle">
            {joinDetails(
              names.getDivisionName(divisionId),
              poolId
                ? names.getPoolName(poolId)
                : formatCrossPoolTitle(poolRank),
            )}
          </Text>
        </View>
        {decidingStep ? (
          <Tag label={t('settledTag')} tone="accent" />
        ) : (
          <Tag label={t('pendingTag')} tone="caution" />
        )}
      </View>
      <View aria-live="polite">
        {teamIds.map((teamId, index) => (
          <TeamRow
            key={teamId}
            name={names.getTeamName(teamId)}
            trailing={
              decidingStep && (
                <Text variant="headline">
                  {formatOrdinal(firstRank + index)}
                </Text>
              )
            }
          />
        ))}
      </View>
      {!decidingStep && (
        <Text variant="caption" color="foreground-subtle" className="mb-1">
          {t('hint', {count: tie.steps.length})}
        </Text>
      )}
      <RulingSteps
        eventId={eventId}
        tie={tie}
        names={names}
        isReadOnly={isReadOnly}
      />
    </Card>
  );
}
