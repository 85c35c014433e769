import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import ControlRow from '../../../components/fields/ControlRow';
import Stepper from '../../../components/fields/Stepper';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import {MAX_RUNS} from '../../../utils/gameResult';
import {joinClasses} from '../../../utils/joinClasses';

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
  return (
    <ControlRow
      control={
        runs !== undefined && (
          <View className="py-1">
            <Stepper
              label={t('whatIf.runs', {team: teamName})}
              value={runs}
              minimum={0}
              maximum={MAX_RUNS}
              onChange={onRunsChange}
            />
          </View>
        )
      }>
      <Touchable
        role="radio"
        aria-checked={isWinner}
        aria-label={teamName}
        onPress={onPick}
        className={joinClasses(
          'min-h-11 justify-center rounded-field px-2.5 py-2',
          isWinner ? 'bg-foreground' : 'bg-surface-variant',
        )}>
        <Text
          variant="bodyStrong"
          color={isWinner ? 'background' : 'foreground'}
          className="text-center">
          {teamName}
        </Text>
      </Touchable>
    </ControlRow>
  );
}
