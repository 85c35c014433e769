import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {GameView, Side} from '../../services/generated/api';
import type {EventNames} from '../../utils/eventLookup';
import {getSideName} from '../../utils/gameFormat';
import {getLosingSide} from '../../utils/gameSelectors';
import FollowButton from '../follows/FollowButton';
import TeamRow from '../teams/TeamRow';
import ScaleOnChange from '../ui/ScaleOnChange';
import Text from '../ui/Text';

interface Props {
  game: GameView;
  side: Side;
  names: EventNames;
  subtitle?: string;
  hasFollowButton?: boolean;
  onTeamPress?: (teamId: string) => void;
}

export default function GameSideRow({
  game,
  side,
  names,
  subtitle,
  hasFollowButton = false,
  onTeamPress,
}: Props): ReactElement {
  const teamId = game[`${side}TeamId`];
  const runs = game[`${side}Runs`];
  const name = getSideName(game, side, names);
  const isMuted = game.status === 'cancelled' || getLosingSide(game) === side;
  return (
    <TeamRow
      name={name}
      subtitle={subtitle}
      isPlaceholder={teamId === null}
      isMuted={isMuted}
      onPress={teamId && onTeamPress ? () => onTeamPress(teamId) : undefined}
      accessory={
        hasFollowButton &&
        teamId !== null && (
          // Stops a press inside the button's sheet from bubbling to the game card.
          <Pressable accessible={false} tabIndex={-1}>
            <FollowButton
              eventId={game.eventId}
              teamId={teamId}
              teamName={name}
            />
          </Pressable>
        )
      }
      trailing={
        runs !== null && (
          // The key prevents the animation when a list recycles the row for another game.
          <ScaleOnChange key={game.id} value={runs} initialScale={1.5}>
            <Text
              variant="title"
              color={isMuted ? 'foreground-subtle' : 'foreground'}
              className="min-w-7 text-right">
              {runs}
            </Text>
          </ScaleOnChange>
        )
      }
    />
  );
}
