import type {ComponentProps, ReactElement} from 'react';

import Stepper from './Stepper';
import Text from '../ui/Text';
import ControlRow from './ControlRow';

interface Props extends ComponentProps<typeof Stepper> {
  /** The visible text, if it differs from `label`. */
  title?: string;
}

export default function StepperRow({
  title,
  ...stepperProps
}: Props): ReactElement {
  return (
    <ControlRow control={<Stepper {...stepperProps} />}>
      <Text variant="headline">{title ?? stepperProps.label}</Text>
    </ControlRow>
  );
}
