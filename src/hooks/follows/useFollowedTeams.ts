import type {GameView} from '../../services/generated/api';
import {findNextGame} from '../../utils/gameSelectors';
import {useGetEvent} from '../events/useGetEvent';
import {useGetSchedule} from '../events/useGetSchedule';
import {useCurrentTime} from '../ui/useCurrentTime';
import {useFollowedTeamIds} from './useFollowedTeamIds';

interface FollowedTeam {
  teamId: string;
  nextGame: GameView | undefined;
}

/** Returns the followed teams of one event in the schedule order of their next games. */
export function useFollowedTeams(eventId: string): FollowedTeam[] {
  const event = useGetEvent(eventId).data;
  const schedule = useGetSchedule(eventId).data;
  const teamIds = useFollowedTeamIds(eventId);
  const now = useCurrentTime();
  const games =
    event && schedule && event.state !== 'complete' ? schedule.games : [];

  function getGameIndex({nextGame}: FollowedTeam): number {
    return nextGame ? games.indexOf(nextGame) : games.length;
  }

  return [...teamIds]
    .map(teamId => ({teamId, nextGame: findNextGame(games, teamId, now)}))
    .sort((first, second) => getGameIndex(first) - getGameIndex(second));
}
