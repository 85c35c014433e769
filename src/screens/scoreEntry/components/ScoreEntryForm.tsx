import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import GameStatusTag from '../../../components/games/GameStatusTag';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import Text from '../../../components/ui/Text';
import {useChangeResult} from '../../../hooks/results/useChangeResult';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import type {
  DivisionView,
  GameView,
  ScoreInput,
} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatStage} from '../../../utils/gameFormat';
import {hasFinalScore} from '../../../utils/gameResult';
import {getSideNames} from '../../../utils/getSideNames';
import StandingsInclusionSection from '../../gameEdit/components/StandingsInclusionSection';
import {showOutcomeToast} from '../../games/showOutcomeToast';
import {useScoreForm} from '../useScoreForm';
import CorrectionSheet from './CorrectionSheet';
import InningsFields from './InningsFields';
import OtherResultActions from './OtherResultActions';
import RunsField from './RunsField';
import ScoreSummary from './ScoreSummary';

interface Props {
  game: GameView;
  division: DivisionView;
  names: EventNames;
}

export default function ScoreEntryForm({
  game,
  division,
  names,
}: Props): ReactElement {
  const {t} = useTranslation(['results', 'scoreForm']);
  const teamNames = getSideNames(game, names);
  const {control, isDirty, submitScore} = useScoreForm(game, division);
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(isDirty);
  const {
    changeResult,
    isPending,
    correction,
    saveCorrection,
    cancelCorrection,
  } = useChangeResult(game, division, (change, outcome) => {
    showOutcomeToast(outcome, t(`scoreEntry.saved.${change.kind}`));
    leaveScreen();
  });

  // 0–0 is also the initial value, so saving it as a final needs confirmation.
  const [scorelessFinal, setScorelessFinal] = useState<ScoreInput>();

  function saveScore(score: ScoreInput): void {
    setScorelessFinal(undefined);
    changeResult({kind: 'score', score});
  }

  function saveFinalScore(score: ScoreInput): void {
    if (score.homeRuns + score.awayRuns === 0) {
      setScorelessFinal(score);
    } else {
      saveScore(score);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <Card className="gap-3">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="headline" className="max-w-full">
              {formatStage(game, names)}
            </Text>
            <GameStatusTag game={game} />
          </View>
          <RunsField control={control} side="away" teamNames={teamNames} />
          <Divider />
          <RunsField control={control} side="home" teamNames={teamNames} />
          <ScoreSummary control={control} game={game} teamNames={teamNames} />
          {!hasFinalScore(game) && (
            <Button
              label={t('scoreForm:updateLiveScore')}
              variant="secondary"
              isDisabled={isPending}
              onPress={() => submitScore(false, saveScore)}
            />
          )}
        </Card>
        {division.requiresDefensiveOuts && (
          <InningsFields control={control} teamNames={teamNames} />
        )}
        <OtherResultActions
          game={game}
          teamNames={teamNames}
          forfeitRuns={division.forfeitRuns}
          onChange={changeResult}
        />
        {game.kind === 'pool' && hasFinalScore(game) && (
          <StandingsInclusionSection game={game} />
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('scoreEntry.saveFinal')}
          isLoading={isPending}
          onPress={() => submitScore(true, saveFinalScore)}
          className="grow"
        />
      </ActionBar>
      {correction && (
        <CorrectionSheet
          eventId={game.eventId}
          affectedGames={correction.affectedGames}
          onSave={saveCorrection}
          onClose={cancelCorrection}
        />
      )}
      {scorelessFinal && (
        <ConfirmSheet
          isOpen
          title={t('scoreEntry.scoreless.title')}
          message={t('scoreEntry.scoreless.message')}
          confirmLabel={t('scoreEntry.scoreless.confirm')}
          onConfirm={() => saveScore(scorelessFinal)}
          onClose={() => setScorelessFinal(undefined)}
        />
      )}
      {guardSheet}
    </>
  );
}
