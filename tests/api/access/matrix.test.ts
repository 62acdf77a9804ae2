import { createPinoLogger } from '@serambi/api/adapters/pino-logger';
import { generateToken } from '@serambi/api/common/access/tokens';
import { estates } from '@serambi/api/modules/estates/estates.tables';
import { featureSchema } from '@serambi/contracts/estates';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { findLogLeaks } from '../../support/log-leaks';
import { startTestApi } from '../support/test-api';
import { CALLERS, createCallerEstate, isAdmitted, isAnonymousRoute } from './support/callers';
import { createValidRequest } from './support/route-fixtures';
import { callRoute, listRoutes } from './support/routes';

const SUCCESS_STATUSES = [200, 201, 202, 204];
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

const logLines = [];
const exchangedValues = [];
const api = await startTestApi({
  config: { rateLimitMultiplier: 1000 },
  adapters: { logger: createPinoLogger('debug', { write: (line) => logLines.push(line) }) },
});
const otherEstate = await createCallerEstate(api);

async function expectStatus(route, request, callerName, expectedStatuses) {
  const { status, body } = await callRoute(api, route, request);
  exchangedValues.push(request.credential, request.query, request.body, status < 400 && body);
  expect.soft(status, `${callerName} received ${body?.code ?? status}`).toBeOneOf(expectedStatuses);
  return body;
}

async function expectOtherRolesRefused(route, request) {
  const invalidCredentials = {
    'no credential': undefined,
    'an unknown token': generateToken('session').token,
    'a refresh token': request.estate.owner.refreshToken,
  };
  for (const [name, credential] of Object.entries(invalidCredentials)) {
    await expectStatus(route, { ...request, credential }, name, [401]);
  }
  for (const caller of CALLERS.filter((candidate) => !isAdmitted(candidate, route))) {
    const credential = await request.estate.getCredential(caller);
    await expectStatus(route, { ...request, credential }, caller.name, [403]);
  }
}

async function expectDisabledFeatureRefused(route, request) {
  const setFeatures = (enabledFeatures) =>
    api.db.update(estates).set({ enabledFeatures }).where(eq(estates.id, request.estate.estateId));

  await setFeatures(featureSchema.options.filter((feature) => feature !== route.rule.feature));
  const problem = await expectStatus(route, request, 'a caller without the feature', [403]);
  expect.soft(problem.code).toBe('feature_disabled');
  await setFeatures(featureSchema.options);
}

/** Someone else's resource is not found when the path names it, and may be invalid in a body. */
async function expectOutsidersRefused(route, request) {
  const { scope, estate, prepareOutsider, outsiderResponse } = request;
  const isInPath = route.path.includes('{');
  if (scope === 'public' || !(isInPath || UUID_PATTERN.test(JSON.stringify(request.body)))) return;

  async function expectRefused(name, credential, statuses = isInPath ? [404] : [400, 404]) {
    await prepareOutsider?.(api, credential);
    const outsiderRequest = { ...request, credential };
    if (outsiderResponse)
      expect
        .soft(await callRoute(api, route, outsiderRequest), name)
        .toMatchObject(outsiderResponse);
    else await expectStatus(route, outsiderRequest, name, statuses);
  }
  if (scope !== 'estate') {
    await expectRefused(
      'another unit',
      estate.neighbors[2],
      scope === 'author' ? [403, 404] : undefined,
    );
  }
  for (const role of route.rule.actors) {
    const caller = CALLERS.find(({ roles }) => roles.includes(role));
    if (caller)
      await expectRefused(
        `another estate's ${caller.name}`,
        await otherEstate.getCredential(caller),
      );
  }
}

/** The route's own logic may still refuse these callers, but it must do so without failing. */
async function expectOtherAdmittedCallersHandled(route, request) {
  for (const caller of CALLERS.filter((candidate) => isAdmitted(candidate, route)).slice(1)) {
    const credential = await request.estate.getCredential(caller);
    await expectStatus(route, { ...request, credential }, caller.name, [
      ...SUCCESS_STATUSES,
      400,
      403,
      404,
      409,
    ]);
  }
}

test.each(listRoutes(api).map((route) => [route.name, route]))('%s', async (_name, route) => {
  const request = await createValidRequest(api, route);

  if (!isAnonymousRoute(route)) {
    await expectOtherRolesRefused(route, request);
    await expectOutsidersRefused(route, request);
  }
  if (route.rule.feature) await expectDisabledFeatureRefused(route, request);

  // The same request succeeds for its rightful caller, so the refusals were due to access alone.
  await expectStatus(route, request, 'the rightful caller', SUCCESS_STATUSES);
  await expectOtherAdmittedCallersHandled(route, request);
});

afterAll(async () => {
  const leaks = await findLogLeaks(api, logLines, [exchangedValues, api.outbox.listMessages()]);
  expect(leaks, 'Secrets and personal data in the debug log').toEqual([]);
});
