import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { execa } from 'execa';
import { afterAll, expect, vi } from 'vitest';
import which from 'which';
import { findFreePort } from '../support/free-port';

const HOST = '127.0.0.1';

/** Starts SeaweedFS (`weed` on PATH) on loopback with one private bucket, for this test file. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'serambi-s3-'));
  const credentials = {
    region: 'ap-southeast-1',
    accessKeyId: 'serambi',
    secretAccessKey: randomUUID(),
  };
  const identity = {
    name: 'serambi',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write'],
  };
  const configPath = join(directory, 's3.json');
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const flags = {
    dir: directory,
    ip: HOST,
    'ip.bind': HOST,
    s3: true,
    's3.config': configPath,
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 32,
  };
  for (const service of ['master', 'volume', 'filer', 's3']) {
    flags[`${service}.port`] = await findFreePort();
    flags[`${service}.port.grpc`] = await findFreePort();
  }
  const server = execa(
    await which('weed'),
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: directory, stdio: 'ignore', reject: false },
  );
  afterAll(async () => {
    server.kill('SIGKILL');
    await server;
    await rm(directory, { recursive: true });
  });

  const bucketUrl = `http://${HOST}:${flags['s3.port']}/serambi`;
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  const createBucket = async () =>
    expect((await client.fetch(bucketUrl, { method: 'PUT' })).status).toBe(200);
  await vi.waitFor(createBucket, { timeout: 90_000, interval: 250 });
  return { bucketUrl, ...credentials };
}
