import type {ApiProblem} from '../services/ApiError';
import type {WriteRequest} from '../services/apiClient';

export interface CachedQueryRow {
  /** The React Query hash of the query key. */
  id: string;
  json: string;
  fetchedAt: number;
  /** The director who was signed in during the fetch; null for a public response. */
  directorEmail: string | null;
}

export interface QueuedWriteRow {
  /** Also the `Idempotency-Key` of the request. */
  id: string;
  /** Replay order, ascending. */
  sequence: number;
  directorEmail: string;
  eventId: string;
  /** Key in `writeDefinitions`. */
  type: string;
  input: unknown;
  request: WriteRequest;
  description: string;
  queuedAt: number;
  /** Non-null once the server has refused the write. */
  refusal: ApiProblem | null;
}

export interface StoredValueRow {
  id: string;
  value: unknown;
}

export interface FollowRow {
  /** The followed team's id. */
  id: string;
  eventId: string;
}

export interface InboxItemRow {
  id: string;
  eventId: string;
  kind: string;
  payload: unknown;
  receivedAt: number;
  isRead: boolean;
}
