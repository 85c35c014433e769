import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSlipStore} from '../../../store/slipStore';
import {getRetryDelay} from '../../../utils/getRetryDelay';
import {sendNextSubmission} from '../sendNextSubmission';
import {findSendableSubmission} from '../slipOutbox';

const MAX_RETRY_DELAY_MS = 5000;

/** Sends the stored submissions in order, until each is accepted or refused or its slip is invalid. */
export function useSendSubmissions(): void {
  const queryClient = useQueryClient();
  const slipState = useSlipStore();
  const {mutate, isPending} = useMutation({
    mutationFn: () => sendNextSubmission(queryClient),
    retry: true,
    retryDelay: failureCount =>
      Math.min(getRetryDelay(failureCount), MAX_RETRY_DELAY_MS),
  });

  useEffect(() => {
    if (!isPending && findSendableSubmission(slipState)) {
      mutate();
    }
  }, [slipState, isPending, mutate]);
}
