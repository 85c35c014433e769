import type {ErrorHandler} from '../../refusals/showErrorToast';
import {deleteAccount} from '../../services/accountService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';
import {useSignOut} from './useSignOut';

export function useDeleteAccount(
  onDeleted: () => void,
  onError: ErrorHandler,
): OnlineMutationResult<void> {
  const signOut = useSignOut();

  return useOnlineMutation({
    mutationFn: deleteAccount,
    onSuccess: () => signOut().then(onDeleted),
    onError,
  });
}
