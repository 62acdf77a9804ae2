import { expect, test } from 'vitest';
import { getActiveCall, HOME_SCREEN, reducePanel } from './panel-reducer';

const RINGING = { id: 'first', status: 'unanswered', peerId: null, hasEnded: false };
const CLAIMED = { ...RINGING, peerId: 'phone' };
const ANSWERED = { ...CLAIMED, status: 'answered' };
const OPENED = { ...CLAIMED, status: 'door_opened' };
const ENDED = { ...OPENED, hasEnded: true };

const receiveCalls = (...calls) =>
  calls.map((call) => ({ type: 'callReceived', call })).reduce(reducePanel, HOME_SCREEN);

test('a call only moves forward, in whatever order its updates arrive', () => {
  const stages = [RINGING, CLAIMED, ANSWERED, OPENED, ENDED];
  for (const [index, later] of stages.entries()) {
    for (const earlier of stages.slice(0, index)) {
      expect(receiveCalls(RINGING, earlier, later).call).toBe(later);
      expect(receiveCalls(RINGING, later, earlier).call).toBe(later);
    }
  }
});

test('the end of an earlier call is ignored', () => {
  expect(receiveCalls(ENDED)).toBe(HOME_SCREEN);
  expect(receiveCalls({ ...RINGING, id: 'second' }, ENDED).call.id).toBe('second');
});

test('a busy unit replaces the keypad, but its second report replaces no later screen', () => {
  const action = { type: 'callReceived', call: { ...RINGING, status: 'busy', hasEnded: true } };
  expect(reducePanel({ name: 'dial' }, action).call).toBe(action.call);
  expect(reducePanel({ name: 'camera' }, action).name).toBe('camera');
});

test('a deadline ends only its own call', () => {
  const expireCall = (callId) =>
    reducePanel(receiveCalls(RINGING), { type: 'callExpired', callId });
  expect(getActiveCall(expireCall('first'))).toBeNull();
  expect(getActiveCall(expireCall('earlier'))).toBe(RINGING);
});

test('a scan’s result does not replace a later scan’s', () => {
  const screen = { name: 'scan', scanId: 'second', result: 'pending' };
  const settleScan = (scanId) =>
    reducePanel(screen, { type: 'scanSettled', scanId, result: 'no_reply' });
  expect([settleScan('first').result, settleScan('second').result]).toEqual([
    'pending',
    'no_reply',
  ]);
});
