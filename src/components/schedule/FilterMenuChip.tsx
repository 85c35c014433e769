import {useState, type ReactElement} from 'react';
import OptionSheet from '../sheets/OptionSheet';
import Chip from '../ui/Chip';

interface Props {
  label: string;
  /** The label of the option that clears the filter. */
  allLabel: string;
  items: readonly {id: string; name: string}[];
  selectedId: string | null;
  onSelect: (id: string | null) => void;
}

export default function FilterMenuChip({
  label,
  allLabel,
  items,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = items.find(({id}) => id === selectedId)?.name;
  return (
    <>
      <Chip
        kind="menu"
        label={selectedName ?? label}
        accessibilityLabel={selectedName && `${label}, ${selectedName}`}
        isSelected={selectedId !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={[
          {value: null, label: allLabel},
          ...items.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={selectedId}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
