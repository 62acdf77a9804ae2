import { DigestClient } from 'digest-fetch';
import { fetch, type RequestInit, type Response } from 'undici';
import type { AgentConfig } from '../config';
import type { DoorRelay, PulseResult } from '../ports/door-relay';
import { createRelayDispatcher } from './relay-dispatcher';
import { buildRelayRequest, type RelayRequest } from './relay-request';

const MAX_DETAIL_LENGTH = 200;

/** Errors of name resolution, connection or certificate checks, which precede the request. */
const UNSENT_ERROR_CODE =
  /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|EHOSTUNREACH|ENETUNREACH)$|CERT|UNABLE_TO_VERIFY/;

function sendRequest(
  { url, method, headers, body, auth }: RelayRequest,
  signal: AbortSignal,
): Promise<Response> {
  // A relay can drop an idle connection, and a failure on a reused one would be ambiguous.
  const options: RequestInit = {
    method,
    body,
    signal,
    dispatcher: createRelayDispatcher(signal),
    redirect: 'manual',
    headers: { ...headers, connection: 'close' },
  };
  if (!auth) return fetch(url, options);
  const client = new DigestClient(auth.username, auth.password, {
    basic: auth.scheme === 'basic',
    algorithm: auth.scheme === 'digest-sha256' ? 'SHA-256' : 'MD5',
  });
  // Node's global fetch is another version of undici, which may not accept this dispatcher.
  client.getClient = async () => fetch;
  return client.fetch(url, options);
}

/** Pulses each door with one HTTP request on the local network. */
export class HttpDoorRelay implements DoorRelay {
  private readonly requestsByDoorId: Map<string, RelayRequest>;

  constructor(doors: AgentConfig['doors']) {
    this.requestsByDoorId = new Map(doors.map(({ id, relay }) => [id, buildRelayRequest(relay)]));
  }

  async sendPulse(doorId: string, timeoutMs: number): Promise<PulseResult> {
    const request = this.requestsByDoorId.get(doorId);
    if (!request) return { status: 'unknown_door', detail: 'Door id is not in the configuration' };
    try {
      const response = await sendRequest(request, AbortSignal.timeout(timeoutMs));
      const body = await response.text();
      if (response.ok && (request.successPattern?.test(body) ?? true)) return { status: 'opened' };
      return {
        status: 'relay_failed',
        detail: `HTTP ${response.status}: ${body.slice(0, MAX_DETAIL_LENGTH)}`,
      };
    } catch (error) {
      const cause = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
      const status = UNSENT_ERROR_CODE.test(String(cause.code))
        ? 'relay_failed'
        : 'relay_unconfirmed';
      return { status, detail: cause.message || cause.code };
    }
  }
}
