import {useQueryClient} from '@tanstack/react-query';

import {createEventViewQuery} from '../../queries/eventQueries';
import type {ErrorHandler} from '../../refusals/showErrorToast';
import type {FieldSlipsView, FieldSlipView} from '../../services/generated/api';
import {rotateSlip} from '../../services/slipService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function useRotateSlip(
  eventId: string,
  onError: ErrorHandler,
): OnlineMutationResult<FieldSlipView, string> {
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: rotateSlip,
    onError,
    onSuccess: newSlip =>
      queryClient.setQueryData<FieldSlipsView>(
        createEventViewQuery(eventId, 'slips').queryKey,
        view =>
          view && {
            ...view,
            slips: view.slips.map(slip =>
              slip.fieldId === newSlip.fieldId ? newSlip : slip,
            ),
          },
      ),
  });
}
