import { estates } from '@serambi/api/modules/estates/estates.tables';
import { passes } from '@serambi/api/modules/passes/passes.tables';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { loadSampleOnce } from '../../../dev/sample/index';
import { FEATURED_VISITOR_NAME } from '../../../dev/sample/pass-data';
import { createHttpClient, getSuccessBody } from '../../support/http-client';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

test('an interrupted sample is loaded again, and a complete one only renews its short passes', async () => {
  // The clock is reset after each domain's loader, so this stops the load after the first.
  vi.spyOn(api.clock, 'resetToSystemTime').mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
  await expect(loadSampleOnce(api)).rejects.toThrow('Interrupted');

  await loadSampleOnce(api);
  const owner = getSuccessBody(await createHttpClient(api.url).post('/dev/logins/owner'));
  for (const path of ['/doors', '/passes', '/activity', '/notices', '/community/posts']) {
    expect(getSuccessBody(await api.createClient(owner).get(path)).items, path).not.toEqual([]);
  }

  await api.db.update(estates).set({ name: 'Renamed' });
  await loadSampleOnce(api);
  expect(await api.db.select({ name: estates.name }).from(estates)).toEqual([{ name: 'Renamed' }]);

  const countFeaturedPasses = () =>
    api.db.$count(passes, eq(passes.visitorName, FEATURED_VISITOR_NAME));
  const initialCount = await countFeaturedPasses();
  await api.db.execute(
    "update passes set starts_at = starts_at - interval '1 day', ends_at = ends_at - interval '1 day'",
  );
  await loadSampleOnce(api);
  await loadSampleOnce(api);
  expect(await countFeaturedPasses()).toBe(initialCount + 1);
}, 180_000);
