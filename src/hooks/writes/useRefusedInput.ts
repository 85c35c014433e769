import type {WriteInput, WriteType} from '../../writes/writeDefinitions';
import {selectEditedWrite} from '../../writes/writeQueueState';
import {useWriteQueueState} from './useWriteQueueState';

/** Returns the input of the refused write that the director came to correct, to fill the form. */
export function useRefusedInput<Type extends WriteType>(
  type: Type,
): WriteInput<Type> | undefined {
  const write = useWriteQueueState(selectEditedWrite);
  return write?.type === type ? (write.input as WriteInput<Type>) : undefined;
}
