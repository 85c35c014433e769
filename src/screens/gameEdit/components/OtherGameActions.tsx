import ArrowSwapVertical from 'iconsax-react-native/dist/esm/ArrowSwapVertical';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import TimerPause from 'iconsax-react-native/dist/esm/TimerPause';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmWriteSheet from '../../../components/sheets/ConfirmWriteSheet';
import OptionSheet from '../../../components/sheets/OptionSheet';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {EventView, GameView} from '../../../services/generated/api';
import {
  formatMatchup,
  formatStage,
  formatTimeSlot,
} from '../../../utils/gameFormat';
import {joinDetails} from '../../../utils/joinDetails';
import {describeAudience} from '../describeAudience';
import {showOutcomeToast} from '../showOutcomeToast';

interface Props {
  event: EventView;
  game: GameView;
  eventGames: GameView[];
  onSwap: (otherGame: GameView) => void;
  onSaved: () => void;
}

export default function OtherGameActions({
  event,
  game,
  eventGames,
  onSwap,
  onSaved,
}: Props): ReactElement {
  const {t} = useTranslation('moves');
  const names = useEventNames(event.id);
  const [openSheet, setOpenSheet] = useState<
    'swap' | 'postponeGame' | 'cancelGame'
  >();
  const closeSheet = (): void => setOpenSheet(undefined);
  const swapCandidates = eventGames.filter(
    other =>
      other.id !== game.id &&
      other.status === 'scheduled' &&
      other.isNeeded &&
      other.start,
  );

  function swapWithGame(gameId: string): void {
    const otherGame = swapCandidates.find(({id}) => id === gameId);
    if (otherGame) {
      onSwap(otherGame);
    }
  }

  return (
    <>
      {game.status !== 'cancelled' && (
        <ListCard>
          {game.start && swapCandidates.length > 0 && (
            <ListRow
              title={t('swap.choose')}
              subtitle={t('swap.chooseHint')}
              icon={ArrowSwapVertical}
              tone="rule"
              onPress={() => setOpenSheet('swap')}
            />
          )}
          {game.start && (
            <ListRow
              title={t('postponeGame.action')}
              subtitle={t('postponeGame.hint')}
              icon={TimerPause}
              tone="caution"
              onPress={() => setOpenSheet('postponeGame')}
            />
          )}
          <ListRow
            title={t('cancelGame.action')}
            subtitle={t('cancelGame.hint')}
            icon={CloseCircle}
            tone="danger"
            onPress={() => setOpenSheet('cancelGame')}
          />
        </ListCard>
      )}
      {openSheet === 'swap' && (
        <OptionSheet
          isOpen
          title={t('swap.choose')}
          options={swapCandidates.map(other => ({
            value: other.id,
            label: formatMatchup(other, names),
            description: joinDetails(
              formatTimeSlot(other, names, event.venue.timeZone),
              formatStage(other, names),
            ),
          }))}
          onSelect={swapWithGame}
          onClose={closeSheet}
        />
      )}
      {openSheet && openSheet !== 'swap' && (
        <ConfirmWriteSheet
          eventId={event.id}
          type={openSheet}
          input={{gameId: game.id, previous: {status: game.status}}}
          title={t(`${openSheet}.title`)}
          message={`${t(`${openSheet}.message`)} ${describeAudience(event, [game])}`}
          confirmLabel={t(`${openSheet}.action`)}
          cancelLabel={t('keepGame')}
          onSaved={outcome => {
            showOutcomeToast(outcome, t(`${openSheet}.done`));
            onSaved();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
