import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import NextGameCard from '../../../components/games/NextGameCard';
import LastUpdatedLine from '../../../components/states/LastUpdatedLine';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useGetEvent} from '../../../hooks/events/useGetEvent';
import {useGetSchedule} from '../../../hooks/events/useGetSchedule';
import {useFollowedTeams} from '../../../hooks/follows/useFollowedTeams';

export default function TeamsWithNextGame({
  eventId,
}: {
  eventId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const event = useGetEvent(eventId).data;
  const names = useEventNames(eventId);
  const {isOutdated, updatedAt} = useGetSchedule(eventId);
  const teams = useFollowedTeams(eventId).flatMap(({teamId, nextGame}) =>
    nextGame ? {teamId, nextGame} : [],
  );

  if (!event || teams.length === 0) {
    return null;
  }
  return (
    <>
      {isOutdated && (
        <View className="-mb-3">
          <LastUpdatedLine updatedAt={updatedAt} />
        </View>
      )}
      {teams.map(({teamId, nextGame}) => (
        <NextGameCard
          key={teamId}
          game={nextGame}
          teamId={teamId}
          names={names}
          timeZone={event.venue.timeZone}
          onPress={() =>
            navigation.navigate('Team', {code: event.code, teamId})
          }
        />
      ))}
    </>
  );
}
