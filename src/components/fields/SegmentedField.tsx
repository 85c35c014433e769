import type {ReactElement} from 'react';
import FieldFrame, {type FieldProps} from './FieldFrame';
import SegmentedControl, {type SegmentedControlProps} from './SegmentedControl';

export type SegmentedFieldProps<Value> = FieldProps &
  SegmentedControlProps<Value>;

export default function SegmentedField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl
        label={frameProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
