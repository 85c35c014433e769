import {ApiError} from '../services/ApiError';

/** The rejection handler of a background request that a later trigger repeats. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}
