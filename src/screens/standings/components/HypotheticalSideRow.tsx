import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Stepper from '../../../components/fields/Stepper';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import {useFontScale} from '../../../theme/useFontScale';
import {MAX_RUNS} from '../../../utils/gameResult';
import {joinClasses} from '../../../utils/joinClasses';

/** Fits a monogram and one long word at 100% text size. */
const MIN_BUTTON_WIDTH = 152;

interface Props {
  teamName: string;
  /** Undefined until the game has a winner. */
  runs: number | undefined;
  isWinner: boolean;
  onPick: () => void;
  onRunsChange: (runs: number) => void;
}

export default function HypotheticalSideRow({
  teamName,
  runs,
  isWinner,
  onPick,
  onRunsChange,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const fontScale = useFontScale();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <Touchable
        role="radio"
        aria-checked={isWinner}
        aria-label={teamName}
        onPress={onPick}
        style={{flexBasis: MIN_BUTTON_WIDTH * fontScale}}
        className={joinClasses(
          'min-h-11 shrink grow flex-row items-center gap-2 rounded-field px-3 py-2',
          isWinner ? 'bg-foreground' : 'bg-surface-variant',
        )}>
        <TeamMonogram teamName={teamName} size="small" />
        <Text
          variant="bodyStrong"
          color={isWinner ? 'background' : 'foreground'}
          className="flex-1">
          {teamName}
        </Text>
      </Touchable>
      {runs !== undefined && (
        <Stepper
          label={t('whatIf.runs', {team: teamName})}
          value={runs}
          minimum={0}
          maximum={MAX_RUNS}
          onChange={onRunsChange}
        />
      )}
    </View>
  );
}
