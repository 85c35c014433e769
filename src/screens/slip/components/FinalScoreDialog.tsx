import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {RunTotals} from '../../../services/generated/api';
import {
  formatOutcome,
  formatScoreLine,
  type TeamNames,
} from '../../../utils/gameResult';
import SlipButton from './SlipButton';

interface Props {
  teamNames: TeamNames;
  score: RunTotals;
  onConfirm: () => void;
  onClose: () => void;
}

/** A bottom sheet that states the winner before a final score is sent. */
export default function FinalScoreDialog({
  teamNames,
  score,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const {t} = useTranslation('slip');
  const dialogRef = useRef<HTMLDialogElement>(null);
  const outcome = formatOutcome(teamNames, score);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      aria-label={outcome}
      onClose={onClose}
      className="mx-auto mb-0 mt-auto w-full max-w-[600px] rounded-t-sheet bg-surface text-foreground backdrop:bg-scrim/60">
      <div className="flex flex-col gap-3 px-5 pb-[calc(20px+env(safe-area-inset-bottom))] pt-7">
        <h2 tabIndex={-1} className="font-bold text-display tracking-[-0.5px]">
          {outcome}
        </h2>
        <p className="mb-2 text-headline text-foreground-subtle">
          {formatScoreLine(teamNames, score)}
        </p>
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
