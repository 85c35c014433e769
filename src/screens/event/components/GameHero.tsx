import type {ReactElement} from 'react';
import {View} from 'react-native';
import GameStatusTag from '../../../components/games/GameStatusTag';
import HeroTimeSlot from '../../../components/games/HeroTimeSlot';
import HeroCard from '../../../components/ui/HeroCard';
import Text from '../../../components/ui/Text';
import type {GameView} from '../../../services/generated/api';
import {formatDate, getLocalDate} from '../../../utils/dateFormat';
import type {EventNames} from '../../../utils/eventLookup';
import {describeGame, formatPreviousTimeSlot} from '../../../utils/gameFormat';

interface Props {
  game: GameView;
  names: EventNames;
  timeZone: string;
}

export default function GameHero({game, names, timeZone}: Props): ReactElement {
  const previousTimeSlot = formatPreviousTimeSlot(game, names, timeZone);
  return (
    <HeroCard
      accessible
      role="group"
      aria-label={describeGame(game, names, timeZone)}
      className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {game.start && (
          <Text variant="caption" color="on-hero-subtle">
            {formatDate(getLocalDate(game.start, timeZone))}
          </Text>
        )}
        <GameStatusTag game={game} />
      </View>
      <HeroTimeSlot game={game} names={names} timeZone={timeZone} />
      {previousTimeSlot && (
        <Text color="on-hero-subtle">{previousTimeSlot}</Text>
      )}
    </HeroCard>
  );
}
