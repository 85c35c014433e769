import type {ReactElement} from 'react';
import ChipRow from './ChipRow';
import Chip from '../ui/Chip';

interface Props {
  options: readonly {id: string; name: string}[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

/** A row of chips of which one is selected. It renders nothing when there is no choice. */
export default function ChoiceChips({
  options,
  selectedId,
  onSelect,
}: Props): ReactElement | null {
  if (options.length < 2) {
    return null;
  }
  return (
    <ChipRow>
      {options.map(({id, name}) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
