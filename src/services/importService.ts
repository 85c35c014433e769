/** A paste can contain children's data, so neither request is queued and neither response is stored. */
import {apiClient} from './apiClient';
import type {ImportPreview, ImportRequest} from './generated/api';

export async function previewImport(
  eventId: string,
  request: ImportRequest,
): Promise<ImportPreview> {
  const {data} = await apiClient.post<ImportPreview>(
    `/events/${eventId}/import-preview`,
    request,
  );
  return data;
}

export async function importTeams(
  eventId: string,
  request: ImportRequest,
): Promise<ImportPreview> {
  const {data} = await apiClient.post<ImportPreview>(
    `/events/${eventId}/import`,
    request,
  );
  return data;
}
