import { setTimeout } from 'node:timers/promises';
import { isConnectionFailure } from '../errors/connection-failure';

const RETRY_DURATION_MS = 2000;
const RETRY_DELAY_MS = 50;

/** Repeats an idempotent write after a dropped connection, for a fact that no client can resend. */
export async function retryWrite<Result>(runWrite: () => Promise<Result>): Promise<Result> {
  const deadlineMs = performance.now() + RETRY_DURATION_MS;
  for (;;) {
    try {
      return await runWrite();
    } catch (error) {
      if (!isConnectionFailure(error) || performance.now() > deadlineMs) throw error;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}
