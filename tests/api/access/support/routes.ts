import { createOpenApiDocument } from '@serambi/api/openapi';
import { API_BASE_PATH } from '@serambi/contracts/common';
import { createHttpClient } from '../../../support/http-client';

/** Replaces each `$ref` with the schema that it names. */
function resolveReferences(value, schemas) {
  return JSON.parse(JSON.stringify(value ?? null), (_key, node) =>
    node?.$ref ? resolveReferences(schemas[node.$ref.split('/').at(-1)], schemas) : node,
  );
}

/** Every route of the API, named as in `POST /passes/{id}/revoke`. */
export function listRoutes(api) {
  const { paths, components } = createOpenApiDocument(api.application);
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => {
      const content = resolveReferences(operation.requestBody?.content, components.schemas);
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase(),
        path,
        rule: operation['x-access'],
        parameters: resolveReferences(operation.parameters, components.schemas),
        bodySchema: content?.['application/json']?.schema,
        isUpload: Boolean(content?.['multipart/form-data']),
      };
    }),
  );
}

export function callRoute(api, route, { credential, params, query, body }) {
  const basePath = route.path.startsWith('/p/') ? '' : API_BASE_PATH;
  const path = route.path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return createHttpClient(api.url + basePath, credential).sendRequest(
    route.method,
    `${path}?${new URLSearchParams(query)}`,
    body,
  );
}
