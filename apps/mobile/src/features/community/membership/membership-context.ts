import type { Membership } from '@serambi/contracts/community';
import { createContext } from 'react';
import { useRequiredContext } from '../../../common/use-required-context';

export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}

/** False while a manager has paused the member's posting. */
export function useCanPost(): boolean {
  return useMembership().restriction === null;
}
