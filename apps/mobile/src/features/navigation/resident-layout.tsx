import type { Feature } from '@serambi/contracts/estates';
import { Redirect, router, Stack, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { RefreshFailureToast } from '../../common/queries/refresh-failure-toast';
import { ResidentScope, useResident } from '../../common/resident/resident-context';
import { PurposeNoticeGate } from '../auth/purpose-notice-gate';
import { OutboxSender } from '../messages/outbox/outbox-sender';
import { usePushNavigation } from '../notifications/use-push-navigation';

/** Features whose screens are all under the path of the same name. */
const ROUTED_FEATURES: Feature[] = ['passes', 'notices', 'community'];

/** Returns to Home from a screen whose feature the estate has disabled. */
function FeatureGuard(): null {
  const { enabledFeatures } = useResident().estate;
  const [, firstSegment] = usePathname().split('/');
  const isDisabled = ROUTED_FEATURES.some(
    (feature) => feature === firstSegment && !enabledFeatures.includes(feature),
  );
  useEffect(() => {
    if (!isDisabled) return;
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  }, [isDisabled]);
  return null;
}

function PushNavigation(): null {
  usePushNavigation();
  return null;
}

function ResidentStack(): ReactElement {
  const { status } = useResident();
  if (status !== 'approved') return <Redirect href="/pending" />;
  return (
    <PurposeNoticeGate>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <FeatureGuard />
      <PushNavigation />
      <OutboxSender />
      <RefreshFailureToast />
    </PurposeNoticeGate>
  );
}

/** The screens of an approved resident. */
export function ResidentLayout(): ReactElement {
  return (
    <ResidentScope>
      <ResidentStack />
    </ResidentScope>
  );
}
