import { MINUTE_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { createTestEstate } from '../../../dev/fixtures/create-test-estate';
import { connectDoorAgent } from '../../../dev/fixtures/door-agent';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

async function connectAndStopAgent(estate) {
  (await connectDoorAgent(api, estate.agent)).stop();
  const getAttention = () => api.createClient(estate.manager).get('/manager/attention');
  await expect
    .poll(async () => (await getAttention()).body.offlineDoors, { timeout: 10_000 })
    .toHaveLength(4);
}

test('managers get one mail for each outage that lasts five minutes', async () => {
  const estate = await createTestEstate(api, { isAgentConnected: false });
  const listMails = () => api.outbox.listMessages(estate.manager.email);
  await api
    .createClient(estate.manager)
    .patch(`/manager/doors/${estate.doors.sideGate.id}`, { isMarkedOffline: true });
  await connectAndStopAgent(estate);

  await api.advanceTime(4 * MINUTE_MS);
  expect(listMails()).toEqual([]);

  await api.advanceTime(MINUTE_MS);
  expect(listMails()).toHaveLength(1);
  expect(listMails()[0].text).toContain('- Main gate');
  expect(listMails()[0].text).not.toContain('Side gate');
  expect(api.outbox.listMessages(estate.guard.email)).toEqual([]);

  await api.advanceTime(30 * MINUTE_MS);
  expect(listMails()).toHaveLength(1);

  await connectAndStopAgent(estate);
  await api.advanceTime(5 * MINUTE_MS);
  expect(listMails()).toHaveLength(2);
});

test.each([
  ['is connected', true],
  ['is not installed yet', false],
])('nobody is mailed about an agent that %s', async (_, isAgentConnected) => {
  const { manager } = await createTestEstate(api, { isAgentConnected });
  await api.advanceTime(10 * MINUTE_MS);
  expect(api.outbox.listMessages(manager.email)).toEqual([]);
});
