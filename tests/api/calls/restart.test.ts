import { RING_DURATION_MS } from '@serambi/contracts/calls';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';
import { createCallEstate, getCurrentCall, listActivity } from './call-helpers';

const firstApi = await startTestApi();

test('calls that ring across a server restart can be answered, or are missed at 60 s', async () => {
  const answered = await createCallEstate(firstApi);
  const missed = await createCallEstate(firstApi);
  const answeredCall = await answered.panel.startCall();
  const missedCall = await missed.panel.startCall();

  await firstApi.close();
  const api = await firstApi.startPeer();
  const answeringClient = api.createClient(answered.estate.owner);
  const absentClient = api.createClient(missed.estate.owner);
  const panelSocket = await api.connectSocket(missed.panel.token);

  expect((await answeringClient.post(`/calls/${answeredCall.id}/answer`)).status).toBe(200);
  expect(await getCurrentCall(absentClient)).toMatchObject({
    id: missedCall.id,
    expiresAt: missedCall.expiresAt,
  });

  await api.advanceTime(RING_DURATION_MS);
  expect((await panelSocket.waitForEvent('panel.call.updated')).hasEnded).toBe(true);
  expect(await listActivity(absentClient)).toMatchObject([
    { id: missedCall.id, outcome: 'missed' },
  ]);
  expect((await getCurrentCall(answeringClient)).id).toBe(answeredCall.id);
});
