import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getEnding, isCallActive, isRinging, reduceCall } from './call-reducer';

const CALL = { id: 'first', outcome: 'ringing', claimedBy: null, expiresAt: 'ring deadline' };

const createUpdate = (changes = {}) => ({ type: 'received', call: { ...CALL, ...changes } });
const createEvent = (type, fields = {}) => ({ type, callId: CALL.id, ...fields });

const RING = createUpdate();
const NO_CALL = { type: 'received', call: null };
const CLAIMED = createUpdate({
  outcome: 'answered',
  claimedBy: 'this_device',
  expiresAt: 'talk deadline',
});
const OPENED = createUpdate({
  outcome: 'door_opened',
  claimedBy: 'this_device',
  expiresAt: 'door deadline',
});
const CLAIMED_ELSEWHERE = createUpdate({ outcome: 'answered', claimedBy: 'other_device' });
const ANSWER = ['answerRequested', 'answerSucceeded'];
const OPEN = ['openRequested', 'openSucceeded'];

/** A string stands for the event of that type. */
function reduceActions(...actions) {
  return actions
    .map((action) => (typeof action === 'string' ? createEvent(action) : action))
    .reduce(reduceCall, null);
}

test('a call rings until the resident acts on it', () => {
  expect(isRinging(reduceActions(RING))).toBe(true);
  for (const action of ['answerRequested', 'openRequested', 'dismissed']) {
    expect(isRinging(reduceActions(RING, action))).toBe(false);
  }
  expect(reduceActions(RING, ...ANSWER).phase).toBe('talking');
});

test.each([
  ['the ring times out', ['ended'], 'missed'],
  ['the panel hangs up', [createEvent('ended', { outcome: 'missed' })], 'missed'],
  ['a reconnection finds no call', [NO_CALL], 'missed'],
  ['another device answers', ['answeredElsewhere'], 'answeredElsewhere'],
  ['another device answers first', ['answerRequested', 'answeredElsewhere'], 'answeredElsewhere'],
  ['a reconnection finds it answered', [CLAIMED_ELSEWHERE], 'answeredElsewhere'],
  ['only its end arrives', [createEvent('ended', { outcome: 'door_opened' })], 'answeredElsewhere'],
  ['talk time runs out', [...ANSWER, createEvent('ended', { outcome: 'answered' })], 'ended'],
  ['the door opened', [...ANSWER, ...OPEN, 'ended'], 'doorOpened'],
  ['the door opens after the end', ['openRequested', 'ended', 'openSucceeded'], 'doorOpened'],
])('the ending when %s', (_name, actions, expectedEnding) => {
  const state = reduceActions(RING, ...actions);
  expect([state.phase, getEnding(state)]).toEqual(['ended', expectedEnding]);
});

test('a failed answer rings again, and the next attempt clears its error', () => {
  const actions = [RING, 'answerRequested', createEvent('answerFailed', { errorText: 'Offline' })];
  expect(reduceActions(...actions)).toMatchObject({ phase: 'preview', errorText: 'Offline' });
  expect(reduceActions(...actions, ...ANSWER)).toMatchObject({ phase: 'talking', errorText: null });
});

test('after an offline door the call is silent, and can be answered or opened again', () => {
  const actions = [
    RING,
    'openRequested',
    CLAIMED,
    createEvent('openFailed', { errorText: 'Unreachable' }),
  ];
  expect(reduceActions(...actions)).toMatchObject({ door: 'closed', errorText: 'Unreachable' });
  expect(isRinging(reduceActions(...actions))).toBe(false);
  expect(reduceActions(...actions, ...ANSWER, ...OPEN)).toMatchObject({
    phase: 'talking',
    door: 'opened',
  });
});

test('the server’s event shows an opened door whose response was lost', () => {
  const failure = createEvent('openFailed', { errorText: 'No reply' });
  for (const actions of [
    [OPENED, failure],
    [failure, OPENED],
  ]) {
    expect(reduceActions(RING, 'openRequested', ...actions)).toMatchObject({
      door: 'opened',
      errorText: null,
    });
  }
});

test('an update that arrives late does not restore an earlier deadline', () => {
  expect(reduceActions(RING, CLAIMED, RING).call.expiresAt).toBe('talk deadline');
  expect(reduceActions(RING, OPENED, CLAIMED).call.expiresAt).toBe('door deadline');
});

test('a starting app resumes its own call silently, and ignores another device’s', () => {
  const state = reduceActions(CLAIMED);
  expect([state.phase, isRinging(state)]).toEqual(['preview', false]);
  expect(reduceActions(CLAIMED_ELSEWHERE)).toBeNull();
});

test('a new call replaces the last one, whose events no longer apply', () => {
  const state = reduceActions(RING, 'dismissed', createUpdate({ id: 'second' }), 'ended');
  expect([state.call.id, isRinging(state)]).toEqual(['second', true]);
});

test('nothing revives a call that has ended or been dismissed', () => {
  const actions = [
    RING,
    NO_CALL,
    CLAIMED,
    OPENED,
    ...ANSWER,
    ...OPEN,
    'answerFailed',
    'openFailed',
  ];
  const sequence = fc.array(fc.constantFrom(...actions));
  const ending = fc.constantFrom('ended', 'dismissed', 'answeredElsewhere');
  fc.assert(
    fc.property(sequence, ending, sequence, (before, endAction, after) => {
      expect(isCallActive(reduceActions(RING, ...before, endAction, ...after))).toBe(false);
    }),
    { seed: 1 },
  );
});
