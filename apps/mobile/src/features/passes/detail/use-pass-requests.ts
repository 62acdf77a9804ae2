import type { Pass, UpdatePassInput } from '@serambi/contracts/passes';
import { useApi } from '../../../common/session/session-context';
import { createIdParams, usePassCache } from '../pass-queries';

interface PassRequests {
  updatePass(changes: UpdatePassInput): Promise<Pass>;
  revokePass(): Promise<Pass>;
  rotateCode(): Promise<Pass>;
  setPaused(isPaused: boolean): Promise<Pass>;
  setDateSkipped(date: string, isSkipped: boolean): Promise<Pass>;
}

/** Each request stores the changed pass in the query cache. */
export function usePassRequests(id: string): PassRequests {
  const api = useApi();
  const options = { onSuccess: usePassCache().storePass };
  const update = api.useMutation('patch', '/passes/{id}', options);
  const revoke = api.useMutation('post', '/passes/{id}/revoke', options);
  const rotate = api.useMutation('post', '/passes/{id}/rotate-code', options);
  const pause = api.useMutation('patch', '/pass-series/{id}', options);
  const skip = api.useMutation('put', '/pass-series/{id}/skipped-dates/{date}', options);
  const restore = api.useMutation('delete', '/pass-series/{id}/skipped-dates/{date}', options);
  const request = createIdParams(id);
  return {
    updatePass: (body) => update.mutateAsync({ ...request, body }),
    revokePass: () => revoke.mutateAsync(request),
    rotateCode: () => rotate.mutateAsync(request),
    setPaused: (isPaused) => pause.mutateAsync({ ...request, body: { isPaused } }),
    setDateSkipped: (date, isSkipped) =>
      (isSkipped ? skip : restore).mutateAsync({ params: { path: { id, date } } }),
  };
}
