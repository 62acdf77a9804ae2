import { NetworkError } from './errors';

/** Fetches `request`, and throws `NetworkError` unless its JSON arrives within `timeoutMs`. */
export async function fetchWithTimeout(request: Request, timeoutMs: number): Promise<Response> {
  if (timeoutMs <= 0) throw new NetworkError('timeout');
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) abortRequest();
  try {
    const response = await fetch(request.clone(), { signal: controller.signal });
    if (response.status === 204 || !response.headers.get('content-type')?.includes('json')) {
      return response;
    }
    const { status, headers } = response;
    return new Response(await response.text(), { status, headers });
  } catch {
    throw new NetworkError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}
