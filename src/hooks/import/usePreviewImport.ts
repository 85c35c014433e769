import type {ErrorHandler} from '../../refusals/showErrorToast';
import type {ImportPreview, ImportRequest} from '../../services/generated/api';
import {previewImport} from '../../services/importService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function usePreviewImport(
  eventId: string,
  onError?: ErrorHandler,
): OnlineMutationResult<ImportPreview, ImportRequest> {
  return useOnlineMutation({
    eventId,
    isReadOnly: true,
    mutationFn: (request: ImportRequest) => previewImport(eventId, request),
    onError,
  });
}
