import axios, {type AxiosInstance} from 'axios';

import type {InMemoryServer} from '../../dev/InMemoryServer';

/** The client is anonymous without `email`. */
export function createServerClient(
  server: InMemoryServer,
  email?: string,
): AxiosInstance {
  return axios.create({
    adapter: server.httpAdapter,
    headers: email
      ? {Authorization: `Bearer ${server.createToken(email)}`}
      : {},
  });
}
