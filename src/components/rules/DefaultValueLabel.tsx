import type {ReactElement} from 'react';
import SourceLabel from './SourceLabel';

interface Props<Value> {
  value: Value;
  defaultValue: Value;
}

/** Labels a pre-filled value as a default until the director changes it. */
export default function DefaultValueLabel<Value>({
  value,
  defaultValue,
}: Props<Value>): ReactElement {
  return <SourceLabel source={value === defaultValue ? 'default' : 'yours'} />;
}
