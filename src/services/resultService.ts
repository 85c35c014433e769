import {apiClient} from './apiClient';
import type {CorrectionPreview, ResultChange} from './generated/api';

/** Short, because a correction is queued without its preview when the server does not answer. */
const PREVIEW_TIMEOUT_MS = 5000;

export async function fetchCorrectionPreview(
  gameId: string,
  change: ResultChange,
): Promise<CorrectionPreview> {
  const {data} = await apiClient.post<CorrectionPreview>(
    `/games/${gameId}/correction-preview`,
    change,
    {timeout: PREVIEW_TIMEOUT_MS},
  );
  return data;
}
