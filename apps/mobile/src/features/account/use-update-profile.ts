import type { UpdateProfileInput } from '@serambi/contracts/residents';
import { useInvalidatePaths } from '../../common/queries/use-invalidate-paths';
import { useSetResident } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';

export function useUpdateProfile(): (changes: UpdateProfileInput) => Promise<void> {
  const invalidatePaths = useInvalidatePaths();
  const update = useApi().useMutation('patch', '/me', { onSuccess: useSetResident() });
  return async (body) => {
    await update.mutateAsync({ body });
    void invalidatePaths('/me/household');
  };
}
