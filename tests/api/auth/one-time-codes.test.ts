import { rateLimits } from '@serambi/api/common/rate-limits/rate-limits.tables';
import { oneTimeCodes } from '@serambi/api/modules/auth/auth.tables';
import { MINUTE_MS } from '@serambi/contracts/common';
import { beforeEach, expect, test, vi } from 'vitest';
import { generateEmail, generateMobile } from '../../../dev/fixtures/accounts';
import { createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';

const PROXY_ADDRESS = '192.0.2.1';
const api = await startTestApi({ config: { trustedProxies: [PROXY_ADDRESS] } });
const { anonymous, getProfile, readCode, requestCode, verifyCode } = createSignInDriver(api);
const { owner, manager } = await api.createEstate();

beforeEach(async () => {
  await api.db.delete(rateLimits);
  await api.db.delete(oneTimeCodes);
});

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const getOutcome = ({ status, body }) => body.errors?.[0].code ?? body.code ?? status;
const runInParallel = (count, run) =>
  Promise.all(Array.from({ length: count }, (_, index) => run(index)));
const countMatches = (values, expected) => values.filter((value) => value === expected).length;

async function requestCodeFrom(remoteAddress, identifier, headers = {}) {
  const request = { method: 'POST', url: '/api/v1/auth/code', payload: { identifier } };
  return (await api.application.inject({ ...request, remoteAddress, headers })).statusCode;
}

test.each([
  ['mobile', ` ${owner.mobile.slice(3, 7)} ${owner.mobile.slice(7)}`],
  ['email', ` ${owner.email.toUpperCase()} `],
])('a resident signs in with their %s as typed', async (field, identifier) => {
  expect((await anonymous.post('/auth/code', { identifier })).status).toBe(204);
  const { body } = await verifyCode(identifier, readCode(owner[field]));
  expect((await getProfile(body)).id).toBe(owner.id);
});

test('a code is sent in the requested language, and stored with neither its digits nor its recipient', async () => {
  await anonymous.post('/auth/code', { identifier: owner.mobile, language: 'ms' });
  expect(api.outbox.listMessages(owner.mobile)[0].text).toContain('ialah kod Serambi anda');
  const keys = await api.db.select({ key: rateLimits.key }).from(rateLimits);
  const storedText = JSON.stringify([await api.db.select().from(oneTimeCodes), keys]);
  expect(storedText).not.toContain(readCode(owner.mobile));
  expect(storedText).not.toContain(owner.mobile.slice(3));
});

test('responses are the same with and without an account', async () => {
  const unknownEmail = generateEmail();
  async function probeIdentifier(identifier) {
    const before = await verifyCode(identifier, '000000');
    const request = await anonymous.post('/auth/code', { identifier });
    const after = await verifyCode(identifier, getWrongCode(readCode(owner.email)));
    return [before, request, after].map(({ status, body }) => ({ status, body }));
  }
  const expected = await probeIdentifier(owner.email);
  expect(await probeIdentifier(unknownEmail)).toEqual(expected);
  expect(await probeIdentifier(manager.email)).toEqual(expected);
  expect([unknownEmail, manager.email].flatMap((to) => api.outbox.listMessages(to))).toEqual([]);
});

test.each([
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 'code_expired'],
])('a code that is %i ms old gives %s', async (ageMs, expected) => {
  api.clock.freezeAt();
  const code = await requestCode(owner.mobile);
  api.clock.advanceBy(ageMs);
  expect(getOutcome(await verifyCode(owner.mobile, code))).toBe(expected);
});

test.each([
  [4, 200],
  [5, 'code_expired'],
])('the right code after %i wrong ones gives %s', async (wrongCount, expected) => {
  const code = await requestCode(owner.mobile);
  await runInParallel(wrongCount, () => verifyCode(owner.mobile, getWrongCode(code)));
  expect(getOutcome(await verifyCode(owner.mobile, code))).toBe(expected);
});

test('parallel guesses get five tries, and 30 wrong ones stop sign-in but no session', async () => {
  const wrongCode = getWrongCode(await requestCode(owner.mobile));
  const outcomes = (await runInParallel(40, () => verifyCode(owner.mobile, wrongCode))).map(
    getOutcome,
  );
  expect(
    ['invalid_code', 'code_expired', 'rate_limited'].map((code) => countMatches(outcomes, code)),
  ).toEqual([5, 25, 10]);

  const { body } = await verifyCode(owner.mobile, await requestCode(owner.mobile));
  expect(body).toMatchObject({ code: 'rate_limited', limit: 30 });
  expect((await getProfile(owner)).id).toBe(owner.id);
});

test('a code signs in once, and only for its own identifier', async () => {
  const code = await requestCode(owner.mobile);
  expect((await verifyCode(generateMobile(), code)).status).toBe(400);
  const responses = await runInParallel(4, () => verifyCode(owner.mobile, code));
  expect(countMatches(responses.map(getOutcome), 200)).toBe(1);
});

test('a resend keeps the earlier code valid until either is used', async () => {
  const [first, second] = [await requestCode(owner.mobile), await requestCode(owner.mobile)];
  expect(getOutcome(await verifyCode(owner.mobile, first))).toBe(200);
  expect(getOutcome(await verifyCode(owner.mobile, second))).toBe('code_expired');
});

test('an identifier gets 5 sends from one address and 15 in all', async () => {
  const sentCounts = [];
  for (const host of [1, 2, 3, 4]) {
    const statuses = await runInParallel(8, () =>
      requestCodeFrom(`203.0.113.${host}`, owner.mobile),
    );
    sentCounts.push(countMatches(statuses, 204));
  }
  expect(sentCounts).toEqual([5, 5, 5, 0]);
});

test('an address gets 200 sends', async () => {
  const statuses = await runInParallel(202, (index) =>
    requestCodeFrom('203.0.113.1', `${81000000 + index}`),
  );
  expect([countMatches(statuses, 204), countMatches(statuses, 429)]).toEqual([200, 2]);
});

test.each([
  [PROXY_ADDRESS, 8],
  ['203.0.113.1', 5],
])('varying X-Forwarded-For from %s allows %i of 8 sends', async (remoteAddress, expectedCount) => {
  const statuses = await runInParallel(8, (index) =>
    requestCodeFrom(remoteAddress, owner.mobile, { 'x-forwarded-for': `198.51.100.${index}` }),
  );
  expect(countMatches(statuses, 204)).toBe(expectedCount);
});

test('a failed SMS is reported, and a failed mail reveals no account', async () => {
  const logError = vi.spyOn(api.logger, 'error').mockReturnValue();
  vi.spyOn(api.outbox, 'sendSms').mockRejectedValueOnce(new Error('Relay is down'));
  vi.spyOn(api.outbox, 'sendMail').mockRejectedValueOnce(new Error('Relay is down'));
  expect((await anonymous.post('/auth/code', { identifier: owner.mobile })).status).toBe(503);
  expect((await anonymous.post('/auth/code', { identifier: owner.email })).status).toBe(204);
  expect(logError).toHaveBeenCalledTimes(2);
  vi.restoreAllMocks();
});
