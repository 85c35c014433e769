import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
  return (
    <Text variant="display" color="on-hero">
      {formatTime(game.start, timeZone)}&nbsp;·{' '}
      <Text variant="display" color="accent">
        {names.getFieldName(game.fieldId)}
      </Text>
    </Text>
  );
}
