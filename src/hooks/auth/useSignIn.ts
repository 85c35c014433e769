import type {ErrorHandler} from '../../refusals/showErrorToast';
import {createSession} from '../../services/accountService';
import type {CreateSessionRequest} from '../../services/generated/api';
import {setSession, type Session} from '../../store/sessionStore';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function useSignIn(
  onError: ErrorHandler,
): OnlineMutationResult<Session, CreateSessionRequest> {
  return useOnlineMutation({
    mutationFn: createSession,
    onSuccess: session => setSession(session),
    onError,
  });
}
