import type {ReactElement} from 'react';
import OptionList from '../fields/OptionList';
import type {Option} from '../fields/OptionRow';
import Sheet from './Sheet';

interface Props<Value> {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Choosing an option calls `onClose`, then `onSelect`. */
export default function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <OptionList
        options={options}
        selectedValues={[value]}
        onSelect={selectedValue => {
          sheetProps.onClose();
          onSelect(selectedValue);
        }}
      />
    </Sheet>
  );
}
