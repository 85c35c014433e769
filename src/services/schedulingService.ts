import {apiClient} from './apiClient';
import type {
  ApplyPlanRequest,
  DryRunView,
  Remedy,
  RemedyList,
} from './generated/api';

/** A search can wait behind those of other directors. */
const SEARCH_TIMEOUT_MS = 60_000;

/** Aborting `signal` closes the request, which stops the search on the server. */
export async function runDryRun(
  eventId: string,
  signal: AbortSignal,
): Promise<DryRunView> {
  const {data} = await apiClient.post<DryRunView>(
    `/events/${eventId}/dry-run`,
    undefined,
    {signal, timeout: SEARCH_TIMEOUT_MS},
  );
  return data;
}

export async function applyPlan(
  eventId: string,
  planHash: string,
): Promise<void> {
  await apiClient.post(
    `/events/${eventId}/apply`,
    {planHash} satisfies ApplyPlanRequest,
    {timeout: SEARCH_TIMEOUT_MS},
  );
}

export async function discardGames(eventId: string): Promise<void> {
  await apiClient.delete(`/events/${eventId}/games`);
}

export async function findRemedies(
  eventId: string,
  signal: AbortSignal,
): Promise<Remedy[]> {
  const {data} = await apiClient.post<RemedyList>(
    `/events/${eventId}/remedy-search`,
    undefined,
    {signal, timeout: SEARCH_TIMEOUT_MS},
  );
  return data.remedies;
}

export async function applyRemedy(
  eventId: string,
  remedy: Remedy,
): Promise<void> {
  await apiClient.post(`/events/${eventId}/remedies`, remedy);
}
