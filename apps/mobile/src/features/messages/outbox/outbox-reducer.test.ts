import { describe, expect, it } from 'vitest';
import { findNextMessage, reduceOutbox, storedOutboxSchema } from './outbox-reducer';

const addMessage = (key) => ({
  type: 'added',
  message: { key, conversationId: 'sofa', body: 'OK', photoId: null, afterSequence: 5 },
});
const receiveMessage = (overrides = {}, conversationId = 'sofa') => ({
  type: 'messagesReceived',
  conversationId,
  messages: [{ type: 'text', body: 'OK', photo: null, isMine: true, sequence: 6, ...overrides }],
});
const startAttempt = (key) => ({ type: 'attemptStarted', key });
const failAttempt = (key) => ({ type: 'attemptFailed', key, errorText: 'No connection' });
const applyActions = (...actions) => actions.reduce(reduceOutbox, []);

describe('reduceOutbox', () => {
  it('keeps a failed message with its reason, and retries it at the same index', () => {
    const actions = [addMessage('a'), addMessage('b'), failAttempt('a')];
    expect(applyActions(...actions)[0]).toMatchObject({
      status: 'failed',
      errorText: 'No connection',
    });
    expect(applyActions(...actions, { type: 'requeued', key: 'a' })).toMatchObject([
      { key: 'a', status: 'queued', errorText: null },
      { key: 'b' },
    ]);
  });

  it('removes a message whose response was lost, once the server lists it', () => {
    expect(applyActions(addMessage('a'), failAttempt('a'), receiveMessage())).toEqual([]);
    expect(applyActions(addMessage('a'), receiveMessage(), failAttempt('a'))).toEqual([]);
  });

  it('confirms one of two identical messages, however often its copy is received', () => {
    expect(
      applyActions(addMessage('a'), addMessage('b'), receiveMessage(), receiveMessage()),
    ).toMatchObject([{ key: 'b' }]);
  });

  it.each([
    ['an earlier message', receiveMessage({ sequence: 5 })],
    ["the peer's message", receiveMessage({ isMine: false })],
    ['another text', receiveMessage({ body: 'No' })],
    ['a photo', receiveMessage({ photo: { id: 'photo' } })],
    ['another conversation', receiveMessage({}, 'guitar')],
  ])('does not take %s as a confirmation', (_, action) => {
    const outbox = applyActions(addMessage('a'));
    expect(reduceOutbox(outbox, action)).toBe(outbox);
  });

  it('restores a message in flight as failed, and a queued one as queued', () => {
    const outbox = applyActions(addMessage('a'), addMessage('b'), startAttempt('a'));
    expect(storedOutboxSchema.parse(outbox)).toMatchObject([
      { key: 'a', status: 'failed' },
      { key: 'b', status: 'queued' },
    ]);
  });
});

describe('findNextMessage', () => {
  it.each([
    ['the oldest queued message', [], 'a'],
    ['nothing during an attempt', [startAttempt('a')], undefined],
    ['the message after a failed one', [startAttempt('a'), failAttempt('a')], 'b'],
  ])('returns %s', (_, actions, expectedKey) => {
    const outbox = applyActions(addMessage('a'), addMessage('b'), ...actions);
    expect(findNextMessage(outbox)?.key).toBe(expectedKey);
  });
});
