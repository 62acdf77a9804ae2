import { MINUTE_MS } from '@serambi/contracts/common';
import type { Attention } from '@serambi/contracts/dashboard';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';

export function useAttention(): UseQueryResult<Attention> {
  useRefetchOn(
    ['residents.changed', 'doors.updated', 'community.moderation.changed'],
    ['/manager/attention'],
  );
  // A door agent whose server process dies goes offline without an event.
  return api.useQuery('get', '/manager/attention', {}, { refetchInterval: MINUTE_MS });
}
