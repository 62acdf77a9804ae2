import { SOCKET_PATH } from '@serambi/contracts/events';
import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { getToken } from '../../support/http-client';

/** Connects for the current test and records every event. Rejects when the server refuses. */
export async function connectSocket(url, credential, handshake = {}) {
  const socket = io(url, {
    path: SOCKET_PATH,
    addTrailingSlash: false,
    transports: ['websocket'],
    auth: { token: getToken(credential), ...handshake },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  const listPayloads = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  const waitForEvent = (name, isMatch = (_payload) => true) =>
    vi.waitUntil(() => listPayloads(name).find(isMatch), { timeout: 10_000, interval: 10 });
  return { socket, events, listPayloads, waitForEvent };
}
