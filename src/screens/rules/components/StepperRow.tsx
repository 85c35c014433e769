import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import Stepper from '../../../components/fields/Stepper';
import Text from '../../../components/ui/Text';

export default function StepperRow(
  stepperProps: ComponentProps<typeof Stepper>,
): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="headline" className="flex-1">
        {stepperProps.label}
      </Text>
      <Stepper {...stepperProps} />
    </View>
  );
}
