import { API_BASE_PATH } from '@serambi/contracts/common';
import createFetchClient, {
  type Client,
  createFinalURL,
  createQuerySerializer,
  defaultPathSerializer,
} from 'openapi-fetch';
import createQueryHooks, { type OpenapiQueryClient } from 'openapi-react-query';
import { type CredentialSource, createFixedCredentials } from './credentials';
import { isApiError, readApiError } from './errors';
import { fetchWithTimeout } from './fetch-with-timeout';
import type { ApiPaths, PostPath, PostResponse } from './schema-types';
import { sendMultipart, type UploadOptions } from './send-multipart';
import { ServerClock } from './server-clock';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  /** The server's origin, without the API base path. Empty for the page's own origin. */
  serverUrl: string;
  /** Anonymous when omitted. */
  credentials?: CredentialSource;
}

interface UploadRequest extends UploadOptions {
  params?: { path?: Record<string, string>; query?: Record<string, unknown> };
}

/**
 * Typed TanStack Query hooks and plain requests. A failure throws `ApiError` or `NetworkError`.
 * Any request accepts `timeoutMs` beside `params` and `body`.
 */
export interface ApiClient extends OpenapiQueryClient<ApiPaths>, Required<ApiClientOptions> {
  http: Client<ApiPaths>;
  clock: ServerClock;
  uploadFile<Path extends PostPath>(
    path: Path,
    request: UploadRequest,
  ): Promise<PostResponse<Path>>;
  /** `path` is a file URL as the server returns it, starting with the API base path. */
  downloadFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
}

export function createApiClient({
  serverUrl,
  credentials = createFixedCredentials(null),
}: ApiClientOptions): ApiClient {
  const baseUrl = serverUrl + API_BASE_PATH;
  const clock = new ServerClock();

  async function checkResponse(response: Response): Promise<Response> {
    clock.recordResponse(response);
    if (!response.ok) throw await readApiError(response);
    return response;
  }

  /** Runs `send` with the bearer token, and once more with a renewed token if it was refused. */
  async function sendAuthorized(
    send: (token: string | null) => Promise<Response>,
  ): Promise<Response> {
    const credential = credentials.getCredential();
    try {
      return await send(credential.token);
    } catch (error) {
      const renewed = isApiError(error, 'unauthenticated') ? await credential.renew() : null;
      if (!renewed) throw error;
      return send(renewed.token);
    }
  }

  // openapi-fetch copies options that it does not know, such as timeoutMs, onto the request.
  function sendRequest(request: Request & { timeoutMs?: number }): Promise<Response> {
    const deadline = Date.now() + (request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    return sendAuthorized((token) => {
      if (token) request.headers.set('authorization', `Bearer ${token}`);
      return fetchWithTimeout(request, deadline - Date.now()).then(checkResponse);
    });
  }

  async function downloadFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const response = await sendRequest(new Request(serverUrl + path));
    return new Uint8Array(await response.arrayBuffer());
  }

  const uploadFile: ApiClient['uploadFile'] = async (path, { params = {}, ...options }) => {
    const url = createFinalURL(path, {
      baseUrl,
      params,
      querySerializer: createQuerySerializer(),
      pathSerializer: defaultPathSerializer,
    });
    const response = await sendAuthorized((token) =>
      sendMultipart(url, token, options).then(checkResponse),
    );
    return response.status === 204 ? undefined : response.json();
  };

  const http = createFetchClient<ApiPaths>({ baseUrl, fetch: sendRequest });
  return {
    ...createQueryHooks(http),
    http,
    clock,
    serverUrl,
    credentials,
    uploadFile,
    downloadFile,
  };
}
