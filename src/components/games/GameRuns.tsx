import type {ReactElement} from 'react';
import type {GameView, Side} from '../../services/generated/api';
import {isSideMuted} from '../../utils/gameSelectors';
import ScaleOnChange from '../ui/ScaleOnChange';
import Text from '../ui/Text';

interface Props {
  game: GameView;
  side: Side;
  variant: 'title' | 'display';
  className?: string;
}

/** The runs of one side, or nothing before the game has a score. */
export default function GameRuns({
  game,
  side,
  ...textProps
}: Props): ReactElement | null {
  const runs = game[`${side}Runs`];
  if (runs === null) {
    return null;
  }
  return (
    // The key prevents the animation when a list recycles the row for another game.
    <ScaleOnChange key={game.id} value={runs} initialScale={1.5}>
      <Text
        color={isSideMuted(game, side) ? 'foreground-subtle' : 'foreground'}
        {...textProps}>
        {runs}
      </Text>
    </ScaleOnChange>
  );
}
