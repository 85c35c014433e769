import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasFinalScore} from '../../../utils/gameResult';
import {joinClasses} from '../../../utils/joinClasses';
import {canSlipScore, type SlipGame} from '../slipGames';
import SlipGameHeader from './SlipGameHeader';
import SlipIcon from './SlipIcon';
import SlipScoreRows from './SlipScoreRows';

export const CARD_CLASS =
  'flex flex-col items-stretch gap-3 rounded-card border border-outline bg-surface p-4 text-left';

interface Props {
  game: SlipGame;
  isNext: boolean;
  onOpen: () => void;
}

export default function OtherGameCard({
  game,
  isNext,
  onOpen,
}: Props): ReactElement {
  const {t} = useTranslation('slip');
  const content = (
    <>
      <SlipGameHeader game={game} isNext={isNext} />
      <SlipScoreRows game={game} />
    </>
  );
  return canSlipScore(game) ? (
    <button
      type="button"
      onClick={onOpen}
      className={joinClasses(CARD_CLASS, 'active:opacity-60')}>
      {content}
      <div className="flex items-center justify-between gap-2 border-t border-outline pt-3 font-semibold text-accent-text">
        {t(hasFinalScore(game) ? 'reviewScore' : 'scoreGame')}
        <SlipIcon name="chevron" size={16} />
      </div>
    </button>
  ) : (
    <div className={CARD_CLASS}>{content}</div>
  );
}
