import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { API_BASE_PATH } from '@serambi/contracts/common';
import { RESIDENT_LOGINS, STAFF_LOGINS } from '../../../dev/sample/test-logins';
import { createHttpClient, getSuccessBody } from '../../support/http-client';
import { startServer } from './server';

function createApiControl(server) {
  const callDevRoute = (method, path, body?) =>
    createHttpClient(`${server.url}/dev`).sendRequest(method, path, body).then(getSuccessBody);
  return {
    ...server,
    callDevRoute,
    createClient: (credential?) => createHttpClient(server.url + API_BASE_PATH, credential),
    createEstate: () => callDevRoute('POST', '/estates'),
    createResident: (values) => callDevRoute('POST', '/residents', values),
    /** Returns the account with the tokens of one more device. */
    addDevice: async (account, name?) => ({
      ...account,
      ...(await callDevRoute('POST', `/residents/${account.id}/devices`, { name })),
    }),
  };
}

export const test = base.extend({
  /** Overrides of the API's configuration. */
  serverConfig: [{}, { scope: 'worker' }],

  api: [
    async ({ serverConfig }, use) => {
      const server = await startServer(serverConfig);
      await use(createApiControl(server));
      await server.stopServer();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The sample estate's test logins. A worker's tests share it, so they only read it. */
  sample: [
    async ({ api }, use) => {
      if (!api.hasSample) await api.callDevRoute('POST', '/sample');
      const accounts = {};
      for (const key of Object.keys({ ...RESIDENT_LOGINS, ...STAFF_LOGINS })) {
        accounts[key] = await api.callDevRoute('POST', `/logins/${key}`);
      }
      await use(accounts);
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  estate: async ({ api }, use) => use(await api.createEstate()),

  /** The server's clock, which returns to the system time after the test. */
  clock: async ({ api }, use) => {
    await use({ advanceBy: (advanceMs) => api.callDevRoute('POST', '/clock', { advanceMs }) });
    await api.callDevRoute('DELETE', '/clock');
  },

  outbox: async ({ api }, use) => {
    const listMessages = async (to) =>
      (await api.callDevRoute('GET', `/messages?to=${encodeURIComponent(to)}`)).items;
    const returnedCodeCounts = new Map();
    /** Resolves to the newest code for `to`, once there is one that no earlier call returned. */
    async function waitForCode(to) {
      const listCodes = async () =>
        (await listMessages(to)).flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
      await expect
        .poll(async () => (await listCodes()).length, `Expected a new code for ${to}`)
        .toBeGreaterThan(returnedCodeCounts.get(to) ?? 0);
      const codes = await listCodes();
      returnedCodeCounts.set(to, codes.length);
      return codes[0];
    }
    await use({ listMessages, waitForCode });
  },

  /** Each function takes a door of `estate.doors`. */
  hardware: async ({ api, estate }, use) => {
    await use({
      scanCode: (door, code) =>
        api
          .createClient(door.readerToken)
          .post('/hardware/scans', { scanId: randomUUID(), code })
          .then(getSuccessBody),
      setOnline: (door, isOnline) => api.callDevRoute('PUT', `/doors/${door.id}`, { isOnline }),
      async getPulseCount(door) {
        const { items } = await api.callDevRoute('GET', `/doors?estateId=${estate.estateId}`);
        return items.find(({ id }) => id === door.id).pulseCount;
      },
    });
  },
});
