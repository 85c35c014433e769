import type {ComponentProps, ReactElement} from 'react';
import ChoiceChips from '../layout/ChoiceChips';

interface Props extends Omit<ComponentProps<typeof ChoiceChips>, 'options'> {
  divisions: readonly {id: string; name: string}[];
}

export default function DivisionChips({
  divisions,
  ...chipProps
}: Props): ReactElement {
  return <ChoiceChips options={divisions} {...chipProps} />;
}
