// Runs the output of `npm run build`.
import { afterAll, expect, test } from 'vitest';
import { startDeployment } from '../benchmark/support/deployment';
import { createCleanupStack } from '../support/cleanup-stack';
import { createHttpClient } from '../support/http-client';

const { defer, runCleanups } = createCleanupStack();
afterAll(runCleanups);
const { server } = await startDeployment(defer);

test('the server serves the console and no dev route', async () => {
  const client = createHttpClient(server.url);

  expect(await client.get('/sign-in')).toMatchObject({
    status: 200,
    body: expect.stringContaining('Serambi'),
  });
  expect((await client.get('/dev')).status).toBe(404);
  expect((await client.post('/dev/estates')).status).toBe(404);
});
