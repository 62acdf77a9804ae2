import { NetworkError } from './errors';

const STALL_TIMEOUT_MS = 60_000;

/** A browser `File` or `Blob`, or React Native's reference to a local file. */
export type UploadSource = Blob | { uri: string; name: string; type: string };

export interface UploadOptions {
  /** Sent as the multipart field `file`. */
  file: UploadSource;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Posts a file with XMLHttpRequest, because fetch reports no upload progress. */
export function sendMultipart(
  url: string,
  token: string | null,
  { file, onProgress, signal }: UploadOptions,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);

    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () =>
      resolve(new Response(request.responseText || null, { status: request.status }));
    request.onerror = () => reject(new NetworkError('unreachable'));
    request.onabort = () => reject(new NetworkError('timeout'));
    request.onloadend = () => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortRequest);
    };
    signal?.addEventListener('abort', abortRequest);

    const body = new FormData();
    body.append('file', file as Blob);
    request.open('POST', url);
    if (token) request.setRequestHeader('authorization', `Bearer ${token}`);
    request.send(body);
    if (signal?.aborted) abortRequest();
  });
}
