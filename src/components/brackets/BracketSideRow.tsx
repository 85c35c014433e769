import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {BracketGameView, Side} from '../../services/generated/api';
import {useIsLargeText} from '../../theme/useIsLargeText';
import type {EventNames} from '../../utils/eventLookup';
import {getSideName} from '../../utils/gameFormat';
import {getLosingSide} from '../../utils/gameSelectors';
import {joinClasses} from '../../utils/joinClasses';
import FollowButton from '../follows/FollowButton';
import TeamMonogram from '../teams/TeamMonogram';
import Text from '../ui/Text';

interface Props {
  game: BracketGameView;
  side: Side;
  names: EventNames;
  /** Undefined omits the Follow button. */
  followedTeamIds?: ReadonlySet<string>;
}

export default function BracketSideRow({
  game,
  side,
  names,
  followedTeamIds,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const teamId = game[`${side}TeamId`];
  const seed = game[`${side}Seed`];
  const name = getSideName(game, side, names);
  const isFollowed = teamId !== null && followedTeamIds?.has(teamId) === true;
  const color =
    teamId === null || getLosingSide(game) === side
      ? 'foreground-subtle'
      : 'foreground';
  return (
    <View
      testID={isFollowed ? 'followed-team' : undefined}
      className={joinClasses(
        'flex-row items-center gap-1.5 rounded-field px-2',
        followedTeamIds ? 'min-h-11' : 'min-h-8',
        isFollowed && 'bg-accent-tint',
      )}>
      {!isLargeText && (
        <View className="justify-center">
          <TeamMonogram
            teamName={teamId === null ? undefined : name}
            size="small"
          />
          {teamId === null && (
            <Text
              variant="caption"
              color={color}
              allowFontScaling={false}
              className="absolute w-full text-center web:text-[12px]">
              {seed}
            </Text>
          )}
        </View>
      )}
      <View className="flex-1 flex-row items-center">
        <Text
          variant={teamId === null ? 'body' : 'bodyStrong'}
          color={color}
          className="min-w-0 shrink py-1">
          {teamId !== null && seed !== null && (
            <Text variant="caption" color="foreground-subtle">
              {`#${seed} `}
            </Text>
          )}
          {name}
        </Text>
        {followedTeamIds && teamId !== null && (
          <View className="-ml-1.5 -mr-2.5">
            <FollowButton
              eventId={game.eventId}
              teamId={teamId}
              teamName={name}
            />
          </View>
        )}
      </View>
      <Text variant="headline" color={color}>
        {game[`${side}Runs`]}
      </Text>
    </View>
  );
}
