import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Icon from '../../../components/ui/Icon';
import ListRow from '../../../components/ui/ListRow';
import StepNumber from '../../../components/ui/StepNumber';
import type {SetupStep} from '../setupSteps';

interface Props {
  step: SetupStep;
  stepNumber: number;
  isNext: boolean;
  onPress: () => void;
}

export default function SetupStepRow({
  step,
  stepNumber,
  isNext,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation('dashboard');
  const title = t(`steps.${step.key}.title`);
  const summary = step.summary || t(`steps.${step.key}.hint`);
  return (
    <ListRow
      title={title}
      subtitle={summary}
      value={
        step.isOptional && !step.isComplete ? t('draft.optional') : undefined
      }
      accessibilityLabel={
        step.isComplete ? t('draft.completeStep', {title, summary}) : undefined
      }
      leading={
        step.isComplete ? (
          <Icon icon={TickCircle} size={28} color="accent-text" isFilled />
        ) : (
          <StepNumber value={stepNumber} isActive={isNext} />
        )
      }
      onPress={onPress}
    />
  );
}
