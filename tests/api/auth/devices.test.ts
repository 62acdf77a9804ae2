import { expect, test } from 'vitest';
import { signInResident } from '../../../dev/fixtures/accounts';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

test('revoking other devices ends their sessions and sockets on every instance', async () => {
  const peer = await api.startPeer();
  const { owner, tenant } = await api.createEstate();
  const tablet = await signInResident(api, owner.id, 'iPad');
  const { socket } = await peer.connectSocket(tablet);

  expect((await api.createClient(owner).post('/devices/revoke-others')).status).toBe(204);

  expect((await peer.createClient(tablet).get('/devices')).body.code).toBe('unauthenticated');
  await expect.poll(() => socket.connected).toBe(false);
  await expect(peer.connectSocket(tablet)).rejects.toThrow('unauthenticated');
  expect((await api.createClient(owner).get('/devices')).body).toMatchObject({
    items: [{ name: 'iPhone 16', isCurrent: true }],
    nextCursor: null,
  });
  expect((await api.createClient(tenant).get('/devices')).status).toBe(200);
});
