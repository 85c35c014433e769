import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {BracketGameView} from '../../services/generated/api';
import {hasLockedSlot} from '../../utils/brackets/bracketSelectors';
import {listDrawnSides} from '../../utils/brackets/bracketTree';
import type {EventNames} from '../../utils/eventLookup';
import {
  describeGame,
  formatMatchup,
  formatTimeAndField,
} from '../../utils/gameFormat';
import {
  type DisplayStatus,
  getDisplayStatus,
  isUnfinished,
} from '../../utils/gameSelectors';
import {joinClasses} from '../../utils/joinClasses';
import Card from '../ui/Card';
import Text, {type TextColor} from '../ui/Text';
import Touchable from '../ui/Touchable';
import BracketSideRow from './BracketSideRow';

const HEADER_CLASS = 'px-2 pb-1 pt-3';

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
  /** Undefined omits the Follow buttons. */
  followedTeamIds?: ReadonlySet<string>;
  onGamePress?: (gameId: string) => void;
}

interface Props extends BracketCardOptions {
  game: BracketGameView;
}

function BracketGameCard({
  game,
  names,
  timeZone,
  followedTeamIds,
  onGamePress,
}: Props): ReactElement {
  const {t} = useTranslation(['common', 'brackets']);
  const status = getDisplayStatus(game);
  const description = timeZone
    ? describeGame(game, names, timeZone)
    : `${game.label}, ${formatMatchup(game, names)}`;
  const rowProps = {game, names, followedTeamIds};

  const header = (
    <>
      {timeZone !== undefined && game.isNeeded && (
        <Text
          variant="bodyStrong"
          color={isUnfinished(game) ? 'foreground' : 'foreground-subtle'}>
          {formatTimeAndField(game, names, timeZone)}
        </Text>
      )}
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
      {hasLockedSlot(game) && (
        <Text variant="caption" color="rule-text">
          {t('brackets:directorDecision')}
        </Text>
      )}
    </>
  );

  const sideRows = (
    <>
      {listDrawnSides(game).map(side => (
        <BracketSideRow key={side} side={side} {...rowProps} />
      ))}
    </>
  );

  return (
    <Card hasPadding={false} className="px-1.5 pb-1.5">
      {onGamePress ? (
        <>
          <Touchable
            aria-label={description}
            onPress={() => onGamePress(game.id)}
            className={joinClasses('min-h-11', HEADER_CLASS)}>
            {header}
          </Touchable>
          {/* The header is the accessible button. This one only extends its touch area. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onGamePress(game.id)}>
            {sideRows}
          </Pressable>
        </>
      ) : (
        <View accessible role="group" aria-label={description}>
          <View className={HEADER_CLASS}>{header}</View>
          {sideRows}
        </View>
      )}
    </Card>
  );
}

export default memo(BracketGameCard);
