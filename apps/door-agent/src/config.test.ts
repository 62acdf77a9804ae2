import { expect, test } from 'vitest';
import { parseAgentConfig } from './config';

const RELAY = { type: 'shelly', url: 'http://127.0.0.1', switch: 0, pulseSeconds: 3 };
const DOOR = { id: '0b9f3c1e-6a55-4c1d-9d0e-2f6f1f7a8b90', name: '正门', relay: RELAY };
const config = { serverUrl: 'https://serambi.example', token: 'hardware_example', doors: [DOOR] };
const replaceRelay = (values) => ({ doors: [{ ...DOOR, relay: values }] });

test('a file with a byte order mark and CRLF gives the same configuration', () => {
  const content = `\uFEFF${JSON.stringify(config, null, 2).replaceAll('\n', '\r\n')}`;

  expect(parseAgentConfig(Buffer.from(content))).toEqual(config);
});

test.each([
  ['token', { token: ' ' }],
  ['serverUrl', { serverUrl: 'http://serambi.example' }],
  ['serverUrl', { serverUrl: 'serambi.example' }],
  ['each door id once', { doors: [DOOR, { ...DOOR, id: DOOR.id.toUpperCase() }] }],
  ['doors[0].relay.url', replaceRelay({ ...RELAY, url: 'http://admin:secret@127.0.0.1' })],
  ['doors[0].relay.pulseSeconds', replaceRelay({ ...RELAY, pulseSeconds: 0 })],
  ['"pasword"', replaceRelay({ ...RELAY, pasword: 'secret' })],
  ['doors[0].relay.body', replaceRelay({ type: 'http', url: RELAY.url, body: 'on' })],
])('an invalid file gives a message with %s', (expectedText, values) => {
  expect(() => parseAgentConfig(Buffer.from(JSON.stringify({ ...config, ...values })))).toThrow(
    expectedText,
  );
});
