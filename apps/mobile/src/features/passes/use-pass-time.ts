import { MINUTE_MS } from '@serambi/contracts/common';
import { type PassValidity, resolveOccurrence } from '@serambi/contracts/passes';
import { useEffect, useReducer, useRef } from 'react';
import { useInvalidatePaths } from '../../common/queries/use-invalidate-paths';
import { useApi } from '../../common/session/session-context';
import { PASS_LIST_PATHS } from './invalidations';

/** The next time at which a status can change, in epoch milliseconds; Infinity if there is none. */
function findNextBoundary(passes: readonly PassValidity[], now: Date): number {
  const boundaries = passes
    .map((pass) => resolveOccurrence(pass, now))
    .flatMap(({ startsAt, endsAt, visitEndsAt }) => [startsAt, endsAt, visitEndsAt ?? endsAt])
    .map(Date.parse);
  return Math.min(...boundaries.filter((boundaryMs) => boundaryMs > now.getTime()));
}

/**
 * Returns the server's time. Renders again each minute and at each start or end of `passes`,
 * where it also refetches the lists, because a pass may have moved to another tab.
 */
export function usePassTime(passes: readonly PassValidity[]): Date {
  const { clock } = useApi();
  const invalidatePaths = useInvalidatePaths();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const boundaryMs = useRef(Number.POSITIVE_INFINITY);
  const now = new Date(clock.getTime());

  useEffect(() => {
    if (boundaryMs.current <= now.getTime()) void invalidatePaths(...PASS_LIST_PATHS);
    boundaryMs.current = findNextBoundary(passes, now);
    const timer = setTimeout(
      requestRender,
      Math.min(boundaryMs.current - now.getTime(), MINUTE_MS),
    );
    return () => clearTimeout(timer);
  });
  return now;
}
