import { createPinoLogger } from '@serambi/api/adapters/pino-logger';
import { WebhookSender } from '@serambi/api/adapters/webhook-sender';
import { Database } from '@serambi/api/common/database/database';
import { EventBus } from '@serambi/api/common/events/event-bus';
import { DAY_MS, MINUTE_MS } from '@serambi/contracts/common';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { signInResident } from '../../../dev/fixtures/accounts';
import { startWebhookReceiver } from '../../support/webhook-receiver';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';

const receiver = await startWebhookReceiver();
const webhookSender = new WebhookSender(receiver.url, receiver.secret);
const api = await startTestApi({
  adapters: { pushSender: webhookSender, logger: createPinoLogger('silent') },
});
afterAll(() => receiver.close());

const TEXT = {
  en: { title: 'Hello', body: 'English' },
  zh: { title: '你好', body: '中文' },
  ms: { title: 'Helo', body: 'Melayu' },
};

let estate;
beforeEach(async () => {
  receiver.status = 204;
  estate = await api.createEstate();
});

async function requestPush(overrides = {}, afterDispatch = () => {}) {
  const request = {
    recipients: { unitId: estate.owner.unitId },
    category: 'notices',
    text: TEXT,
    path: '/notices',
    ...overrides,
  };
  await api.application.get(Database).runTransaction(async (tx) => {
    await api.application.get(EventBus).dispatch(tx, 'push.requested', request);
    afterDispatch();
  });
  await api.waitForJobs();
}

function listReceived({ token }) {
  return receiver.events.filter((event) => event.data.token === token);
}

test('each device of the unit receives a signed push in its own language', async () => {
  const owner = await registerPushDevice(api, estate.owner);
  const tenant = await registerPushDevice(api, estate.tenant, { language: 'zh' });
  const neighbor = await registerPushDevice(api, estate.neighbors[0]);

  await requestPush({ category: 'calls', urgency: 'urgent', collapseId: 'call-1', path: '/' });

  expect(listReceived(owner)).toMatchObject([
    {
      type: 'push.send',
      data: {
        platform: 'ios',
        title: 'Hello',
        priority: 'high',
        interruptionLevel: 'time-sensitive',
        collapseId: 'call-1',
        channel: 'calls',
        data: { category: 'calls', path: '/' },
      },
    },
  ]);
  expect(listReceived(tenant)).toMatchObject([{ data: TEXT.zh }]);
  expect(listReceived(neighbor)).toEqual([]);
});

test('a muted category stops only its own pushes', async () => {
  const client = api.createClient(estate.owner);
  const device = await registerPushDevice(api, estate.owner);
  await client.put('/prefs', { visitorsDeliveries: false });
  await client.put('/prefs', { calls: true });
  expect((await client.get('/prefs')).body).toEqual({
    calls: true,
    notices: true,
    visitorsDeliveries: false,
    passUsed: true,
  });

  for (const category of ['visitorsDeliveries', 'passUsed', 'community'])
    await requestPush({ category });

  expect(listReceived(device).map((event) => event.data.channel)).toEqual([
    'passUsed',
    'community',
  ]);
});

test('a transaction that rolls back sends nothing', async () => {
  const device = await registerPushDevice(api, estate.owner);
  await expect(
    requestPush({}, () => {
      throw new Error('Rolled back');
    }),
  ).rejects.toThrow('Rolled back');
  await api.waitForJobs();
  expect(listReceived(device)).toEqual([]);
});

test.each([429, 503])('status %i is retried under the same id', async (status) => {
  const device = await registerPushDevice(api, estate.owner);
  receiver.status = status;
  await requestPush();
  receiver.status = 204;
  await api.advanceTime(MINUTE_MS);

  const webhookIds = listReceived(device).map((event) => event.webhookId);
  expect(webhookIds.length).toBeGreaterThan(1);
  expect(new Set(webhookIds).size).toBe(1);
});

test('retries stop at the expiry', async () => {
  const device = await registerPushDevice(api, estate.owner);
  receiver.status = 500;
  await requestPush();
  const attemptCount = listReceived(device).length;
  await api.advanceTime(DAY_MS);
  expect(listReceived(device)).toHaveLength(attemptCount);
});

test('a token that the relay reports invalid is deleted', async () => {
  const device = await registerPushDevice(api, estate.owner);
  receiver.status = 410;
  await requestPush();
  await requestPush();
  expect(listReceived(device)).toHaveLength(1);
});

test('a token that a second account registers leaves the first', async () => {
  const device = await registerPushDevice(api, estate.owner);
  await registerPushDevice(api, estate.neighbors[0], device);
  await requestPush();
  await requestPush({ recipients: { residentIds: [estate.neighbors[0].id] }, path: '/more' });
  expect(listReceived(device).map((event) => event.data.data.path)).toEqual(['/more']);
});

test('a revoked device receives nothing', async () => {
  const tablet = await registerPushDevice(api, await signInResident(api, estate.owner.id));
  await api.createClient(estate.owner).post('/devices/revoke-others');
  await requestPush();
  expect(listReceived(tablet)).toEqual([]);
});

test('an SMS is posted signed, and a refusal is an error', async () => {
  const message = { to: '+6591234567', text: 'Hello' };
  await webhookSender.sendSms(message);
  expect(receiver.events.at(-1)).toMatchObject({ type: 'sms.send', data: message });
  receiver.status = 500;
  await expect(webhookSender.sendSms(message)).rejects.toThrow('status 500');
});
