/** Accepts an account, a bare token, or nothing for an anonymous caller. */
export function getToken(credential) {
  return typeof credential === 'string' ? credential : credential?.sessionToken;
}

async function readBody(response) {
  const contentType = response.headers.get('content-type') ?? '';
  if (contentType.includes('json')) return response.json();
  return contentType.startsWith('text/')
    ? response.text()
    : Buffer.from(await response.arrayBuffer());
}

/** Each method resolves to `{ status, headers, body }`. A FormData body is sent as multipart. */
export function createHttpClient(baseUrl, credential?) {
  const token = getToken(credential);
  async function sendRequest(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }
  return {
    sendRequest,
    get: (path, headers?) => sendRequest('GET', path, undefined, headers),
    post: (path, body = {}, headers?) => sendRequest('POST', path, body, headers),
    put: (path, body = {}, headers?) => sendRequest('PUT', path, body, headers),
    patch: (path, body = {}, headers?) => sendRequest('PATCH', path, body, headers),
    delete: (path, headers?) => sendRequest('DELETE', path, undefined, headers),
  };
}

export function createFileForm(content, fileName) {
  const form = new FormData();
  form.set('file', new Blob([content]), fileName);
  return form;
}

export function getSuccessBody({ status, body }) {
  if (status < 400) return body;
  throw new Error(`Request failed with status ${status}: ${JSON.stringify(body)}`);
}
