import type {ReactElement} from 'react';
import {joinClasses} from '../../../utils/joinClasses';
import {canSlipScore, type SlipGame} from '../slipGames';
import SlipGameHeader from './SlipGameHeader';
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
    </button>
  ) : (
    <div className={CARD_CLASS}>{content}</div>
  );
}
