import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmWriteSheet from '../../../components/sheets/ConfirmWriteSheet';
import type {EventView, GameView} from '../../../services/generated/api';
import type {WriteOutcome} from '../../../writes/WriteQueue';
import {showOutcomeToast} from '../../games/showOutcomeToast';
import {describeAudience} from '../describeAudience';

export type GameStatusWrite = 'postponeGame' | 'cancelGame';

interface Props {
  event: EventView;
  game: GameView;
  type: GameStatusWrite;
  onSaved: () => void;
  onClose: () => void;
}

/** Confirms the postponement or cancellation of `game`. It is open while mounted. */
export default function GameStatusSheet({
  event,
  game,
  type,
  onSaved,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('moves');

  function handleSaved(outcome: WriteOutcome): void {
    showOutcomeToast(outcome, t(`${type}.done`));
    onSaved();
  }

  return (
    <ConfirmWriteSheet
      eventId={event.id}
      type={type}
      input={{gameId: game.id, previous: {status: game.status}}}
      title={t(`${type}.title`)}
      message={`${t(`${type}.message`)} ${describeAudience(event, [game])}`}
      confirmLabel={t(`${type}.action`)}
      cancelLabel={t('keepGame')}
      onSaved={handleSaved}
      onClose={onClose}
    />
  );
}
