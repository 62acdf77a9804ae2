import {
  type ErrorCode,
  type FieldError,
  type Problem,
  problemSchema,
} from '@serambi/contracts/errors';

/** The server received the request and refused it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: FieldError[];
  readonly limit: number | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(problem: Omit<Problem, 'title' | 'detail'>) {
    super(`Request failed with status ${problem.status} and code ${problem.code}`);
    this.status = problem.status;
    this.code = problem.code as ErrorCode;
    this.fieldErrors = problem.errors ?? [];
    this.limit = problem.limit;
    this.retryAfterSeconds = problem.retryAfterSeconds;
  }
}

/** No response arrived, so the request may or may not have taken effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: 'timeout' | 'unreachable';

  constructor(reason: NetworkError['reason']) {
    super(`Request received no response: ${reason}`);
    this.reason = reason;
  }
}

/** Tests for an `ApiError`, with one of `codes` if any are given. */
export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

/** Tests whether the same request could succeed if it is sent again. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (isApiError(error) && error.status >= 500);
}

/** Reads problem JSON. Any other body came from a proxy, and says nothing about the session. */
export async function readApiError(response: Response): Promise<ApiError> {
  const problem = problemSchema.safeParse(await response.json().catch(() => null));
  const { status } = response;
  return new ApiError(
    problem.data ?? { status, code: status === 413 ? 'payload_too_large' : 'service_unavailable' },
  );
}
