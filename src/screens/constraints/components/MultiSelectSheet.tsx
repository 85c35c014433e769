import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import type {Option} from '../../../components/fields/OptionRow';
import Sheet from '../../../components/sheets/Sheet';
import Chip from '../../../components/ui/Chip';
import SaveButton from './SaveButton';

interface Props {
  title: string;
  subtitle: string;
  options: Option<string>[];
  initialValues: string[];
  /** Receives the selected values in the order of `options`. */
  onSave: (values: string[]) => Promise<unknown>;
  onClose: () => void;
}

export default function MultiSelectSheet({
  options,
  initialValues,
  onSave,
  ...sheetProps
}: Props): ReactElement {
  const mutation = useMutation({
    mutationFn: onSave,
    onSuccess: sheetProps.onClose,
  });
  const [editedValues, setEditedValues] = useState<string[]>();
  const values = editedValues ?? initialValues;

  function toggleValue(toggledValue: string): void {
    setEditedValues(
      options
        .map(option => option.value)
        .filter(value => values.includes(value) !== (value === toggledValue)),
    );
  }

  return (
    <Sheet
      isOpen
      hasUnsavedChanges={editedValues !== undefined}
      {...sheetProps}>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({value, label}) => (
          <Chip
            key={value}
            kind="toggle"
            label={label}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
      <SaveButton mutation={mutation} onPress={() => mutation.mutate(values)} />
    </Sheet>
  );
}
