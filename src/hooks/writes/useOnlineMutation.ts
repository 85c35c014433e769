import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {invalidateEventQueries} from '../../queries/eventQueries';
import {describeError} from '../../refusals/describeError';
import {showErrorToast, type ErrorHandler} from '../../refusals/showErrorToast';
import {readEventLookup} from '../../runtime/readEventLookup';
import {ApiError, findProblem} from '../../services/ApiError';
import {flushEventWrites} from '../../writes/flushEventWrites';
import {useAppRuntime} from '../runtime/useAppRuntime';

interface OnlineMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables) => Promise<Data>;
  /** The event whose queued writes are sent first, and whose views are refetched afterwards. */
  eventId?: string;
  /** Skips the refetch, for a request that stores nothing. */
  isReadOnly?: boolean;
  onSuccess?: (data: Data, variables: Variables) => unknown;
  /** Replaces the default error toast. */
  onError?: ErrorHandler;
}

export type OnlineMutationResult<Data, Variables = void> = UseMutationResult<
  Data,
  ApiError,
  Variables
>;

/** Returns a mutation that needs the server's answer. Offline it fails with `connection_required`. */
export function useOnlineMutation<Data, Variables = void>({
  mutationFn,
  eventId,
  isReadOnly = false,
  onSuccess,
  onError = showErrorToast,
}: OnlineMutationOptions<Data, Variables>): OnlineMutationResult<
  Data,
  Variables
> {
  const runtime = useAppRuntime();

  return useMutation({
    async mutationFn(variables: Variables) {
      if (eventId) {
        await flushEventWrites(runtime.writeQueue, eventId);
      }
      try {
        return await mutationFn(variables);
      } catch (error) {
        throw findProblem(error, 'network_error')
          ? new ApiError({code: 'connection_required'})
          : error;
      } finally {
        // A request whose response was lost can still have changed the event.
        if (eventId && !isReadOnly) {
          invalidateEventQueries(runtime.queryClient, eventId);
        }
      }
    },
    onSuccess,
    onError(error) {
      const lookup = eventId ? readEventLookup(runtime, eventId) : undefined;
      onError(error, describeError(error, lookup));
    },
  });
}
