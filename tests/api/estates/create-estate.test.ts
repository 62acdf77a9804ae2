import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const { anonymous, readCode } = createSignInDriver(api);

function runCommand(options) {
  const entry = ['--import', '@swc-node/register/esm-register', 'apps/api/src/create-estate.ts'];
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return promisify(execFile)(process.execPath, [...entry, ...flags], {
    env: { ...process.env, DATABASE_URL: api.config.databaseUrl },
  });
}

test('the command creates one estate, whose manager can sign in', async () => {
  const email = 'grace@example.com';
  const options = {
    name: 'Kayu Park',
    address: '1 Kayu Road',
    'manager-name': 'Grace Koh',
    'manager-email': 'Grace@Example.com',
  };

  expect((await runCommand(options)).stdout).toContain(`${email} can now sign in`);
  await expect(runCommand(options)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no estate was created'),
  });

  await anonymous.post('/staff/auth/code', { email });
  const { body } = await anonymous.post('/staff/auth/verify', { email, code: readCode(email) });
  expect(body).toMatchObject({ role: 'manager', estate: { name: 'Kayu Park' } });
  expect((await anonymous.get('/estates')).body.items).toMatchObject([
    { id: body.estate.id, blocks: [] },
  ]);
});

test('the command names each missing or invalid option', async () => {
  await expect(runCommand({ name: 'Kayu Park', 'manager-email': 'grace' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      '--address: required\n--manager-name: required\n--manager-email: invalid email\nUsage:',
    ),
  });
});
