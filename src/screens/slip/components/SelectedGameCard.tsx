import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSlipStore} from '../../../store/slipStore';
import {hasFinalScore} from '../../../utils/gameResult';
import {getScoreFormValues} from '../../../utils/validation/scoreSchema';
import {getDraftKey, hasDraftChanges, setDraft} from '../slipDrafts';
import {canSlipScore, type SlipGame} from '../slipGames';
import DeliveryStatus from './DeliveryStatus';
import {CARD_CLASS} from './OtherGameCard';
import SlipButton from './SlipButton';
import SlipGameHeader from './SlipGameHeader';
import SlipScoreForm from './SlipScoreForm';
import SlipScoreRows from './SlipScoreRows';

interface Props {
  game: SlipGame;
  onInteraction: () => void;
  onOpenNextGame?: () => void;
}

export default function SelectedGameCard({
  game,
  onInteraction,
  onOpenNextGame,
}: Props): ReactElement {
  const {t} = useTranslation('slip');
  const draft = useSlipStore(state => state.drafts[getDraftKey(game)]);
  const isEditing =
    canSlipScore(game) && (draft !== undefined || !hasFinalScore(game));

  return (
    <section
      aria-label={t('selectedGame')}
      onClickCapture={onInteraction}
      onFocus={onInteraction}
      className={CARD_CLASS}>
      <SlipGameHeader game={game} />
      {isEditing ? (
        <>
          <SlipScoreForm key={getDraftKey(game)} game={game} draft={draft} />
          <DeliveryStatus game={game} hasDraft={hasDraftChanges(game, draft)} />
        </>
      ) : (
        <>
          <SlipScoreRows game={game} isLarge />
          <DeliveryStatus game={game} />
          {onOpenNextGame && (
            <SlipButton label={t('nextGame')} onClick={onOpenNextGame} />
          )}
          {canSlipScore(game) && (
            <SlipButton
              label={t('correctScore')}
              variant="secondary"
              onClick={() => setDraft(game, getScoreFormValues(game))}
            />
          )}
        </>
      )}
    </section>
  );
}
