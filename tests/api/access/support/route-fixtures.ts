import { CALLERS, createCallerEstate, isAdmitted } from './callers';

/**
 * A file in fixtures/ exports a list of `{ scope, createResource, routes }`.
 *
 * `createResource({ api, estate })` returns a stored resource, whose properties fill the path
 * parameters. `routes` maps a route's name to `{ params, query, body, credential, scope }`, all
 * optional, or to a function of `(resource, { api, estate })` that returns them. The request must
 * succeed. `credential` defaults to the first caller that the route admits.
 *
 * `scope` says who may send the request: the `unit`, the `author` of something that the estate can
 * see, the `estate`, or the `public` when the request names nothing private. An optional
 * `prepareOutsider(api, credential)` runs before a caller outside that scope sends it. A route that
 * ignores unknown ids, instead of refusing them, states its `outsiderResponse`.
 */
const fixtureFiles = import.meta.glob('../fixtures/*.ts', { eager: true, import: 'default' });

export const ROUTE_FIXTURES = new Map(
  Object.values(fixtureFiles)
    .flat()
    .flatMap(({ routes, ...group }) =>
      Object.entries(routes).map(([name, request]) => [name, { ...group, request }]),
    ),
);

/** Builds a request that `route` accepts, in a new estate. */
export async function createValidRequest(api, route) {
  const { createResource, request = {}, ...group } = ROUTE_FIXTURES.get(route.name) ?? {};
  const estate = await createCallerEstate(api);
  const resource = await createResource?.({ api, estate });
  const caller = CALLERS.find((candidate) => isAdmitted(candidate, route));
  return {
    ...group,
    estate,
    params: resource,
    credential: caller && (await estate.getCredential(caller)),
    body: route.bodySchema && {},
    ...(typeof request === 'function' ? await request(resource, { api, estate }) : request),
  };
}
