import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';
import type {Option} from '../../../components/fields/OptionRow';
import Button from '../../../components/ui/Button';
import Chip from '../../../components/ui/Chip';
import ConstraintFormSheet from './ConstraintFormSheet';

interface Props {
  title: string;
  subtitle: string;
  options: Option<string>[];
  initialValues: string[];
  /** Buttons that each replace the selection. */
  shortcuts?: Option<string[]>[];
  /** Receives the selected values in the order of `options`. */
  onSave: (values: string[]) => Promise<unknown>;
  onClose: () => void;
}

export default function MultiSelectSheet({
  options,
  initialValues,
  shortcuts = [],
  onSave,
  ...sheetProps
}: Props): ReactElement {
  const form = useForm({defaultValues: {values: initialValues}});
  const {field} = useController({control: form.control, name: 'values'});
  const isSelected = (value: string): boolean => field.value.includes(value);

  function toggleValue(toggledValue: string): void {
    field.onChange(
      options
        .map(option => option.value)
        .filter(value =>
          value === toggledValue ? !isSelected(value) : isSelected(value),
        ),
    );
  }

  return (
    <ConstraintFormSheet
      form={form}
      onSave={({values}) => onSave(values)}
      {...sheetProps}>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({value, label}) => (
          <Chip
            key={value}
            kind="toggle"
            label={label}
            isSelected={isSelected(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
      {shortcuts.map(({label, value}) => (
        <Button
          key={label}
          label={label}
          variant="tonal"
          size="small"
          onPress={() => field.onChange(value)}
        />
      ))}
    </ConstraintFormSheet>
  );
}
