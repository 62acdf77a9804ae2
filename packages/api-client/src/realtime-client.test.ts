import { once } from 'node:events';
import { createServer } from 'node:http';
import { SOCKET_PATH } from '@serambi/contracts/events';
import { Server } from 'socket.io';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiError, NetworkError, RealtimeClient, TokenSession } from '.';

const VALID_TOKENS = { sessionToken: 'valid', refreshToken: 'next' };

async function connectClient(sessionToken, refreshTokens = vi.fn()) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server = new Server(httpServer, { path: SOCKET_PATH, addTrailingSlash: false });
  server.use(({ handshake }, next) =>
    next(
      handshake.auth.token === VALID_TOKENS.sessionToken ? undefined : new Error('unauthenticated'),
    ),
  );
  let onRevoked;
  const revocation = new Promise((resolve) => {
    onRevoked = resolve;
  });
  const client = new RealtimeClient({
    serverUrl: `http://127.0.0.1:${httpServer.address().port}`,
    credentials: new TokenSession(
      { sessionToken, refreshToken: 'first' },
      { refreshTokens, saveTokens: async () => {}, onRevoked },
    ),
  });
  onTestFinished(() => {
    client.disconnect();
    return server.close();
  });
  client.connect();
  const waitForSync = () => new Promise((resolve) => client.subscribeToSync(resolve));
  return { server, client, revocation, waitForSync };
}

describe('RealtimeClient', { timeout: 30_000 }, () => {
  it('reconnects and requests a refetch after the server closes the socket', async () => {
    const { server, client, waitForSync } = await connectClient('valid');
    await waitForSync();
    const firstSocketId = client.socket.id;
    server.disconnectSockets(true);
    await waitForSync();
    expect(client.socket.id).not.toBe(firstSocketId);
  });

  it('renews an expired token, even if the first refresh is lost', async () => {
    const refreshTokens = vi
      .fn()
      .mockRejectedValueOnce(new NetworkError('timeout'))
      .mockResolvedValue(VALID_TOKENS);
    const { waitForSync } = await connectClient('expired', refreshTokens);
    await waitForSync();
    expect(refreshTokens).toHaveBeenCalledTimes(2);
  });

  it('ends the session when the device is revoked', async () => {
    const refreshTokens = vi
      .fn()
      .mockRejectedValue(new ApiError({ status: 401, code: 'unauthenticated' }));
    const { client, revocation } = await connectClient('revoked', refreshTokens);
    await revocation;
    expect(client.socket.active).toBe(false);
  });
});
