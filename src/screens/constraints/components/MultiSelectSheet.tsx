import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import OptionList from '../../../components/fields/OptionList';
import type {Option} from '../../../components/fields/OptionRow';
import Button from '../../../components/ui/Button';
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
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={field.value}
        onSelect={toggleValue}
      />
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
