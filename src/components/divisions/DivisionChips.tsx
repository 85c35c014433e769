import type {ReactElement} from 'react';
import ChipRow from '../layout/ChipRow';
import Chip from '../ui/Chip';

interface Props {
  divisions: readonly {id: string; name: string}[];
  selectedId: string | undefined;
  onSelect: (divisionId: string) => void;
}

export default function DivisionChips({
  divisions,
  selectedId,
  onSelect,
}: Props): ReactElement | null {
  if (divisions.length < 2) {
    return null;
  }
  return (
    <ChipRow>
      {divisions.map(({id, name}) => (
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
