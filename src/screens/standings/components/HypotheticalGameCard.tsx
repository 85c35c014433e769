import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import TextLink from '../../../components/ui/TextLink';
import type {
  GameView,
  HypotheticalScore,
  Side,
} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {
  formatMatchup,
  formatTimeAndField,
  getSideName,
} from '../../../utils/gameFormat';
import {SIDES} from '../../../utils/gameResult';
import HypotheticalSideRow from './HypotheticalSideRow';

/** The score that picking a winner starts from. */
const INITIAL_RUNS = {
  away: {awayRuns: 6, homeRuns: 3},
  home: {awayRuns: 3, homeRuns: 6},
};

interface Props {
  game: GameView;
  score: HypotheticalScore | undefined;
  names: EventNames;
  timeZone: string;
  onChange: (score: HypotheticalScore | undefined) => void;
}

export default function HypotheticalGameCard({
  game,
  score,
  names,
  timeZone,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const matchup = formatMatchup(game, names);
  const winningSide = score && findWinningSide(score);

  return (
    <Card hasPadding={false} className="gap-2 px-4 pb-4 pt-1">
      <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-2">
        <Text variant="bodyStrong" className="shrink">
          {formatTimeAndField(game, names, timeZone)}
        </Text>
        {score && (
          <TextLink
            label={t('whatIf.clear')}
            accessibilityLabel={t('whatIf.clearLabel', {matchup})}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={t('whatIf.winner', {matchup})}
        className="gap-2">
        {SIDES.map(side => (
          <HypotheticalSideRow
            key={side}
            teamName={getSideName(game, side, names)}
            runs={score?.[`${side}Runs`]}
            isWinner={side === winningSide}
            onPick={() =>
              side !== winningSide &&
              onChange({gameId: game.id, ...INITIAL_RUNS[side]})
            }
            onRunsChange={runs =>
              score && onChange({...score, [`${side}Runs`]: runs})
            }
          />
        ))}
      </View>
    </Card>
  );
}

function findWinningSide({
  homeRuns,
  awayRuns,
}: HypotheticalScore): Side | undefined {
  if (homeRuns === awayRuns) {
    return undefined;
  }
  return homeRuns > awayRuns ? 'home' : 'away';
}
