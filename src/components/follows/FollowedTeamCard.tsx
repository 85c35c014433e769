import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {FollowRow} from '../../database/rows';
import {useEventNames} from '../../hooks/events/useEventNames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetSchedule} from '../../hooks/events/useGetSchedule';
import {useCurrentTime} from '../../hooks/ui/useCurrentTime';
import type {RootNavigation} from '../../navigation/types';
import {findNextGame} from '../../utils/gameSelectors';
import NextGameCard from '../games/NextGameCard';
import ListCard from '../ui/ListCard';
import FollowedTeamRow from './FollowedTeamRow';

/** Shows the team's next game, or only the team when it has none. */
export default function FollowedTeamCard({
  follow,
}: {
  follow: FollowRow;
}): ReactElement {
  const {id: teamId, eventId} = follow;
  const navigation = useNavigation<RootNavigation>();
  const event = useGetEvent(eventId).data;
  const games = useGetSchedule(eventId).data?.games ?? [];
  const names = useEventNames(eventId);
  const nextGame = findNextGame(games, teamId, useCurrentTime());

  if (!event || !nextGame || event.state === 'complete') {
    return (
      <ListCard>
        <FollowedTeamRow follow={follow} />
      </ListCard>
    );
  }
  return (
    <NextGameCard
      game={nextGame}
      teamId={teamId}
      names={names}
      timeZone={event.venue.timeZone}
      onPress={() => navigation.navigate('Team', {code: event.code, teamId})}
    />
  );
}
