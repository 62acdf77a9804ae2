import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';
import { CALLERS, isAdmitted, isAnonymousRoute } from './support/callers';
import { ROUTE_FIXTURES } from './support/route-fixtures';
import { listRoutes } from './support/routes';

const api = await startTestApi();
const routes = listRoutes(api);

function listRouteNames(isMatch) {
  return routes
    .filter(isMatch)
    .map((route) => route.name)
    .sort();
}

test('the route list has every controller method that handles a request', () => {
  const handlers = [...api.application.get(ModulesContainer).values()]
    .flatMap((module) => [...module.controllers.values()])
    .flatMap(({ metatype: { prototype } }) =>
      new MetadataScanner().getAllMethodNames(prototype).map((name) => prototype[name]),
    )
    .filter((method) => Reflect.hasMetadata('path', method));

  expect(routes).toHaveLength(handlers.length);
});

test('every route declares a rule that admits a known caller', () => {
  const isCallable = (route) =>
    isAnonymousRoute(route) || CALLERS.some((caller) => isAdmitted(caller, route));

  expect(listRouteNames((route) => !isCallable(route))).toEqual([]);
});

test('every route with a path parameter has a fixture, and every fixture has a route', () => {
  const routeNames = routes.map((route) => route.name);

  expect(listRouteNames(({ name }) => name.includes('{') && !ROUTE_FIXTURES.has(name))).toEqual([]);
  expect([...ROUTE_FIXTURES.keys()].filter((name) => !routeNames.includes(name))).toEqual([]);
});

test('only sign-in, registration, health and the visitor page need no credential', () => {
  expect(listRouteNames(isAnonymousRoute)).toEqual([
    'GET /estates',
    'GET /health',
    'GET /p/{token}',
    'GET /p/{token}/visit.ics',
    'GET /staff/auth/session',
    'POST /auth/code',
    'POST /auth/refresh',
    'POST /auth/verify',
    'POST /estates/check-unit',
    'POST /residents',
    'POST /staff/auth/code',
    'POST /staff/auth/verify',
  ]);
});

test('a resident who is not approved reaches only their own account', () => {
  const isAccountRoute = ({ path }) => /^\/(auth|me|devices|prefs|deletion)(\/|$)/.test(path);

  // These two check the status themselves: a file by its owner, and a door to record the denial.
  expect(
    listRouteNames((route) => route.rule.actors.includes('resident') && !isAccountRoute(route)),
  ).toEqual(['GET /files/{id}', 'POST /doors/{id}/open']);
});

test.each([
  ['/manager/', ['manager']],
  ['/guard/', ['guard']],
  ['/hardware/', ['door_agent', 'reader', 'panel']],
])('routes under %s admit only %j', (prefix, roles) => {
  const admitsOtherRole = ({ rule }) => rule.actors.some((role) => !roles.includes(role));

  expect(
    listRouteNames((route) => route.path.startsWith(prefix) && admitsOtherRole(route)),
  ).toEqual([]);
});

test.each([
  ['passes', /^(\/manager|\/guard)?\/pass/],
  ['notices', /^(\/manager)?\/notices/],
  ['community', /^\/(community|manager\/moderation)/],
])('every route of the %s feature requires it', (feature, pathPattern) => {
  expect(
    listRouteNames(({ path, rule }) => pathPattern.test(path) && rule.feature !== feature),
  ).toEqual([]);
});
