import {apiClient} from './apiClient';
import {findProblem, isNotFoundError} from './ApiError';
import type {
  FieldSlipView,
  SlipGameRequest,
  SlipScoreRequest,
  SlipView,
} from './generated/api';

export async function fetchSlip(token: string): Promise<SlipView> {
  const {data} = await apiClient.get<SlipView>(`/slips/${token}`);
  return data;
}

export async function postSlipStart(
  token: string,
  request: SlipGameRequest,
): Promise<SlipView> {
  const {data} = await apiClient.post<SlipView>(
    `/slips/${token}/starts`,
    request,
  );
  return data;
}

export async function postSlipScore(
  token: string,
  request: SlipScoreRequest,
): Promise<SlipView> {
  const {data} = await apiClient.post<SlipView>(
    `/slips/${token}/scores`,
    request,
  );
  return data;
}

export async function rotateSlip(fieldId: string): Promise<FieldSlipView> {
  const {data} = await apiClient.post<FieldSlipView>(
    `/fields/${fieldId}/slip-rotations`,
  );
  return data;
}

/** A blank token matches no route and is refused as `not_found`. */
export function isInvalidSlipError(error: unknown): boolean {
  return (
    findProblem(error, 'invalid_slip') !== undefined || isNotFoundError(error)
  );
}
