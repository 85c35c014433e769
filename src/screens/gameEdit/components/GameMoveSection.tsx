import ArrowRight from 'iconsax-react-native/dist/esm/ArrowRight';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import GameCard from '../../../components/games/GameCard';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Tag from '../../../components/ui/Tag';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {
  EventView,
  GameView,
  TimeSlot,
} from '../../../services/generated/api';
import {formatTimeAndField} from '../../../utils/gameFormat';
import type {TimeSlotDraft} from '../timeSlotDraft';
import TimeSlotFields from './TimeSlotFields';

interface Props {
  event: EventView;
  game: GameView;
  draft: TimeSlotDraft;
  /** The time slot that a save would move the game to. */
  move: TimeSlot | undefined;
  isMovable: boolean;
  isInitiallyExpanded: boolean;
  /** The footer of the game's card while the fields are expanded. */
  shortcuts: ReactNode;
  onChange: (draft: TimeSlotDraft) => void;
}

/** One game with the fields for its new time slot. */
export default function GameMoveSection({
  event,
  game,
  draft,
  move,
  isMovable,
  isInitiallyExpanded,
  shortcuts,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('moves');
  const {timeZone} = event.venue;
  const names = useEventNames(event.id);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  const collapsedFooter = isMovable && (
    <>
      {move && (
        <Tag
          tone="accent"
          icon={ArrowRight}
          label={t('movesTo', {
            timeSlot: formatTimeAndField(move, names, timeZone),
          })}
          className="self-start"
        />
      )}
      <Button
        label={t('changeTimeSlot')}
        variant="tonal"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    </>
  );

  return (
    <>
      <GameCard
        game={game}
        names={names}
        timeZone={timeZone}
        showsDay
        footer={isExpanded ? shortcuts : collapsedFooter}
      />
      {isMovable && isExpanded && (
        <TimeSlotFields
          event={event}
          subject={{gameId: game.id}}
          currentTimeSlot={game}
          value={draft}
          onChange={onChange}
        />
      )}
      {!isMovable && (
        <Banner
          tone="neutral"
          message={t(
            event.state === 'complete' ? 'locked.closed' : 'locked.final',
          )}
        />
      )}
    </>
  );
}
