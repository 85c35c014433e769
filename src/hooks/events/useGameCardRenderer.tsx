import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import GameCard from '../../components/games/GameCard';
import type {RootNavigation} from '../../navigation/types';
import {useOpenTeam} from '../../navigation/useOpenTeam';
import type {EventView, GameView} from '../../services/generated/api';
import {useEventNames} from './useEventNames';

/** Returns a renderer of spectator game cards whose identity survives score updates. */
export function useGameCardRenderer(
  {id, code, venue: {timeZone}}: EventView,
  showsDay = false,
): (game: GameView) => ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const names = useEventNames(id);
  const openGame = useCallback(
    (game: GameView) => navigation.navigate('Game', {code, gameId: game.id}),
    [navigation, code],
  );
  const openTeam = useOpenTeam(code);

  return useCallback(
    game => (
      <GameCard
        game={game}
        names={names}
        timeZone={timeZone}
        showsDay={showsDay}
        hasFollowButtons
        onPress={openGame}
        onTeamPress={openTeam}
      />
    ),
    [names, timeZone, showsDay, openGame, openTeam],
  );
}
