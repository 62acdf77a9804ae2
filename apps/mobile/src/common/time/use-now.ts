import { MINUTE_MS } from '@serambi/contracts/common';
import { useEffect, useReducer } from 'react';
import { useApi } from '../session/session-context';

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const { clock } = useApi();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.getTime();
}
