import { getSuccessBody } from '../../../support/http-client';

/** Returns a `createResource` that posts `body` as the estate's `owner`, `manager` or `guard`. */
export function createResourceFactory(accountName, path, body) {
  return ({ api, estate }) =>
    api
      .createClient(estate[accountName])
      .post(path, typeof body === 'function' ? body(estate) : body)
      .then(getSuccessBody);
}
