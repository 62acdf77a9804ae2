import { MINUTE_MS, type Page, SECOND_MS } from '@serambi/contracts/common';
import { getPassStatus, type PassFields } from '@serambi/contracts/passes';
import { api } from '../../common/api/client';

/** The time until one of `passes` starts or ends, which no socket event announces. */
export function getRefetchDelayMs(passes: PassFields[]): number {
  const nowMs = api.clock.getTime();
  if (passes.some((pass) => getPassStatus(pass, new Date(nowMs)) !== pass.status)) return SECOND_MS;
  const delaysMs = passes
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .map((boundary) => Date.parse(boundary) - nowMs);
  return Math.min(MINUTE_MS, ...delaysMs.filter((delayMs) => delayMs > 0));
}

/** A `refetchInterval` for a paged query of passes. */
export function getPagesRefetchDelayMs(query: {
  state: { data?: { pages: Page<PassFields>[] } };
}): number {
  return getRefetchDelayMs(query.state.data?.pages.flatMap((page) => page.items) ?? []);
}
