import {apiClient} from './apiClient';
import type {AutomaticPoolsRequest, EventView} from './generated/api';

export async function createAutomaticPools(
  divisionId: string,
  request: AutomaticPoolsRequest,
): Promise<EventView> {
  const {data} = await apiClient.post<EventView>(
    `/divisions/${divisionId}/automatic-pools`,
    request,
  );
  return data;
}
