import {apiClient} from './apiClient';
import type {
  CloseEventRequest,
  DuplicateEventRequest,
  EventView,
} from './generated/api';

export async function closeEvent(
  eventId: string,
  request: CloseEventRequest,
): Promise<EventView> {
  const {data} = await apiClient.post<EventView>(
    `/events/${eventId}/close`,
    request,
  );
  return data;
}

/** A repeated call with the same `idempotencyKey` returns the same draft. */
export async function duplicateEvent(
  eventId: string,
  request: DuplicateEventRequest,
  idempotencyKey: string,
): Promise<EventView> {
  const {data} = await apiClient.post<EventView>(
    `/events/${eventId}/duplicate`,
    request,
    {headers: {'Idempotency-Key': idempotencyKey}},
  );
  return data;
}
