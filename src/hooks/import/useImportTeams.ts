import type {ImportPreview, ImportRequest} from '../../services/generated/api';
import {importTeams} from '../../services/importService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function useImportTeams(
  eventId: string,
): OnlineMutationResult<ImportPreview, ImportRequest> {
  return useOnlineMutation({
    eventId,
    mutationFn: (request: ImportRequest) => importTeams(eventId, request),
  });
}
