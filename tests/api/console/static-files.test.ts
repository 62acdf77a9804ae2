import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createHttpClient } from '../../support/http-client';
import { startTestApi } from '../support/test-api';

const INLINE_SCRIPT = 'self.page = "Units · 陈";\nstart()';
const FILES = {
  'secret.txt': 'outside the export',
  'out/index.html': 'home',
  'out/404.html': 'not found',
  'out/manager.html': 'dashboard',
  'out/manager/units.html': `<script src="/a.js" async=""></script><script>${INLINE_SCRIPT}</script>`,
  'out/manager/units.txt': 'payload',
  'out/_next/static/app.css': 'body {}',
};

const directory = await mkdtemp(join(tmpdir(), 'serambi-console-'));
for (const [path, content] of Object.entries(FILES)) {
  await mkdir(dirname(join(directory, path)), { recursive: true });
  await writeFile(join(directory, path), content);
}
afterAll(() => rm(directory, { recursive: true }));

const api = await startTestApi({
  config: { consoleDirectory: join(directory, 'out'), publicUrl: 'https://serambi.example' },
});
const client = createHttpClient(api.url);

test.each([
  ['/', 'home'],
  ['/manager', 'dashboard'],
  ['/manager/?tab=staff', 'dashboard'],
  ['/manager/units.txt', 'payload'],
])('%s is served and revalidated on each use', async (path, expectedBody) => {
  const { status, headers, body } = await client.get(path);
  expect([status, body]).toEqual([200, expectedBody]);
  expect(headers.get('cache-control')).toBe('no-cache');
});

test('an asset with a hashed name is immutable', async () => {
  const { headers } = await client.get('/_next/static/app.css');
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('content-type')).toContain('text/css');
});

test('a page allows only its own inline scripts and its own socket', async () => {
  const hash = createHash('sha256').update(INLINE_SCRIPT).digest('base64');
  const { headers } = await client.get('/manager/units');
  expect(headers.get('content-security-policy').split('; ')).toEqual(
    expect.arrayContaining([
      `script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash}'`,
      "connect-src 'self' wss://serambi.example",
      "frame-ancestors 'none'",
    ]),
  );
});

test.each(['/manager/unknown', '/..%2Fsecret.txt', '/manager%00'])(
  '%s gets the not-found page',
  async (path) => {
    expect(await client.get(path)).toMatchObject({ status: 404, body: 'not found' });
  },
);

test('the API keeps its routes and its problem responses', async () => {
  expect((await api.createClient().get('/health')).status).toBe(200);
  expect((await api.createClient().get('/unknown')).body).toMatchObject({ code: 'not_found' });
});
