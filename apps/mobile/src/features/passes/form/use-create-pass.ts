import { useApi } from '../../../common/session/session-context';
import { usePassCache } from '../pass-queries';
import type { PassRequest } from './pass-form-schema';
import type { PassFormValues } from './pass-form-values';
import { useCreationAttempt } from './use-creation-attempt';

/** Returns a function that creates a pass of any kind and resolves to the path of its screen. */
export function useCreatePass(): (request: PassRequest, values: PassFormValues) => Promise<string> {
  const api = useApi();
  const { storePass, storeGroup } = usePassCache();
  const { prepareRequest } = useCreationAttempt<PassRequest>();
  const createPass = api.useMutation('post', '/passes', { onSuccess: storePass });
  const createSeries = api.useMutation('post', '/pass-series', { onSuccess: storePass });
  const createGroup = api.useMutation('post', '/pass-groups', { onSuccess: storeGroup });

  return async (request, values) => {
    const { body, headers } = prepareRequest(request, values);
    if (body.kind === 'group') {
      const group = await createGroup.mutateAsync({ headers, body });
      return `/passes/groups/${group.id}`;
    }
    const pass = await (body.kind === 'recurring'
      ? createSeries.mutateAsync({ headers, body })
      : createPass.mutateAsync({ headers, body }));
    return `/passes/${pass.id}`;
  };
}
