import {useQueryClient} from '@tanstack/react-query';

import {createEventViewQuery} from '../../queries/eventQueries';
import type {FieldSlipsView, FieldSlipView} from '../../services/generated/api';
import {rotateSlip} from '../../services/slipService';
import {
  type OnlineMutationResult,
  useOnlineMutation,
} from '../writes/useOnlineMutation';

/** Shows no error toast, so the caller must render `error`. */
export function useRotateSlip(
  eventId: string,
): OnlineMutationResult<FieldSlipView, string> {
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: rotateSlip,
    onError: () => {},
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
