import { useQueryClient } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ResidentScope, useResident } from '../../common/resident/resident-context';
import { PurposeNoticeGate } from '../auth/purpose-notice-gate';

function ApplicantStack(): ReactElement {
  const { status } = useResident();
  const queryClient = useQueryClient();

  // A resident who has moved out keeps their session, but nothing cached of the estate.
  useEffect(() => {
    if (status === 'approved') return;
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] !== '/me' });
  }, [queryClient, status]);

  if (status === 'approved') return <Redirect href="/" />;
  return (
    <PurposeNoticeGate>
      <Stack screenOptions={{ headerShown: false }} />
    </PurposeNoticeGate>
  );
}

/** The screens of a resident who is pending, rejected or removed. */
export function ApplicantLayout(): ReactElement {
  return (
    <ResidentScope>
      <ApplicantStack />
    </ResidentScope>
  );
}
