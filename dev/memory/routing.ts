import type {Problem} from '../../src/services/generated/api';

/** A method and a path with named parameters, such as `PUT /games/:id/score`. `*` matches any text. */
export type RoutePattern =
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface ReceivedRequest<Body = unknown> {
  /** The method and the path, such as `GET /me/events`. */
  route: string;
  query: Record<string, unknown>;
  body: Body;
  idempotencyKey: string | undefined;
  /** Undefined without a valid session token. */
  directorEmail: string | undefined;
}

export type PathParams = Record<string, string | undefined>;

/** Returns the response body, or throws `Refusal`. */
export type RouteHandler<Body = never> = (
  request: ReceivedRequest<Body>,
  params: PathParams,
) => unknown;

export type Routes = Partial<Record<RoutePattern, RouteHandler>>;

type OmitEnvelope<Union> = Union extends unknown
  ? Omit<Union, 'status' | 'title' | 'detail'>
  : never;

export type ProblemParams = OmitEnvelope<Problem>;

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly params: ProblemParams,
  ) {
    super(`request refused: code ${params.code}, status ${status}`);
  }
}

/** Returns the path parameters if `route` matches `pattern`. */
export function matchRoute(
  pattern: string,
  route: string,
): PathParams | undefined {
  const expression = pattern.replace('*', '.*').replace(/:\w+/g, '([^/]+)');
  const values = new RegExp(`^${expression}$`).exec(route)?.slice(1);
  const names = pattern.match(/:\w+/g) ?? [];
  return (
    values &&
    Object.fromEntries(
      names.map((name, index) => [name.slice(1), values[index]]),
    )
  );
}

export function requireDirector(request: ReceivedRequest): string {
  if (!request.directorEmail) {
    throw new Refusal(401, {code: 'unauthenticated'});
  }
  return request.directorEmail;
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new Refusal(404, {code: 'not_found'});
  }
  return value;
}

export function refuseUnsupportedRequest(): never {
  throw new Refusal(405, {code: 'method_not_allowed'});
}
