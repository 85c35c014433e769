import axios, {isAxiosError, isCancel, type AxiosResponse} from 'axios';

import {expireSession, getSession, type Session} from '../store/sessionStore';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

/** A request that the write queue stores and replays. */
export interface WriteRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: unknown;
}

/** Sends the session token and rejects with `ApiError`. `startAppRuntime` sets the base URL. */
export const apiClient = axios.create({timeout: REQUEST_TIMEOUT_MS});

export function formatAuthorization(session: Session): string {
  return `Bearer ${session.token}`;
}

apiClient.interceptors.request.use(config => {
  const session = getSession();
  if (session) {
    config.headers.Authorization ??= formatAuthorization(session);
  }
  return config;
});

apiClient.interceptors.response.use(rejectHtmlResponse, throwApiError);

/** A captive portal answers any request with a page and status 200. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new ApiError({code: 'network_error'});
  }
  return response;
}

function throwApiError(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) {
    throw error;
  }

  const {response, config} = error;
  // A response without a code comes from a proxy, not from the API.
  if (typeof response?.data?.code !== 'string') {
    throw new ApiError({code: 'network_error'});
  }

  const apiError = new ApiError(response.data, response.status);
  const session = getSession();
  if (
    apiError.problem.code === 'unauthenticated' &&
    session &&
    config?.headers.Authorization === formatAuthorization(session)
  ) {
    expireSession(session);
  }
  throw apiError;
}
