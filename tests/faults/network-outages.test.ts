import { Database } from '@serambi/api/common/database/database';
import { EventBus } from '@serambi/api/common/events/event-bus';
import { StaffMailer } from '@serambi/api/modules/staff/staff-mailer';
import { addSeconds } from 'date-fns';
import { expect, test } from 'vitest';
import { createCluster } from './support/cluster';
import { createEstateClient } from './support/estate-client';
import { expectInvariants } from './support/invariants';
import { startScenario } from './support/scenario';

const ACK_TIMEOUT = { result: 'offline', reason: 'ack_timeout' };

const cluster = await createCluster();

function enqueuePushAndMail({ estateId, owner }, expiresAt) {
  const { application } = cluster.context;
  const push = {
    recipients: { residentIds: [owner.id] },
    category: 'notices',
    text: { en: { title: 'New notice', body: 'Tap to read it.' } },
    path: '/notices',
    expiresAt,
  };
  const mail = { subject: 'A door is unreachable', text: 'Check the gate.', path: '/manager' };
  return application.get(Database).runTransaction(async (tx) => {
    await application.get(EventBus).dispatch(tx, 'push.requested', push);
    await application.get(StaffMailer).mailManagers(tx, estateId, mail);
  });
}

test("the door agent's link stalls, delivers late, and is then cut", async () => {
  const scenario = await startScenario(cluster);
  const { socketServer, otherServer, estate, client, agent, agentLink } = scenario;
  const { lobby } = estate.doors;
  const pass = await client.createPass(estate.owner);

  agentLink.pauseDelivery();
  const outcomes = await Promise.all([
    createEstateClient(socketServer.url, estate).openDoor(estate.owner, lobby),
    createEstateClient(otherServer.url, estate).scanPass(pass, lobby),
  ]);
  agentLink.resumeDelivery();
  expect(outcomes).toEqual([ACK_TIMEOUT, ACK_TIMEOUT]);
  await expect
    .poll(() => agent.listCommands().filter((command) => command.doorId === lobby.id))
    .toMatchObject([{ status: 'expired' }, { status: 'expired' }]);

  agentLink.dropConnections();
  await expect.poll(() => agent.logLines.join()).toContain('Disconnected');
  await expectInvariants(scenario);
  expect(agent.relay.listPulses(lobby)).toEqual([]);
});

test('the mail server and the webhook receiver are down', async () => {
  const scenario = await startScenario(cluster);
  const { estate, client, listPushes } = scenario;
  const { owner, manager, doors } = estate;
  const { mail, webhook } = cluster;
  const requestCode = (identifier) => client.post(null, '/auth/code', { identifier });
  mail.isDown = true;
  webhook.fault = 'reset';

  const pushExpiry = addSeconds(new Date(), 1);
  await enqueuePushAndMail(estate, pushExpiry);
  await client.logDelivery();
  await requestCode(owner.email);
  await expect(requestCode(owner.mobile)).rejects.toMatchObject({ status: 503 });
  const pass = await client.createPass(owner);
  expect(await client.scanPass(pass, doors.lobby)).toEqual({ result: 'ok' });
  await expect
    .poll(() => mail.refusedAddresses)
    .toEqual(expect.arrayContaining([owner.email, manager.email]));
  await expect.poll(() => new Date() > pushExpiry).toBe(true);

  mail.isDown = false;
  webhook.fault = null;
  await requestCode(owner.mobile);
  const [code] = /\d{6}/.exec(webhook.events.find(({ type }) => type === 'sms.send').data.text);
  const device = { platform: 'android', name: 'Pixel 9' };
  expect(
    await client.post(null, '/auth/verify', { identifier: owner.mobile, code, device }),
  ).toHaveProperty('sessionToken');
  await expectInvariants(scenario);
  await expect.poll(() => mail.messages).toMatchObject([{ to: manager.email }]);
  expect(listPushes('passUsed')).toHaveLength(1);
  expect(listPushes('notices')).toEqual([]);
});
