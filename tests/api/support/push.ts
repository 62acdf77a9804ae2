import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

/** Registers a push token. `listPushes` waits for the queue and returns the oldest push first. */
export async function registerPushDevice(
  api,
  account,
  { language = 'en', token = randomUUID() } = {},
) {
  const response = await api
    .createClient(account)
    .put('/devices/current/push-token', { token, language });
  expect(response.status).toBe(204);
  async function listPushes() {
    await api.waitForJobs();
    return api.outbox
      .listMessages(token)
      .map((message) => message.push)
      .reverse();
  }
  return { token, listPushes };
}
