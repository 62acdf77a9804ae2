import { createApiClient, createCookieCredentials, shouldRetryQuery } from '@serambi/api-client';
import { QueryClient } from '@tanstack/react-query';

export const SIGN_IN_PATH = '/sign-in';

/** Loads a new document, so that nothing of the ended session stays in memory. */
function redirectToSignIn(): void {
  const { pathname, search } = window.location;
  if (pathname === '/' || pathname === SIGN_IN_PATH) return;
  const parameters = new URLSearchParams({ next: pathname + search });
  const wasSignedIn = queryClient.getQueriesData({}).some(([, data]) => data);
  if (wasSignedIn) parameters.set('session', 'ended');
  window.location.replace(`${SIGN_IN_PATH}?${parameters}`);
}

/** The API as the signed-in member of staff, whose session is an HttpOnly cookie. */
export const api = createApiClient({
  serverUrl: '',
  credentials: createCookieCredentials(redirectToSignIn),
});

// Without `networkMode: 'always'`, a change made offline would be sent on reconnection.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: shouldRetryQuery, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** One outage fails several of a page's queries, and the page shows one retry button for them. */
export function refetchFailedQueries(): Promise<void> {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });
}

/** Refetches everything on the page, after a change that may affect any of it. */
export async function refetchQueries(): Promise<void> {
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
}
