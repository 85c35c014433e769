import {usePreviewImport} from '../../hooks/import/usePreviewImport';
import type {
  ColumnMapping,
  DivisionChoice,
  ImportPreview,
  ImportRequest,
  RowChoice,
} from '../../services/generated/api';

/** A request with its preview. Importing `request` saves what `preview` shows. */
export interface ImportDraft {
  request: ImportRequest;
  preview: ImportPreview;
}

interface ImportChoices {
  isUpdating: boolean;
  chooseColumns: (columnMapping: ColumnMapping) => void;
  chooseDivisions: (choices: DivisionChoice[]) => void;
  chooseRow: (choice: RowChoice) => void;
}

/** Previews `draft` again after each choice. A later choice overrides an earlier one. */
export function useImportChoices(
  eventId: string,
  draft: ImportDraft,
  onDraftChange: (draft: ImportDraft) => void,
): ImportChoices {
  const previewImport = usePreviewImport(eventId);
  const latestRequest = previewImport.isPending
    ? previewImport.variables
    : draft.request;
  const {divisionChoices = [], rowChoices = []} = latestRequest;

  function updateRequest(changes: Partial<ImportRequest>): void {
    const request = {...latestRequest, ...changes};
    previewImport.mutate(request, {
      onSuccess: preview => onDraftChange({request, preview}),
    });
  }

  return {
    isUpdating: previewImport.isPending,
    chooseColumns: columnMapping => updateRequest({columnMapping}),
    chooseDivisions: choices =>
      updateRequest({divisionChoices: [...divisionChoices, ...choices]}),
    chooseRow: choice => updateRequest({rowChoices: [...rowChoices, choice]}),
  };
}
