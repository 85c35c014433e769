import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {useEventNames} from '../../hooks/events/useEventNames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetSchedule} from '../../hooks/events/useGetSchedule';
import {useFollowedTeamIds} from '../../hooks/follows/useFollowedTeamIds';
import {useCurrentTime} from '../../hooks/ui/useCurrentTime';
import type {RootNavigation} from '../../navigation/types';
import {findNextGame} from '../../utils/gameSelectors';
import NextGameCard from '../games/NextGameCard';
import ListCard from '../ui/ListCard';
import FollowedTeamRow from './FollowedTeamRow';

interface Props {
  eventId: string;
  /** True shows the teams that have a next game, soonest first. False shows the others. */
  hasNextGame: boolean;
}

export default function FollowedEventTeams({
  eventId,
  hasNextGame,
}: Props): ReactElement[] {
  const navigation = useNavigation<RootNavigation>();
  const event = useGetEvent(eventId).data;
  const schedule = useGetSchedule(eventId).data;
  const names = useEventNames(eventId);
  const now = useCurrentTime();
  const games =
    event && schedule && event.state !== 'complete' ? schedule.games : [];
  const teams = [...useFollowedTeamIds(eventId)].map(teamId => ({
    teamId,
    nextGame: findNextGame(games, teamId, now),
  }));

  if (!hasNextGame) {
    return teams
      .filter(({nextGame}) => !nextGame)
      .map(({teamId}) => (
        <ListCard key={teamId}>
          <FollowedTeamRow follow={{id: teamId, eventId}} />
        </ListCard>
      ));
  }
  if (!event) {
    return [];
  }
  return games.flatMap(game =>
    teams
      .filter(({nextGame}) => nextGame === game)
      .map(({teamId}) => (
        <NextGameCard
          key={teamId}
          game={game}
          teamId={teamId}
          names={names}
          timeZone={event.venue.timeZone}
          onPress={() =>
            navigation.navigate('Team', {code: event.code, teamId})
          }
        />
      )),
  );
}
