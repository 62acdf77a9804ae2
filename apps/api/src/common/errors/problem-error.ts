import { STATUS_CODES } from 'node:http';
import {
  ERROR_STATUSES,
  type ErrorCode,
  type FieldErrorCode,
  type Problem,
} from '@serambi/contracts/errors';

type ProblemExtensions = Pick<Problem, 'errors' | 'limit' | 'retryAfterSeconds'>;

/** A refusal with a stable code. `detail` is technical English for the API's programmers. */
export class ProblemError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
    private readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }

  toProblem(): Problem {
    const status = ERROR_STATUSES[this.code];
    const title = STATUS_CODES[status] ?? this.code;
    return { title, status, code: this.code, detail: this.message, ...this.extensions };
  }
}

export function createFieldError(path: string, code: FieldErrorCode, limit?: number): ProblemError {
  return new ProblemError('invalid_input', `${path}: ${code}`, { errors: [{ path, code, limit }] });
}

/** Returns `value`, or throws the 404 that also covers another estate's or unit's resource. */
export function requireFound<Value>(value: Value | null | undefined, resourceName: string): Value {
  if (value === null || value === undefined) {
    throw new ProblemError('not_found', `${resourceName} not found`);
  }
  return value;
}
