import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import SegmentedControl from '../../../components/fields/SegmentedControl';
import Stepper from '../../../components/fields/Stepper';
import TeamRow from '../../../components/teams/TeamRow';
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
  formatTimeSlot,
  getSideName,
} from '../../../utils/gameFormat';

const SIDES = ['away', 'home'] as const;
const MAX_RUNS = 99;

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
  const options = SIDES.map(side => ({
    value: side,
    label: getSideName(game, side, names),
  }));

  return (
    <Card hasPadding={false} className="gap-2 px-4 pb-4 pt-1">
      <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-2">
        <Text variant="captionStrong" className="shrink">
          {formatTimeSlot(game, names, timeZone)}
        </Text>
        {score && (
          <TextLink
            label={t('whatIf.clear')}
            accessibilityLabel={t('whatIf.clearLabel', {matchup})}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
      <SegmentedControl
        label={t('whatIf.winner', {matchup})}
        options={options}
        value={score && findWinningSide(score)}
        onChange={side => onChange({gameId: game.id, ...INITIAL_RUNS[side]})}
      />
      {score &&
        options.map(({value: side, label: team}) => (
          <TeamRow
            key={side}
            name={team}
            trailing={
              <Stepper
                label={t('whatIf.runs', {team})}
                value={score[`${side}Runs`]}
                minimum={0}
                maximum={MAX_RUNS}
                onChange={runs => onChange({...score, [`${side}Runs`]: runs})}
              />
            }
          />
        ))}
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
