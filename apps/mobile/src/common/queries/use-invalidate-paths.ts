import { invalidatePaths, type QueryPath } from '@serambi/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Returns a function that refetches the queries of the given paths, for use after a mutation. */
export function useInvalidatePaths(): (...paths: QueryPath[]) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback((...paths) => invalidatePaths(queryClient, paths), [queryClient]);
}
