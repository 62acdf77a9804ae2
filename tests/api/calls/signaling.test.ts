import { createHmac } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { startTestApi } from '../support/test-api';
import { createCallEstate, createPanel, getCurrentCall } from './call-helpers';

const TURN_SERVER = { urls: ['turn:127.0.0.1:3478'], secret: 'turn-secret-of-this-test' };
// Larger than a PostgreSQL notification, as a real description is.
const OFFER = { type: 'offer', sdp: 'a=rtpmap:96 VP8/90000\r\n'.repeat(500) };

const api = await startTestApi({ config: { turnServer: TURN_SERVER } });

function sendSignal({ socket }, { videoSessionId }, connectionId, fields = {}) {
  socket.emit('call.signal', { videoSessionId, connectionId, signal: OFFER, ...fields });
}

function waitForSignal(receiver, expectedId) {
  return receiver.waitForEvent('call.signal', ({ connectionId }) => connectionId === expectedId);
}

function listConnectionIds(receiver) {
  return receiver.listPayloads('call.signal').map(({ connectionId }) => connectionId);
}

test('signals pass in order between a phone and a panel on different API processes', async () => {
  const peer = await api.startPeer();
  onTestFinished(peer.close);
  const { estate, panel } = await createCallEstate(api);
  const [phone, otherPhone] = await Promise.all(
    [estate.owner, estate.tenant].map(peer.connectSocket),
  );
  const panelSocket = await api.connectSocket(panel.token);
  const call = await panel.startCall();

  const candidates = Array.from({ length: 10 }, (_, index) => ({
    type: 'candidate',
    candidate: `candidate:${index}`,
    sdpMid: '0',
    sdpMLineIndex: 0,
  }));
  for (const signal of [OFFER, ...candidates]) sendSignal(phone, call, 'first', { signal });
  await expect
    .poll(() => panelSocket.listPayloads('call.signal').map(({ signal }) => signal))
    .toEqual([OFFER, ...candidates]);

  const { peerId } = await waitForSignal(panelSocket, 'first');
  sendSignal(panelSocket, call, 'first', { peerId, signal: { type: 'answer', sdp: 'v=0' } });
  expect((await waitForSignal(phone, 'first')).signal).toEqual({ type: 'answer', sdp: 'v=0' });
  expect(listConnectionIds(otherPhone)).toEqual([]);
});

test('only the unit’s phones reach the panel, and only the one that answered gets audio', async () => {
  const { estate, owner, panel } = await createCallEstate(api);
  const { estateId } = estate;
  const { unitId } = estate.owner;
  const applicant = await createResident(api, {
    estateId,
    unitId,
    name: 'Aaron',
    status: 'pending',
  });
  const sidePanel = await createPanel(api, estate, estate.doors.sideGate);
  const [panelSocket, ownerPhone, tenantPhone, ...outsiders] = await Promise.all(
    [
      panel.token,
      estate.owner,
      estate.tenant,
      estate.neighbors[0],
      applicant,
      estate.manager,
      sidePanel.token,
    ].map(api.connectSocket),
  );
  const call = await panel.startCall();

  sendSignal(ownerPhone, call, 'preview');
  const { peerId, isAudioAllowed } = await waitForSignal(panelSocket, 'preview');
  expect(isAudioAllowed).toBe(false);
  for (const outsider of outsiders) sendSignal(outsider, call, 'outsider', { peerId });
  for (const payload of [null, 'text', { videoSessionId: 'invalid' }]) {
    ownerPhone.socket.emit('call.signal', payload);
  }

  await owner.post(`/calls/${call.id}/answer`);
  sendSignal(tenantPhone, call, 'late', { peerId });
  await getCurrentCall(owner);
  sendSignal(ownerPhone, call, 'answered');
  expect((await waitForSignal(panelSocket, 'answered')).isAudioAllowed).toBe(true);
  expect(listConnectionIds(panelSocket)).toEqual(['preview', 'answered']);
  expect(listConnectionIds(ownerPhone)).toEqual([]);
});

test('TURN credentials are signed with the shared secret and expire after 10 minutes', async () => {
  const { owner, panel } = await createCallEstate(api);
  api.clock.freezeAt('2031-01-01T00:00:00Z');
  const { videoSessionId } = await panel.startCall();

  const username = `${Date.parse('2031-01-01T00:10:00Z') / 1000}:${videoSessionId}`;
  const credential = createHmac('sha1', TURN_SERVER.secret).update(username).digest('base64');
  expect((await getCurrentCall(owner)).iceServers).toEqual([
    { urls: TURN_SERVER.urls, username, credential },
  ]);
});
