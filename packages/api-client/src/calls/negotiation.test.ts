import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CallBroadcaster } from './call-broadcaster';
import { CallViewer } from './call-viewer';

const [VIDEO_TRACK, AUDIO_TRACK] = [{ kind: 'video' }, { kind: 'audio' }];
const STREAM = {
  getTracks: () => [VIDEO_TRACK, AUDIO_TRACK],
  getVideoTracks: () => [VIDEO_TRACK],
  getAudioTracks: () => [AUDIO_TRACK],
};
const METHOD_NAMES = [
  'addTrack',
  'addTransceiver',
  'close',
  'setLocalDescription',
  'setRemoteDescription',
];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createHarness() {
  const [server, socket] = [new EventEmitter(), new EventEmitter()];
  const [sentMessages, connections] = [[], []];
  socket.on('call.signal', (message) => sentMessages.push(message));
  const subscribe = (name, listener) => server.on(name, listener);
  function createPeerConnection() {
    connections.push({
      ...Object.fromEntries(METHOD_NAMES.map((name) => [name, vi.fn()])),
      connectionState: 'new',
      createOffer: async () => ({ sdp: 'offer' }),
      createAnswer: async () => ({ sdp: 'answer' }),
      getTransceivers: () =>
        STREAM.getTracks().map((track) => ({ sender: {}, receiver: { track } })),
    });
    return connections.at(-1);
  }
  async function deliverSignal(type, fields) {
    server.emit('call.signal', { ...fields, signal: { type, sdp: type } });
    await vi.advanceTimersByTimeAsync(0);
  }
  const realtime = {
    socket,
    subscribe,
    subscribeToSync: (listener) => subscribe('sync', listener),
  };
  return { options: { realtime, createPeerConnection }, sentMessages, connections, deliverSignal };
}

test('audio that is enabled before the first answer is offered after it', async () => {
  const { options, sentMessages, deliverSignal } = createHarness();
  new CallViewer({ ...options, onStateChange: vi.fn() }).enableAudio(STREAM);
  await deliverSignal('answer', { connectionId: 'of an earlier connection' });
  expect(sentMessages).toHaveLength(1);

  await deliverSignal('answer', sentMessages[0]);
  expect(sentMessages.map(({ signal }) => signal.type)).toEqual(['offer', 'offer']);
});

test('a connection that stays new fails after 10 s, and its replacement has the audio', async () => {
  const { options, connections } = createHarness();
  const onStateChange = vi.fn();
  new CallViewer({ ...options, onStateChange }).enableAudio(STREAM);
  await vi.advanceTimersByTimeAsync(9999);
  expect(onStateChange).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1001);
  expect(onStateChange).toHaveBeenLastCalledWith({
    status: 'failed',
    stream: null,
    hasVideo: false,
  });
  expect(connections[0].close).toHaveBeenCalledOnce();
  expect(connections[1].addTrack).toHaveBeenCalledWith(AUDIO_TRACK, STREAM);
});

test('a panel exchanges no audio with a phone that offers it without having answered', async () => {
  const { options, connections, deliverSignal } = createHarness();
  const onAudioTrack = vi.fn();
  const broadcaster = new CallBroadcaster({
    ...options,
    localStream: Promise.resolve(STREAM),
    onAudioTrack,
  });
  await deliverSignal('offer', { peerId: 'ringing', connectionId: 'a', isAudioAllowed: false });
  await deliverSignal('offer', { peerId: 'answering', connectionId: 'b', isAudioAllowed: true });

  expect(
    connections.map(({ addTrack }) => addTrack.mock.calls.map(([track]) => track.kind)),
  ).toEqual([['video'], ['video', 'audio']]);
  connections[0].ontrack({ track: AUDIO_TRACK });
  expect(onAudioTrack).not.toHaveBeenCalled();

  broadcaster.closeOtherLinks('answering');
  expect(connections.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});
