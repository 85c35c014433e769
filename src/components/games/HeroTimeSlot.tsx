import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {GameView} from '../../services/generated/api';
import {formatTime} from '../../utils/dateFormat';
import type {EventNames} from '../../utils/eventLookup';
import Text from '../ui/Text';

interface Props {
  game: GameView;
  names: EventNames;
  timeZone: string;
}

/** A game's time and field as the headline of a HeroCard. */
export default function HeroTimeSlot({
  game,
  names,
  timeZone,
}: Props): ReactElement {
  const {t} = useTranslation();
  if (!game.start) {
    return (
      <Text variant="title" color="on-hero">
        {t('game.timeToBeAnnounced')}
      </Text>
    );
  }
  const isCancelled = game.status === 'cancelled' || !game.isNeeded;
  const textClass = isCancelled ? 'line-through opacity-70' : undefined;
  return (
    <View className="flex-row flex-wrap gap-x-5 overflow-hidden">
      <Text variant="display" color="on-hero" className={textClass}>
        {formatTime(game.start, timeZone)}
      </Text>
      <View className="max-w-full justify-center">
        {/* The dot lies in the gap, so it is clipped when the field wraps. */}
        <View className="absolute -left-3 h-[5px] w-[5px] rounded-full bg-on-hero" />
        <Text variant="display" color="accent" className={textClass}>
          {names.getFieldName(game.fieldId)}
        </Text>
      </View>
    </View>
  );
}
