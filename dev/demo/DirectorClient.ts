import axios, {type AxiosInstance, isAxiosError} from 'axios';

/** The director who owns the demo events. The dev server sends no email. */
export const DEMO_DIRECTOR_EMAIL = 'director@example.com';

export interface DirectorClient {
  email: string;
  token: string;
  /** Sends requests under `/api/v1` with the director's session token. */
  http: AxiosInstance;
}

/** Reads the latest sign-in code for `email` from the dev server. */
export async function fetchSignInCode(
  serverUrl: string,
  email: string,
): Promise<string> {
  const {data} = await axios.get<{code: string}>(
    `${serverUrl}/dev/sign-in-codes`,
    {params: {email}},
  );
  return data.code;
}

export async function signInDirector(
  serverUrl: string,
  email: string,
): Promise<DirectorClient> {
  const http = axios.create({baseURL: `${serverUrl}/api/v1`});
  http.interceptors.response.use(undefined, throwWithResponseBody);
  await http.post('/auth/codes', {email});
  const code = await fetchSignInCode(serverUrl, email);
  const {data} = await http.post<{token: string}>('/auth/sessions', {
    email,
    code,
  });
  http.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return {email, token: data.token, http};
}

function throwWithResponseBody(error: unknown): never {
  if (isAxiosError(error) && error.response) {
    const {config, status, data} = error.response;
    error.message = `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
  }
  throw error;
}
