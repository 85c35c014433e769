import {apiClient} from './apiClient';
import type {
  Ruling,
  RulingsView,
  WhatIfRequest,
  WhatIfView,
} from './generated/api';

export async function fetchWhatIf(
  poolId: string,
  request: WhatIfRequest,
): Promise<WhatIfView> {
  const {data} = await apiClient.post<WhatIfView>(
    `/pools/${poolId}/what-if`,
    request,
  );
  return data;
}

export async function recordRuling(
  eventId: string,
  ruling: Ruling,
): Promise<RulingsView> {
  const {data} = await apiClient.post<RulingsView>(
    `/events/${eventId}/rulings`,
    ruling,
  );
  return data;
}
