import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback. While `receiver.isDown`, it refuses each recipient by address. */
export async function startMailReceiver() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      if (!receiver.isDown) return done();
      receiver.refusedAddresses.push(address);
      done(Object.assign(new Error(`${address} is unavailable`), { responseCode: 421 }));
    },
    async onData(stream, { envelope }, done) {
      receiver.messages.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const receiver = {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    isDown: false,
    messages: [],
    refusedAddresses: [],
    close: () => server.close(),
  };
  return receiver;
}
