import { expect, test } from 'vitest';
import { parseEnvironment } from './environment';
import { createProductionAdapters } from './production-setup';

const TURN_SECRET = 't'.repeat(16);
const REQUIRED_VARIABLES = {
  PUBLIC_URL: 'https://serambi.example/',
  DATABASE_URL: 'postgres://localhost/serambi',
  SECRET_KEY: 'k'.repeat(32),
  SUPPORT_EMAIL: 'support@serambi.example',
  SMTP_URL: 'smtps://mail.serambi.example',
  MAIL_FROM: 'no-reply@serambi.example',
  WEBHOOK_URL: 'https://relay.serambi.example',
  WEBHOOK_SECRET: `whsec_${'A'.repeat(32)}`,
  FILE_DIRECTORY: 'files',
};

function buildAdapters(overrides) {
  return createProductionAdapters(parseEnvironment({ ...REQUIRED_VARIABLES, ...overrides }));
}

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: [],
    PUBLIC_URL: 'https://serambi.example',
  });
});

test('TURN_URLS is a list of TURN URLs', () => {
  const urls = ['turn:serambi.example:3478?transport=udp', 'turns:[2001:db8::1]'];
  const variables = { ...REQUIRED_VARIABLES, TURN_URLS: urls.join(), TURN_SECRET };
  expect(parseEnvironment(variables).TURN_URLS).toEqual(urls);
});

test.each(Object.keys(REQUIRED_VARIABLES))('a missing %s is named', (name) => {
  expect(() => buildAdapters({ [name]: '' })).toThrow(name);
});

test.each([
  [{ TURN_URLS: 'turn:turn.serambi.example' }, 'TURN_SECRET'],
  [{ TURN_URLS: 'turn.serambi.example:3478', TURN_SECRET }, 'TURN_URLS'],
  [{ TURN_URLS: 'turn://turn.serambi.example', TURN_SECRET }, 'TURN_URLS'],
  [{ S3_BUCKET_URL: 'https://files.serambi.example' }, 'S3_ACCESS_KEY_ID'],
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY'],
  [{ TRUSTED_PROXIES: '10.0.0.0/8, proxy.example' }, 'TRUSTED_PROXIES'],
  [{ DATABASE_URL: 'postgres://serambi:unescaped/password@database/serambi' }, 'DATABASE_URL'],
])('%o is refused, naming %s', (overrides, name) => {
  expect(() => buildAdapters(overrides)).toThrow(name);
});
