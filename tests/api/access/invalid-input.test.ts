import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';
import { listBodyValues, listParameterValues, listUploadBodies } from './support/invalid-values';
import { createValidRequest } from './support/route-fixtures';
import { callRoute, listRoutes } from './support/routes';

const api = await startTestApi({ config: { rateLimitMultiplier: 10_000 } });
const routes = listRoutes(api).filter(
  ({ parameters, bodySchema, isUpload }) => parameters.length > 0 || bodySchema || isUpload,
);

/** Each change replaces one input of the valid request. */
function listChanges(route, request) {
  const changes = route.parameters.flatMap((parameter) => {
    const part = parameter.in === 'path' ? 'params' : 'query';
    return listParameterValues(parameter).map((value) => ({
      [part]: { ...request[part], [parameter.name]: value },
    }));
  });
  const bodies = [
    ...(route.bodySchema ? listBodyValues(route.bodySchema, request.body) : []),
    ...(route.isUpload ? listUploadBodies(request.body.get('file')) : []),
  ];
  return [...changes, ...bodies.map((body) => ({ body }))];
}

test.each(routes.map((route) => [route.name, route]))(
  '%s never fails on invalid input, and a 400 names the field',
  async (_name, route) => {
    let request;
    let changes;
    let isResourceChanged;
    async function resetResource() {
      request = await createValidRequest(api, route);
      changes = listChanges(route, request);
      isResourceChanged = false;
    }
    const sendChange = (index) => callRoute(api, route, { ...request, ...changes[index] });

    const failures = [];
    await resetResource();
    for (const index of changes.keys()) {
      let response = await sendChange(index);
      // An accepted value can use the resource up, which would keep later values from the handler.
      if (isResourceChanged && response.status > 400 && response.status < 500) {
        await resetResource();
        response = await sendChange(index);
      }
      const { status, body } = response;
      isResourceChanged ||= status < 300 && route.method !== 'GET';
      if (status >= 500 || (status === 400 && !body.errors?.length)) {
        failures.push(
          `${status} ${body.code} for ${inspect(changes[index], { maxStringLength: 40, maxArrayLength: 3, depth: 4, breakLength: Infinity, compact: true })}`,
        );
      }
    }
    expect(failures).toEqual([]);
  },
);
