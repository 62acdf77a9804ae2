import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import type { FileStore } from '../ports';

const REQUEST_TIMEOUT_MS = 60_000;
const RETRY_COUNT = 2;

export interface S3Settings {
  /** Path style (`https://host/bucket`) or virtual-hosted style (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export class S3FileStore implements FileStore {
  private readonly client: AwsClient;
  private readonly bucketUrl: string;

  constructor({ bucketUrl, ...credentials }: S3Settings) {
    this.client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
    this.bucketUrl = bucketUrl.replace(/\/$/, '');
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    await (await this.sendRequest('PUT', key, content))?.cancel();
  }

  async readFile(key: string): Promise<Readable | null> {
    const body = await this.sendRequest('GET', key);
    return body && Readable.fromWeb(body);
  }

  async deleteFile(key: string): Promise<void> {
    await (await this.sendRequest('DELETE', key))?.cancel();
  }

  /** Resolves to the response body, or to null when `key` is absent. */
  private async sendRequest(method: string, key: string, body?: Buffer): Promise<Response['body']> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await this.client.fetch(`${this.bucketUrl}/${key}`, { method, body, signal });
    if (response.ok) return response.body;
    await response.body?.cancel();
    if (response.status === 404 && method !== 'PUT') return null;
    const message = `S3 answered ${method} ${key} with status ${response.status}`;
    throw Object.assign(new Error(message), { code: response.status });
  }
}
