import type { ProblemError } from '../errors/problem-error';
import { getViolatedConstraint } from './query-helpers';

/** A `catch` handler that replaces the violation of a named constraint with its problem. */
export function mapConstraintErrors(
  problems: Record<string, ProblemError>,
): (error: unknown) => never {
  return (error) => {
    throw problems[getViolatedConstraint(error) ?? ''] ?? error;
  };
}
