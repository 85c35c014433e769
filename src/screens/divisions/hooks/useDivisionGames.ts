import {useMemo} from 'react';
import {useGetEvent} from '../../../hooks/events/useGetEvent';
import {useGetSchedule} from '../../../hooks/events/useGetSchedule';
import type {GameView, Team} from '../../../services/generated/api';
import {hasStarted} from '../../../utils/gameSelectors';

export interface DivisionGames {
  /** Includes cancelled games. */
  allGames: GameView[];
  /** True if the division has a game that is not cancelled. */
  hasActiveGames: boolean;
  getTeamGames: (teamId: string) => GameView[];
  hasActiveTeamGames: (teamId: string) => boolean;
  hasPlayed: (teamId: string) => boolean;
}

function isActive(game: GameView): boolean {
  return game.status !== 'cancelled';
}

function isWithdrawalForfeit(game: GameView, teams: Team[]): boolean {
  const forfeitingTeamId =
    game.forfeitedBy && game[`${game.forfeitedBy}TeamId`];
  return teams.some(team => team.id === forfeitingTeamId && team.isWithdrawn);
}

export function useDivisionGames(
  eventId: string,
  divisionId: string,
): DivisionGames {
  const eventGames = useGetSchedule(eventId).data?.games;
  const teams = useGetEvent(eventId).data?.teams;

  return useMemo(() => {
    const games = (eventGames ?? []).filter(
      game => game.divisionId === divisionId,
    );
    const gamesByTeamId = new Map<string | null, GameView[]>();
    const getTeamGames = (teamId: string | null): GameView[] =>
      gamesByTeamId.get(teamId) ?? [];
    for (const game of games) {
      for (const teamId of [game.homeTeamId, game.awayTeamId].filter(Boolean)) {
        gamesByTeamId.set(teamId, [...getTeamGames(teamId), game]);
      }
    }
    return {
      allGames: games,
      hasActiveGames: games.some(isActive),
      getTeamGames,
      hasActiveTeamGames: teamId => getTeamGames(teamId).some(isActive),
      hasPlayed: teamId =>
        getTeamGames(teamId).some(
          game => hasStarted(game) && !isWithdrawalForfeit(game, teams ?? []),
        ),
    };
  }, [eventGames, teams, divisionId]);
}
