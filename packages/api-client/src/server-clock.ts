import { SERVER_TIME_HEADER } from '@serambi/contracts/common';

/** The server's time, estimated from its last response. */
export class ServerClock {
  private offsetMs = 0;

  /** Server time minus device time. */
  getOffsetMs(): number {
    return this.offsetMs;
  }

  /** Server time in epoch milliseconds. */
  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  recordResponse(response: Response): void {
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    // A cacheable response may come from the HTTP cache, with the time of its first delivery.
    const isCacheable = /max-age=[1-9]/.test(response.headers.get('cache-control') ?? '');
    if (serverTime > 0 && !isCacheable) this.offsetMs = serverTime - Date.now();
  }
}
