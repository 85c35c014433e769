import {apiClient} from './apiClient';
import type {CreateTierRequest, DivisionBracketsView} from './generated/api';

export async function fetchTierPreview(
  divisionId: string,
  request: CreateTierRequest,
): Promise<DivisionBracketsView> {
  const {data} = await apiClient.post<DivisionBracketsView>(
    `/divisions/${divisionId}/tier-preview`,
    request,
  );
  return data;
}
