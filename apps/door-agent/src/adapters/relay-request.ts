import type { RelayAuth, RelayConfig } from '../config';

export interface RelayRequest {
  url: string;
  method?: string;
  headers?: Record<string, string>;
  body?: string;
  auth?: RelayAuth;
  /** Matches the body of a 2xx response from a relay that has switched. */
  successPattern?: RegExp;
}

export function buildRelayRequest(relay: RelayConfig): RelayRequest {
  switch (relay.type) {
    case 'shelly': {
      const { password } = relay;
      const path = `/rpc/Switch.Set?id=${relay.switch}&on=true&toggle_after=${relay.pulseSeconds}`;
      return {
        url: new URL(path, relay.url).href,
        auth: password ? { scheme: 'digest-sha256', username: 'admin', password } : undefined,
        successPattern: /"was_on"/,
      };
    }
    case '2n':
      return {
        url: new URL(`/api/switch/ctrl?switch=${relay.switch}&action=trigger`, relay.url).href,
        auth: relay.auth,
        // 2N reports a locked or disabled switch with status 200.
        successPattern: /"success"\s*:\s*true/,
      };
    case 'http':
      return { ...relay, url: new URL(relay.url).href };
  }
}
