import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BracketGameView, Side} from '../../services/generated/api';
import {hasLockedSlot} from '../../utils/brackets/bracketSelectors';
import type {EventNames} from '../../utils/eventLookup';
import {
  describeGame,
  formatMatchup,
  formatTimeSlot,
  getSideName,
} from '../../utils/gameFormat';
import {
  getDisplayStatus,
  getLosingSide,
  isUnfinished,
  type DisplayStatus,
} from '../../utils/gameSelectors';
import {joinClasses} from '../../utils/joinClasses';
import StarIcon from '../follows/StarIcon';
import TeamMonogram from '../teams/TeamMonogram';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text, {type TextColor} from '../ui/Text';

const STATUS_COLORS: Partial<Record<DisplayStatus, TextColor>> = {
  live: 'danger-text',
  cancelled: 'danger-text',
  unconfirmed: 'caution-text',
  moved: 'caution-text',
  postponed: 'caution-text',
};

/** The props that all cards of a bracket share. */
export interface BracketCardOptions {
  names: EventNames;
  /** Undefined in a preview, whose games have no time or field. */
  timeZone?: string;
  followedTeamIds?: ReadonlySet<string>;
  onGamePress?: (gameId: string) => void;
}

type Props = BracketCardOptions & {game: BracketGameView};

function BracketSideRow({
  game,
  side,
  names,
  followedTeamIds,
}: Props & {side: Side}): ReactElement {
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
        'min-h-8 flex-row items-center gap-2 rounded-[12px] px-2 py-0.5',
        isFollowed && 'bg-accent-tint',
      )}>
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
            className="absolute w-full text-center">
            {seed}
          </Text>
        )}
      </View>
      <View className="flex-1 flex-row items-center gap-1.5">
        <Text
          variant={teamId === null ? 'body' : 'bodyStrong'}
          color={color}
          className="shrink">
          {teamId !== null && seed !== null && (
            <Text variant="caption" color="foreground-subtle">
              {`#${seed} `}
            </Text>
          )}
          {name}
        </Text>
        {isFollowed && (
          <Icon icon={StarIcon} size={14} color="accent-text" isFilled />
        )}
      </View>
      <Text variant="headline" color={color}>
        {game[`${side}Runs`]}
      </Text>
    </View>
  );
}

function BracketGameCard(props: Props): ReactElement {
  const {game, names, timeZone, onGamePress} = props;
  const {t} = useTranslation(['common', 'brackets']);
  const status = getDisplayStatus(game);
  return (
    <Card
      accessible
      role={onGamePress ? 'button' : 'group'}
      aria-label={
        timeZone
          ? describeGame(game, names, timeZone)
          : `${game.label}, ${formatMatchup(game, names)}`
      }
      hasPadding={false}
      onPress={onGamePress && (() => onGamePress(game.id))}
      className="px-1.5 pb-2 pt-2.5">
      <View className="px-2 pb-1">
        <Text variant="caption" color="foreground-subtle">
          {game.label}
          {status && ' · '}
          {status && (
            <Text
              variant="captionStrong"
              color={STATUS_COLORS[status] ?? 'foreground-subtle'}>
              {t(`game.statuses.${status}`)}
            </Text>
          )}
        </Text>
        {timeZone !== undefined && game.isNeeded && (
          <Text
            variant="captionStrong"
            color={isUnfinished(game) ? 'foreground' : 'foreground-subtle'}>
            {formatTimeSlot(game, names, timeZone)}
          </Text>
        )}
      </View>
      <BracketSideRow side="home" {...props} />
      <BracketSideRow side="away" {...props} />
      {hasLockedSlot(game) && (
        <Text variant="caption" color="rule-text" className="px-2 pb-0.5">
          {t('brackets:directorDecision')}
        </Text>
      )}
    </Card>
  );
}

export default memo(BracketGameCard);
