import type {ErrorHandler} from '../../refusals/showErrorToast';
import {requestSignInCode} from '../../services/accountService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function useRequestSignInCode(
  onError: ErrorHandler,
): OnlineMutationResult<void, string> {
  return useOnlineMutation({mutationFn: requestSignInCode, onError});
}
