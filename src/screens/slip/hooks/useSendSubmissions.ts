import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {isInvalidSlipError} from '../../../services/slipService';
import {listUnsentSubmissions, useSlipStore} from '../../../store/slipStore';
import {getRetryDelay} from '../../../utils/getRetryDelay';
import {sendUnsentSubmissions} from '../sendUnsentSubmissions';
import {getSlipQueryKey} from './useGetSlip';

const MAX_RETRY_DELAY_MS = 5000;

/** Sends the field's submissions until each is accepted or refused, or the slip is invalid. */
export function useSendSubmissions(
  token: string,
  fieldId: string | undefined,
): {error: Error | null} {
  const queryClient = useQueryClient();
  const submissions = useSlipStore(state => state.submissions);
  const {mutate, isPending, error} = useMutation({
    mutationFn: () =>
      sendUnsentSubmissions(token, fieldId, view =>
        queryClient.setQueryData(getSlipQueryKey(token), view),
      ),
    retry: (_failureCount, failure) => !isInvalidSlipError(failure),
    retryDelay: failureCount =>
      Math.min(getRetryDelay(failureCount), MAX_RETRY_DELAY_MS),
  });

  useEffect(() => {
    if (
      !isPending &&
      !error &&
      listUnsentSubmissions(submissions, fieldId).length > 0
    ) {
      mutate();
    }
  }, [submissions, fieldId, isPending, error, mutate]);

  return {error};
}
