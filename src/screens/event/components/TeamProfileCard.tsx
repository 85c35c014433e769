import type {ReactElement} from 'react';
import {View} from 'react-native';
import FollowButton from '../../../components/follows/FollowButton';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import type {EventView, Team} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import type {EventNames} from '../../../utils/eventLookup';
import {joinDetails} from '../../../utils/joinDetails';
import CalendarButton from './CalendarButton';
import TeamPoolSummary from './TeamPoolSummary';

interface Props {
  event: EventView;
  team: Team;
  names: EventNames;
}

export default function TeamProfileCard({
  event,
  team,
  names,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const origin = joinDetails(team.club, team.city);
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3.5">
        {!isLargeText && <TeamMonogram teamName={team.name} size="large" />}
        <View className="flex-1">
          <Text variant="title">
            {joinDetails(
              names.getDivisionName(team.divisionId),
              names.getPoolName(team.poolId),
            )}
          </Text>
          {origin !== '' && <Text color="foreground-subtle">{origin}</Text>}
        </View>
      </View>
      <TeamPoolSummary eventId={event.id} team={team} />
      {event.state !== 'complete' && !team.isWithdrawn && (
        <View className="flex-row flex-wrap gap-2">
          <FollowButton
            eventId={event.id}
            teamId={team.id}
            teamName={team.name}
            variant="button"
          />
          <CalendarButton team={team} />
        </View>
      )}
    </Card>
  );
}
