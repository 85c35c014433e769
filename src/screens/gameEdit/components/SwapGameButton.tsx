import ArrowSwapHorizontal from 'iconsax-react-native/dist/esm/ArrowSwapHorizontal';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import OptionSheet from '../../../components/sheets/OptionSheet';
import Button from '../../../components/ui/Button';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {EventView, GameView} from '../../../services/generated/api';
import {
  formatMatchup,
  formatStage,
  formatTimeAndField,
} from '../../../utils/gameFormat';
import {joinDetails} from '../../../utils/joinDetails';

interface Props {
  event: EventView;
  game: GameView;
  eventGames: GameView[];
  onSwap: (otherGame: GameView) => void;
}

/** Renders nothing when no other game has a time slot to trade. */
export default function SwapGameButton({
  event,
  game,
  eventGames,
  onSwap,
}: Props): ReactElement | null {
  const {t} = useTranslation('moves');
  const names = useEventNames(event.id);
  const [isOpen, setIsOpen] = useState(false);
  const candidates = eventGames.filter(
    other =>
      other.id !== game.id &&
      other.status === 'scheduled' &&
      other.isNeeded &&
      other.start,
  );

  function swapWithGame(gameId: string): void {
    const otherGame = candidates.find(({id}) => id === gameId);
    if (otherGame) {
      onSwap(otherGame);
    }
  }

  if (candidates.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        label={t('swap.button')}
        accessibilityLabel={t('swap.choose')}
        icon={ArrowSwapHorizontal}
        variant="tonal"
        size="small"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isOpen
          title={t('swap.choose')}
          subtitle={t('swap.chooseHint')}
          options={candidates.map(other => ({
            value: other.id,
            label: formatMatchup(other, names),
            description: joinDetails(
              formatTimeAndField(other, names, event.venue.timeZone),
              formatStage(other, names),
            ),
          }))}
          onSelect={swapWithGame}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
