import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { queryClient, refetchFailedQueries } from './client';

test('one retry refetches every failed query of the page, and no other', async () => {
  const createFailingQuery = () => vi.fn(async () => []).mockRejectedValueOnce(new Error('outage'));
  const queryFunctions = [createFailingQuery(), createFailingQuery(), vi.fn(async () => [])];
  for (const [index, queryFn] of queryFunctions.entries()) {
    const observer = new QueryObserver(queryClient, { queryKey: [index], queryFn, retry: false });
    onTestFinished(observer.subscribe(() => {}));
  }
  await expect.poll(() => queryClient.isFetching()).toBe(0);

  await refetchFailedQueries();

  expect(queryFunctions.map(({ mock }) => mock.calls.length)).toEqual([2, 2, 1]);
});
