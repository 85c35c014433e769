import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import StepperRow from '../../../components/fields/StepperRow';
import DefaultValueLabel from '../../../components/rules/DefaultValueLabel';
import Card from '../../../components/ui/Card';
import SectionHeader from '../../../components/ui/SectionHeader';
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
    <>
      <SectionHeader
        title={t('constraints.consecutive.title')}
        trailing={
          <DefaultValueLabel
            value={gameCount}
            defaultValue={DEFAULT_GAME_COUNT}
          />
        }
      />
      <Card hasPadding={false} className="gap-1 px-4 py-3">
        <StepperRow
          label={t('constraints.consecutive.title')}
          title={t('constraints.consecutive.maximum')}
          value={gameCount}
          minimum={1}
          maximum={MAX_GAME_COUNT}
          onChange={maxConsecutiveGames => onChange({maxConsecutiveGames})}
        />
        <Text variant="caption" color="foreground-subtle">
          {t('constraints.consecutive.hint')}
        </Text>
      </Card>
    </>
  );
}
