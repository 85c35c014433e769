import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScoreInput} from '../../../services/generated/api';
import {hasFinalScore, SIDES} from '../../../utils/gameResult';
import type {ScoreFormValues} from '../../../utils/validation/scoreSchema';
import {useSlipScoreForm} from '../hooks/useSlipScoreForm';
import {hasDraftChanges, setDraft} from '../slipDrafts';
import {getTeamNames, type SlipGame} from '../slipGames';
import {enqueueSubmission} from '../slipOutbox';
import FinalScoreDialog from './FinalScoreDialog';
import SlipButton from './SlipButton';
import SlipInningsFields from './SlipInningsFields';
import SlipRunsField from './SlipRunsField';

interface Props {
  game: SlipGame;
  draft: ScoreFormValues | undefined;
}

export default function SlipScoreForm({game, draft}: Props): ReactElement {
  const {t} = useTranslation(['slip', 'scoreForm']);
  const {getField, parseScore} = useSlipScoreForm(game, draft);
  const [scoreToConfirm, setScoreToConfirm] = useState<ScoreInput>();
  const teamNames = getTeamNames(game);
  const canStart = game.status === 'scheduled' && !hasDraftChanges(game, draft);

  function submitScore(isFinal: boolean): void {
    const score = parseScore({
      isFinal,
      requiresDefensiveOuts: game.requiresDefensiveOuts,
    });
    if (score) {
      enqueueSubmission(game, score);
    }
  }

  return (
    <>
      <div className="divide-y divide-outline">
        {SIDES.map(side => (
          <SlipRunsField
            key={side}
            side={side}
            teamName={teamNames[side]}
            {...getField(`${side}Runs`)}
          />
        ))}
      </div>
      {canStart && (
        <SlipButton
          label={t('scoreForm:startGame')}
          onClick={() => enqueueSubmission(game, null)}
        />
      )}
      <SlipButton
        label={t('submitFinal')}
        variant={canStart ? 'secondary' : 'primary'}
        onClick={() =>
          setScoreToConfirm(
            parseScore({isFinal: true, requiresDefensiveOuts: false}),
          )
        }
      />
      {!canStart && !hasFinalScore(game) && (
        <SlipButton
          label={t('scoreForm:updateLiveScore')}
          variant="secondary"
          onClick={() => submitScore(false)}
        />
      )}
      {hasFinalScore(game) && (
        <SlipButton
          label={t('cancelCorrection')}
          variant="secondary"
          onClick={() => setDraft(game, undefined)}
        />
      )}
      {scoreToConfirm && (
        <FinalScoreDialog
          game={game}
          score={scoreToConfirm}
          onConfirm={() => submitScore(true)}
          onClose={() => setScoreToConfirm(undefined)}>
          {game.requiresDefensiveOuts && (
            <SlipInningsFields teamNames={teamNames} getField={getField} />
          )}
        </FinalScoreDialog>
      )}
    </>
  );
}
