import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';

import {describeError} from '../../refusals/describeError';
import {showErrorToast, type ErrorHandler} from '../../refusals/showErrorToast';
import {readEventLookup} from '../../runtime/readEventLookup';
import type {ApiError} from '../../services/ApiError';
import {
  getWriteDefinition,
  type WriteInput,
  type WriteType,
} from '../../writes/writeDefinitions';
import type {WriteOutcome} from '../../writes/WriteQueue';
import {useAppRuntime} from '../runtime/useAppRuntime';

export interface QueuedWriteOptions {
  /** Replaces the default error toast. */
  onError?: ErrorHandler;
}

type QueuedWriteResult<Type extends WriteType> = UseMutationResult<
  WriteOutcome,
  ApiError,
  WriteInput<Type>
>;

/**
 * Returns a mutation that succeeds once the write is accepted or safely queued. It fails if the
 * server refuses at once; a later refusal appears on the PendingWrites screen.
 */
export function useQueuedWrite<Type extends WriteType>(
  type: Type,
  eventId: string,
  {onError = showErrorToast}: QueuedWriteOptions = {},
): QueuedWriteResult<Type> {
  const runtime = useAppRuntime();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useMutation({
    mutationFn(input: WriteInput<Type>) {
      const {createRequest, describe} = getWriteDefinition(type);
      const request = createRequest(input, eventId);
      const description = describe(input, readEventLookup(runtime, eventId));

      return runtime.writeQueue.submitWrite(
        {eventId, type, input, request, description},
        () => isMounted.current,
      );
    },
    onError: error =>
      onError(error, describeError(error, readEventLookup(runtime, eventId))),
  });
}
