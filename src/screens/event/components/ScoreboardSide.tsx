import type {ReactElement} from 'react';
import {View} from 'react-native';
import FollowButton from '../../../components/follows/FollowButton';
import GameRuns from '../../../components/games/GameRuns';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import type {GameView, Side} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {getSideName} from '../../../utils/gameFormat';
import {isSideMuted} from '../../../utils/gameSelectors';

const NAME_CLASS = 'grow items-center gap-2 self-stretch rounded-field';

interface Props {
  game: GameView;
  side: Side;
  names: EventNames;
  subtitle: string;
  onTeamPress: (teamId: string) => void;
}

export default function ScoreboardSide({
  game,
  side,
  names,
  subtitle,
  onTeamPress,
}: Props): ReactElement {
  const teamId = game[`${side}TeamId`];
  const name = getSideName(game, side, names);
  const content = (
    <>
      <TeamMonogram teamName={teamId ? name : undefined} size="large" />
      <Text
        variant="headline"
        color={
          !teamId || isSideMuted(game, side)
            ? 'foreground-subtle'
            : 'foreground'
        }
        className="max-w-full text-center">
        {name}
      </Text>
    </>
  );

  return (
    <View className="flex-1 items-center">
      {teamId ? (
        <Touchable
          aria-label={name}
          onPress={() => onTeamPress(teamId)}
          className={NAME_CLASS}>
          {content}
        </Touchable>
      ) : (
        <View className={NAME_CLASS}>{content}</View>
      )}
      <GameRuns game={game} side={side} variant="display" className="pt-2" />
      <View className="min-h-11 max-w-full flex-row items-center">
        <Text
          variant="caption"
          color="foreground-subtle"
          className="shrink text-center">
          {subtitle}
        </Text>
        {teamId && (
          <View className="-mr-3">
            <FollowButton
              eventId={game.eventId}
              teamId={teamId}
              teamName={name}
            />
          </View>
        )}
      </View>
    </View>
  );
}
