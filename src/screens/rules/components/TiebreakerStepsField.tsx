import Add from 'iconsax-react-native/dist/esm/Add';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import SelectField from '../../../components/fields/SelectField';
import ControlRow from '../../../components/fields/ControlRow';
import ReorderButtons from '../../../components/rules/ReorderButtons';
import OptionSheet from '../../../components/sheets/OptionSheet';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import StepNumber from '../../../components/ui/StepNumber';
import Text from '../../../components/ui/Text';
import type {Criterion, TiebreakerStep} from '../../../services/generated/api';
import {moveItem} from '../../../utils/moveItem';
import {
  CRITERIA,
  CRITERION_KINDS,
  INITIAL_RUN_CAP,
} from '../../../utils/rules/criteria';
import {
  formatCriterion,
  formatStepOptions,
} from '../../../utils/rules/formatTiebreakers';
import StepOptionsSheet from './StepOptionsSheet';

const MAX_STEP_COUNT = 12;

interface Props {
  /** The last step is the final one, which cannot be moved or removed. */
  steps: TiebreakerStep[];
  onChange: (steps: TiebreakerStep[]) => void;
}

export default function TiebreakerStepsField({
  steps,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const [editedIndex, setEditedIndex] = useState<number>();
  const [isAdding, setIsAdding] = useState(false);
  const finalIndex = steps.length - 1;
  const editedStep = editedIndex === undefined ? undefined : steps[editedIndex];
  const criterionOptions = CRITERIA.map(criterion => ({
    value: criterion,
    label: formatCriterion(criterion),
    description:
      CRITERION_KINDS[criterion] === 'externalData'
        ? t('editor.needsRuling')
        : undefined,
  }));

  function replaceStep(
    replacedIndex: number | undefined,
    replacement: TiebreakerStep,
  ): void {
    onChange(
      steps.map((step, index) =>
        index === replacedIndex ? replacement : step,
      ),
    );
  }

  function addStep(criterion: Criterion): void {
    const step =
      criterion === 'run_diff_capped'
        ? {criterion, runCap: INITIAL_RUN_CAP}
        : {criterion};
    onChange([...steps.slice(0, finalIndex), step, ...steps.slice(finalIndex)]);
  }

  function removeEditedStep(): void {
    onChange(steps.filter((_, index) => index !== editedIndex));
    setEditedIndex(undefined);
  }

  return (
    <>
      <SectionHeader
        title={t('editor.steps')}
        trailing={
          <Text variant="caption" color="foreground-subtle">
            {t('editor.stepsHint')}
          </Text>
        }
      />
      <ListCard>
        {steps.slice(0, finalIndex).map((step, index) => {
          const name = formatCriterion(step.criterion);
          return (
            <ControlRow
              key={index}
              control={
                <ReorderButtons
                  name={name}
                  index={index}
                  itemCount={finalIndex}
                  onMove={toIndex => onChange(moveItem(steps, index, toIndex))}
                />
              }>
              <ListRow
                leading={<StepNumber value={index + 1} />}
                title={name}
                subtitle={formatStepOptions(step)}
                accessibilityLabel={t('editor.editStep', {
                  number: index + 1,
                  name,
                })}
                trailing={null}
                onPress={() => setEditedIndex(index)}
              />
            </ControlRow>
          );
        })}
        <Button
          label={t('editor.addStep')}
          icon={Add}
          variant="plain"
          isDisabled={steps.length >= MAX_STEP_COUNT}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      <SelectField
        label={t('editor.finalStep')}
        options={criterionOptions.filter(
          ({value}) => CRITERION_KINDS[value] === 'final',
        )}
        value={steps[finalIndex]?.criterion}
        onChange={criterion => replaceStep(finalIndex, {criterion})}
      />
      <OptionSheet
        isOpen={isAdding}
        title={t('editor.addStep')}
        options={criterionOptions.filter(
          ({value}) => CRITERION_KINDS[value] !== 'final',
        )}
        onSelect={addStep}
        onClose={() => setIsAdding(false)}
      />
      {editedStep && (
        <StepOptionsSheet
          step={editedStep}
          onChange={step => replaceStep(editedIndex, step)}
          onRemove={removeEditedStep}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
