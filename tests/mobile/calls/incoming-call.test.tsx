import { writePreferences } from '@serambi/mobile/src/common/preferences/preferences';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform, Vibration } from 'react-native';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import { io } from 'socket.io-client';
import { createMemoryStorage, renderApp, SESSION } from '../support/render-app';

const { InCallManager } = NativeModules;
const ICE_SERVER = { urls: ['turn:127.0.0.1'], username: 'name', credential: 'password' };

function createCall(remainingMs, fields = {}) {
  return {
    id: 'first',
    videoSessionId: 'session',
    iceServers: [ICE_SERVER],
    panelName: 'Gate panel',
    doorName: 'Main gate',
    unitLabel: 'Blk 12 #05-12',
    outcome: 'ringing',
    claimedBy: null,
    expiresAt: new Date(Date.now() + remainingMs).toISOString(),
    ...fields,
  };
}

const getLastResult = (mock) => mock.mock.results.at(-1).value;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const emitEvent = (name, payload) => act(async () => getLastResult(io).emit(name, payload));

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Starts the app 10 s into a ring, with a panel that answers every offer. */
async function startRingingApp({ responses = {}, ...options } = {}) {
  const createSocket = io.getMockImplementation();
  io.mockImplementationOnce(() => {
    const socket = createSocket();
    const deliverEvent = socket.emit.bind(socket);
    const signal = { type: 'answer', sdp: 'answer' };
    socket.emit = (name, payload) =>
      deliverEvent(name, name === 'call.signal' ? { ...payload, signal } : payload);
    return socket;
  });
  await renderApp({
    ...options,
    responses: {
      'GET /calls/current': () => ({ call: createCall(50_000) }),
      'POST /calls/first/answer': () =>
        createCall(180_000, { outcome: 'answered', claimedBy: 'this_device' }),
      ...responses,
    },
  });
  await screen.findByText('Calling Blk 12 #05-12');
}

async function connectVideo() {
  const connection = getLastResult(RTCPeerConnection);
  await act(async () => {
    connection.ontrack({ track: { kind: 'video' }, streams: [{ toURL: () => 'remote-stream' }] });
    connection.connectionState = 'connected';
    connection.onconnectionstatechange();
  });
  await advanceTime(1000);
  return connection;
}

test('a locked app rings and vibrates for the time that is left', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  await startRingingApp({ session: { ...SESSION, isBiometricEnabled: true } });
  if (Platform.OS === 'ios') {
    expect(InCallManager.startRingtone).toHaveBeenCalledWith('_DEFAULT_', 'default');
    expect(vibrate).toHaveBeenCalledTimes(1);
  } else {
    expect(InCallManager.startRingtoneWithVibration).toHaveBeenCalledWith(
      '_DEFAULT_',
      60,
      expect.any(Array),
    );
  }

  await advanceTime(48_000);
  expect(screen.getByText(/Video and sound can’t connect/)).toBeOnTheScreen();
  expect(InCallManager.stopRingtone).not.toHaveBeenCalled();
  await advanceTime(2000);
  expect(screen.getByText('Missed call')).toBeOnTheScreen();
  expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
  for (const { value } of RTCPeerConnection.mock.results) expect(value.close).toHaveBeenCalled();
});

test('the ringtone sounds only while the app is in the foreground', async () => {
  const startRingtone =
    Platform.OS === 'ios' ? InCallManager.startRingtone : InCallManager.startRingtoneWithVibration;
  await startRingingApp();

  await act(async () => focusManager.setFocused(false));
  expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
  await act(async () => focusManager.setFocused(true));
  expect(startRingtone).toHaveBeenCalledTimes(2);
});

test('the picture is cropped only at its sides', async () => {
  await startRingingApp();
  await connectVideo();
  const getVideo = () => screen.UNSAFE_getByType(RTCView);
  fireEvent(screen.getByLabelText('Live video of the visitor'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  expect(getVideo().props).toMatchObject({ streamURL: 'remote-stream', objectFit: 'contain' });

  for (const [width, expectedFit] of [
    [1280, 'cover'],
    [540, 'cover'],
    [200, 'contain'],
  ]) {
    fireEvent(getVideo(), 'dimensionsChange', { nativeEvent: { width, height: 720 } });
    expect(getVideo().props.objectFit).toBe(expectedFit);
  }
});

test('the microphone and the loudspeaker are used from the answer until the end', async () => {
  await startRingingApp();
  const connection = await connectVideo();
  expect(RTCPeerConnection).toHaveBeenCalledWith(
    expect.objectContaining({ iceServers: [ICE_SERVER] }),
  );
  expect(connection.addTransceiver.mock.calls).toEqual([['video', { direction: 'recvonly' }]]);
  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();

  await pressButton('Answer audio');
  expect(mediaDevices.getUserMedia.mock.calls).toEqual([[{ audio: true }]]);
  expect(InCallManager.start).toHaveBeenCalledWith('video', true, '');
  const microphone = await getLastResult(mediaDevices.getUserMedia);
  const [track] = microphone.getAudioTracks();
  expect(connection.addTrack).toHaveBeenCalledWith(track, microphone);
  await pressButton('Mute');
  expect(track.enabled).toBe(false);

  await emitEvent('call.ended', { callId: 'first', outcome: 'answered' });
  expect(screen.getByText('Call ended')).toBeOnTheScreen();
  for (const mock of [microphone.release, connection.close, InCallManager.stop]) {
    expect(mock).toHaveBeenCalledTimes(1);
  }
});

test('Open door ignores a tap as the call appears, and two taps send one request', async () => {
  const openDoor = jest.fn(() => ({ result: 'ok' }));
  await startRingingApp({ responses: { 'POST /calls/first/open': openDoor } });
  await pressButton('Open door');
  expect(openDoor).not.toHaveBeenCalled();

  await advanceTime(1000);
  const button = screen.getByRole('button', { name: 'Open door' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(await screen.findByText('Main gate opened')).toBeOnTheScreen();
  expect(openDoor.mock.calls).toEqual([[{ expiresAt: expect.any(String) }]]);
});

test('Decline tells the server, and the call does not ring again', async () => {
  const declineCall = jest.fn(() => ({}));
  await startRingingApp({ responses: { 'POST /calls/first/decline': declineCall } });
  await advanceTime(1000);
  await pressButton('Decline');
  await emitEvent('call.ringing', createCall(49_000));

  expect(declineCall).toHaveBeenCalledTimes(1);
  expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Gate panel')).toBeNull();
});

test('the called unit is in the language of the app', async () => {
  const storage = { ...createMemoryStorage(), getAllKeys: async () => [] };
  await writePreferences(storage, { appearance: 'system', language: 'ms' });
  await renderApp({
    adapters: { storage },
    responses: { 'GET /calls/current': () => ({ call: createCall(50_000) }) },
  });
  expect(await screen.findByText('Memanggil Blok 12 #05-12')).toBeOnTheScreen();
});
