import type {ReactElement} from 'react';

import SelectField from '../../../components/fields/SelectField';

interface Props<Value> {
  label: string;
  /** The first is the default, which a step stores by omitting the option. */
  values: readonly Value[];
  formatValue: (value: Value) => string;
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

export default function StepOptionField<Value>({
  label,
  values,
  formatValue,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [defaultValue] = values;
  return (
    <SelectField
      label={label}
      options={values.map(option => ({
        value: option,
        label: formatValue(option),
      }))}
      value={value ?? defaultValue}
      onChange={selected =>
        onChange(selected === defaultValue ? undefined : selected)
      }
    />
  );
}
