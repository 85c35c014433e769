import {useMemo} from 'react';
import {useGetSchedule} from '../../../hooks/events/useGetSchedule';
import type {GameView} from '../../../services/generated/api';

export interface DivisionGames {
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

export function useDivisionGames(
  eventId: string,
  divisionId: string,
): DivisionGames {
  const eventGames = useGetSchedule(eventId).data?.games;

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
          game => isActive(game) && game.status !== 'scheduled',
        ),
    };
  }, [eventGames, divisionId]);
}
