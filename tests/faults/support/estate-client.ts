import { randomUUID } from 'node:crypto';
import { createApiClient, createFixedCredentials, RealtimeClient } from '@serambi/api-client';
import { OPEN_REQUEST_LIFETIME_MS } from '@serambi/contracts/doors';
import { onTestFinished } from 'vitest';
import { HOUSEHOLD_ADDRESS } from '../../api/calls/call-helpers';
import { getToken } from '../../support/http-client';
import { createPassInputs } from '../../support/pass-inputs';

/** The requests of an estate's people and devices, through the apps' own API client. */
export function createEstateClient(serverUrl, estate) {
  const { buildPassInput, getTimestamp } = createPassInputs(estate);
  const createApi = (credential) =>
    createApiClient({ serverUrl, credentials: createFixedCredentials(getToken(credential)) });
  const sendRequest = async (credential, method, path, body?) =>
    (await createApi(credential).http[method](path, { body })).data;
  const post = (credential, path, body = {}) => sendRequest(credential, 'POST', path, body);
  const buildOpenRequest = () => ({ expiresAt: getTimestamp(OPEN_REQUEST_LIFETIME_MS) });

  return {
    sendRequest,
    post,
    createPass: (resident) => post(resident, '/passes', buildPassInput()),
    openDoor: (resident, door) => post(resident, `/doors/${door.id}/open`, buildOpenRequest()),
    scanPass: ({ code }, door, scanId = randomUUID()) =>
      post(door.readerToken, '/hardware/scans', { scanId, code, ...buildOpenRequest() }),
    logDelivery: () =>
      post(estate.guard, '/guard/logs', {
        ...HOUSEHOLD_ADDRESS,
        type: 'delivery',
        note: 'Parcel from the pharmacy',
      }),
    /** Keeps a socket connected for the current test, and records what it receives. */
    connectDevice(credential) {
      const realtime = new RealtimeClient(createApi(credential));
      const device = { socket: realtime.socket, events: [], syncCount: 0 };
      realtime.socket.onAny((name, payload) => device.events.push({ name, ...payload }));
      realtime.subscribeToSync(() => device.syncCount++);
      realtime.connect();
      onTestFinished(() => realtime.disconnect());
      return device;
    },
  };
}
