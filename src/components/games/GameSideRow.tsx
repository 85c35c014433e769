import type {ReactElement} from 'react';
import type {GameView, Side} from '../../services/generated/api';
import type {EventNames} from '../../utils/eventLookup';
import {getSideName} from '../../utils/gameFormat';
import {isSideMuted} from '../../utils/gameSelectors';
import FollowButton from '../follows/FollowButton';
import TeamRow from '../teams/TeamRow';
import GameRuns from './GameRuns';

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
  const name = getSideName(game, side, names);
  return (
    <TeamRow
      name={name}
      subtitle={subtitle}
      isPlaceholder={teamId === null}
      isMuted={isSideMuted(game, side)}
      onPress={teamId && onTeamPress ? () => onTeamPress(teamId) : undefined}
      accessory={
        hasFollowButton &&
        teamId !== null && (
          <FollowButton
            eventId={game.eventId}
            teamId={teamId}
            teamName={name}
          />
        )
      }
      trailing={
        <GameRuns
          game={game}
          side={side}
          variant="title"
          className="min-w-7 text-right"
        />
      }
    />
  );
}
