import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScoreInput} from '../../../services/generated/api';
import {formatOutcome, overlayScore} from '../../../utils/gameResult';
import {getTeamNames, type SlipGame} from '../slipGames';
import SlipButton from './SlipButton';
import SlipScoreRows from './SlipScoreRows';

interface Props {
  game: SlipGame;
  score: ScoreInput;
  onConfirm: () => void;
  onClose: () => void;
}

/** A bottom sheet that states the winner before a final score is sent. */
export default function FinalScoreDialog({
  game,
  score,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const {t} = useTranslation('slip');
  const dialogRef = useRef<HTMLDialogElement>(null);
  const outcome = formatOutcome(getTeamNames(game), score);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      aria-label={outcome}
      closedby="any"
      onClose={onClose}
      className="mx-auto mb-0 mt-auto w-full max-w-[600px] rounded-t-sheet bg-surface text-foreground backdrop:bg-scrim/60">
      <div className="flex flex-col gap-3 px-5 pb-[calc(20px+env(safe-area-inset-bottom))] pt-7">
        <h2 tabIndex={-1} className="text-balance font-bold text-title">
          {outcome}
        </h2>
        <div className="rounded-field bg-background p-4">
          <SlipScoreRows game={overlayScore(game, score, 'slip')} isLarge />
        </div>
        {children}
        <SlipButton label={t('finalDialog.send')} onClick={onConfirm} />
        <SlipButton
          label={t('finalDialog.cancel')}
          variant="tonal"
          onClick={() => dialogRef.current?.close()}
        />
      </div>
    </dialog>
  );
}
