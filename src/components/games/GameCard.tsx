import {memo, type ReactElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {GameView} from '../../services/generated/api';
import type {EventNames} from '../../utils/eventLookup';
import {
  describeGame,
  formatPreviousTimeSlot,
  formatStage,
  formatTimeAndField,
} from '../../utils/gameFormat';
import {joinDetails} from '../../utils/joinDetails';
import Card from '../ui/Card';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import GameSideRow from './GameSideRow';
import GameStatusTag from './GameStatusTag';

const HEADER_CLASS =
  'min-h-11 flex-row flex-wrap items-start justify-between gap-x-2 pb-1 pt-3.5';

interface Props {
  game: GameView;
  names: EventNames;
  timeZone: string;
  onPress?: (game: GameView) => void;
  onTeamPress?: (teamId: string) => void;
  hasFollowButtons?: boolean;
  showsDay?: boolean;
  isSelected?: boolean;
  /** Replaces the status tag. */
  tag?: ReactNode;
  footer?: ReactNode;
}

function GameCard({
  game,
  names,
  timeZone,
  onPress,
  onTeamPress,
  hasFollowButtons,
  showsDay = false,
  isSelected,
  tag,
  footer,
}: Props): ReactElement {
  const description = describeGame(game, names, timeZone);
  const previousTimeSlot = formatPreviousTimeSlot(game, names, timeZone);
  const sideProps = {
    game,
    names,
    onTeamPress,
    hasFollowButton: hasFollowButtons,
  };

  const header = (
    <>
      <Text variant="headline" className="min-w-[8rem] flex-1">
        {formatTimeAndField(game, names, timeZone, showsDay)}
      </Text>
      {tag ?? <GameStatusTag game={game} />}
      <Text variant="caption" color="foreground-subtle" className="w-full">
        {joinDetails(formatStage(game, names), previousTimeSlot)}
      </Text>
    </>
  );

  const sideRows = (
    <>
      <GameSideRow side="away" {...sideProps} />
      <GameSideRow side="home" {...sideProps} />
    </>
  );

  return (
    <Card
      testID="game-card"
      variant={isSelected ? 'selected' : 'surface'}
      hasPadding={false}
      className="px-4 pb-2">
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-checked={isSelected}
          aria-label={description}
          onPress={() => onPress(game)}
          className={HEADER_CLASS}>
          {header}
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={description}
          className={HEADER_CLASS}>
          {header}
        </View>
      )}
      {onPress ? (
        // The header is the accessible button. This one only extends its touch area.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onPress(game)}>
          {sideRows}
        </Pressable>
      ) : (
        sideRows
      )}
      {footer ? <View className="gap-2 py-2">{footer}</View> : null}
    </Card>
  );
}

export default memo(GameCard);
