import type {Problem} from './generated/api';

/** Failures that the app detects without a refusal from the server. */
type ClientProblem =
  | {code: 'network_error'}
  | {code: 'connection_required'}
  | {code: 'unsent_writes'};

export type ApiProblem = Problem | ClientProblem;
export type ProblemCode = ApiProblem['code'];
export type ProblemWithCode<Code extends ProblemCode> = Extract<
  ApiProblem,
  {code: Code}
>;

/** The error of every failed request. Its message holds no user data, so it is safe to report. */
export class ApiError extends Error {
  /** `status` is null when the API did not answer. */
  constructor(
    readonly problem: ApiProblem,
    readonly status: number | null = null,
  ) {
    super(`API request failed: code ${problem.code}, status ${status}`);
    this.name = 'ApiError';
  }

  /** True when the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }

  /** The path of the refused value in the request body, if the problem names one. */
  get field(): string | undefined {
    return 'field' in this.problem ? this.problem.field : undefined;
  }
}

/** Returns the problem of `error` with its typed parameters if it has `code`. */
export function findProblem<Code extends ProblemCode>(
  error: unknown,
  code: Code,
): ProblemWithCode<Code> | undefined {
  return error instanceof ApiError && error.problem.code === code
    ? (error.problem as ProblemWithCode<Code>)
    : undefined;
}

export function isNotFoundError(error: unknown): boolean {
  return findProblem(error, 'not_found') !== undefined;
}

/** True when the server refused the request and would refuse it again. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient;
}
