import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ControlRow from '../../../components/fields/ControlRow';
import Stepper from '../../../components/fields/Stepper';
import DefaultValueLabel from '../../../components/rules/DefaultValueLabel';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import type {ConstraintSectionProps} from '../ConstraintSectionProps';

const DEFAULT_GAME_COUNT = 2;
const MAX_GAME_COUNT = 6;

export default function ConsecutiveGamesSection({
  constraints,
  onChange,
}: ConstraintSectionProps): ReactElement {
  const {t} = useTranslation('scheduling');
  const gameCount = constraints.maxConsecutiveGames;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="headline" className="max-w-full">
          {t('constraints.consecutive.title')}
        </Text>
        <DefaultValueLabel
          value={gameCount}
          defaultValue={DEFAULT_GAME_COUNT}
        />
      </View>
      <ControlRow
        control={
          <Stepper
            label={t('constraints.consecutive.title')}
            value={gameCount}
            minimum={1}
            maximum={MAX_GAME_COUNT}
            onChange={maxConsecutiveGames => onChange({maxConsecutiveGames})}
          />
        }>
        <Text variant="caption" color="foreground-subtle">
          {t('constraints.consecutive.hint')}
        </Text>
      </ControlRow>
    </Card>
  );
}
