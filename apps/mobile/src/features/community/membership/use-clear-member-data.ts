import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useLocalState } from '../drafts/local-state';
import { MEMBER_PATHS } from '../invalidations';

/** Returns a function that removes the cached content and the drafts of an ended membership. */
export function useClearMemberData(): () => void {
  const queryClient = useQueryClient();
  const { drafts, outbox } = useLocalState();
  return useCallback(() => {
    for (const path of MEMBER_PATHS) queryClient.removeQueries({ queryKey: ['get', path] });
    drafts.updateState(() => ({}));
    outbox.updateState(() => []);
  }, [queryClient, drafts, outbox]);
}
