import { type UseQueryResult, useQuery } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 1000;

export async function callDevRoute<Result>(
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`/dev${path}`, {
    method,
    ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
  });
  if (!response.ok) throw new Error(`${method} /dev${path} failed with status ${response.status}`);
  return response.json();
}

/** Polls a /dev route. The server is local, so the browser's offline state is ignored. */
export function useDevQuery<Result>(path: string): UseQueryResult<Result> {
  return useQuery({
    queryKey: [path],
    queryFn: () => callDevRoute<Result>('GET', path),
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
  });
}
