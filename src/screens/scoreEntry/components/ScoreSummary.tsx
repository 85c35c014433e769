import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import type {GameView} from '../../../services/generated/api';
import {
  formatOutcome,
  formatScoreLine,
  getRunTotals,
  type TeamNames,
} from '../../../utils/gameResult';
import {parseRuns} from '../../../utils/validation/scoreSchema';
import type {ScoreFormControl} from '../useScoreForm';

interface Props {
  control: ScoreFormControl;
  game: GameView;
  teamNames: TeamNames;
}

/** States the winner of the typed score, and the score that it would replace. */
export default function ScoreSummary({
  control,
  game,
  teamNames,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const homeRuns = parseRuns(useWatch({control, name: 'homeRuns'}));
  const awayRuns = parseRuns(useWatch({control, name: 'awayRuns'}));
  const postedRuns = getRunTotals(game);

  return (
    <Card variant="inset" aria-live="polite" className="items-center">
      {homeRuns + awayRuns > 0 ? (
        <Text variant="headline" className="max-w-full text-center">
          {formatOutcome(teamNames, {homeRuns, awayRuns})}
        </Text>
      ) : (
        <Text color="foreground-subtle" className="max-w-full text-center">
          {t('scoreEntry.prompt')}
        </Text>
      )}
      {postedRuns && game.scoreBy && (
        <Text
          variant="caption"
          color="foreground-subtle"
          className="max-w-full text-center">
          {t(`scoreEntry.postedBy.${game.scoreBy}`, {
            score: formatScoreLine(teamNames, postedRuns),
          })}
        </Text>
      )}
    </Card>
  );
}
