import { isApiError } from '@serambi/api-client';
import type { StaffProfile, StaffRole } from '@serambi/contracts/auth';
import { ErrorState } from '@serambi/ui-web';
import { redirect } from 'next/navigation';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { api, SIGN_IN_PATH } from '../../common/api/client';
import { getErrorText } from '../../common/api/error-text';
import { useRefetchOn } from '../../common/api/realtime';
import { useAction } from '../../common/api/use-action';
import { CenteredPage } from '../shell/error-pages';

export const STAFF_ROLE_LABELS: Record<StaffRole, string> = { manager: 'Manager', guard: 'Guard' };

export const HOME_PATHS: Record<StaffRole, string> = { manager: '/manager', guard: '/guardhouse' };

const StaffSessionContext = createContext<StaffProfile | null>(null);

export function useStaffSession(): StaffProfile {
  const profile = use(StaffSessionContext);
  if (!profile) throw new Error('useStaffSession requires a StaffSessionProvider ancestor');
  return profile;
}

export function useSignOut(): () => void {
  return useAction({
    sendRequest: () => api.http.POST('/staff/auth/sign-out'),
    onSuccess: () => window.location.replace(SIGN_IN_PATH),
    shouldRefetch: false,
  }).mutate;
}

interface StaffSessionProviderProps {
  staffRole: StaffRole;
  children: ReactNode;
}

/** Renders `children` for staff with `staffRole`, and sends other staff to their own console. */
export function StaffSessionProvider({
  staffRole,
  children,
}: StaffSessionProviderProps): ReactElement {
  const { data: profile, error, refetch } = api.useQuery('get', '/staff/me');
  useRefetchOn(['estate.updated'], ['/staff/me']);
  if (!profile) {
    const hasFailed = error && !isApiError(error, 'unauthenticated');
    return (
      <CenteredPage>
        {hasFailed && <ErrorState message={getErrorText(error)} onRetry={refetch} />}
      </CenteredPage>
    );
  }
  if (profile.role !== staffRole) redirect(HOME_PATHS[profile.role]);
  return <StaffSessionContext value={profile}>{children}</StaffSessionContext>;
}
