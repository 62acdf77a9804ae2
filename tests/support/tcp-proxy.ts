import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy to the test API that can hold the server's bytes and deliver them late. */
export async function startTcpProxy(getTargetUrl) {
  const links = [];
  const server = createServer({ noDelay: true }, (client) => {
    const port = Number(new URL(getTargetUrl()).port);
    const upstream = connect({ host: '127.0.0.1', port, noDelay: true });
    client.on('error', () => upstream.destroy()).pipe(upstream);
    upstream.on('error', () => client.destroy()).pipe(client);
    links.push({ client, upstream });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    for (const link of links.splice(0)) {
      link.client.destroy();
      link.upstream.destroy();
    }
  }
  onTestFinished(() => {
    dropConnections();
    server.close();
  });

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    dropConnections,
    pauseDelivery() {
      for (const { upstream, client } of links) upstream.unpipe(client);
    },
    resumeDelivery() {
      for (const { upstream, client } of links) upstream.pipe(client);
    },
  };
}
