import { EventEmitter, once } from 'node:events';
import { RING_DURATION_MS } from '@serambi/contracts/calls';
import { expect, onTestFinished, test } from 'vitest';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import { createCallEstate, HOUSEHOLD_ADDRESS } from './call-helpers';

const WORKER_COUNT = 8;

const pushes = [];
const receiver = new EventEmitter();
const recovery = once(receiver, 'recovered');
async function sendPush(push) {
  pushes.push(push);
  if (push.channel !== 'calls') await recovery;
  return 'accepted';
}
const api = await startTestApi({ adapters: { pushSender: { sendPush } } });

test('a call rings and times out while other sends occupy every worker', async () => {
  onTestFinished(() => void receiver.emit('recovered'));
  const { estate, panel } = await createCallEstate(api);
  await registerPushDevice(api, estate.owner);
  const phone = await api.connectSocket(estate.owner);
  const delivery = { ...HOUSEHOLD_ADDRESS, type: 'delivery', note: '' };
  for (let index = 0; index <= WORKER_COUNT; index++) {
    await api.createClient(estate.guard).post('/guard/logs', delivery);
  }
  await expect.poll(() => pushes).toHaveLength(WORKER_COUNT);

  await panel.startCall();
  await expect.poll(() => pushes.at(-1)).toMatchObject({ channel: 'calls', priority: 'high' });
  const queueDrain = api.advanceTime(RING_DURATION_MS);
  expect(await phone.waitForEvent('call.ended')).toMatchObject({ outcome: 'missed' });
  await expect
    .poll(() => pushes.slice(WORKER_COUNT))
    .toMatchObject([{ channel: 'calls' }, { channel: 'calls' }]);

  receiver.emit('recovered');
  await queueDrain;
});
