import type { Page } from '@serambi/contracts/common';
import type { ManagedDoor } from '@serambi/contracts/doors';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';

export function useDoors(): UseQueryResult<Page<ManagedDoor>> {
  useRefetchOn(['doors.updated'], ['/manager/doors']);
  return api.useQuery('get', '/manager/doors');
}
