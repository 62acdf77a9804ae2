import type { ReactElement } from 'react';
import { useRealtimeConnection } from '../../common/realtime/use-realtime-connection';
import { ACCOUNT_INVALIDATIONS } from '../account/invalidations';
import { useBiometricSync } from '../account/use-biometric-sync';
import { ACTIVITY_INVALIDATIONS } from '../activity/invalidations';
import { IncomingCallOverlay } from '../calls/incoming-call-overlay';
import { COMMUNITY_INVALIDATIONS } from '../community/invalidations';
import { DOOR_INVALIDATIONS } from '../doors/invalidations';
import { MARKET_INVALIDATIONS } from '../market/invalidations';
import { MESSAGE_INVALIDATIONS } from '../messages/invalidations';
import { NOTICE_INVALIDATIONS } from '../notices/invalidations';
import { usePushRegistration } from '../notifications/use-push-registration';
import { PASS_INVALIDATIONS } from '../passes/invalidations';
import { RECOMMENDATION_INVALIDATIONS } from '../recommendations/invalidations';

const INVALIDATION_MAPS = [
  ACCOUNT_INVALIDATIONS,
  ACTIVITY_INVALIDATIONS,
  COMMUNITY_INVALIDATIONS,
  DOOR_INVALIDATIONS,
  MARKET_INVALIDATIONS,
  MESSAGE_INVALIDATIONS,
  NOTICE_INVALIDATIONS,
  PASS_INVALIDATIONS,
  RECOMMENDATION_INVALIDATIONS,
];

/** What runs for as long as a session exists, on any screen and while the app is locked. */
export function SessionServices(): ReactElement {
  useRealtimeConnection(INVALIDATION_MAPS);
  usePushRegistration();
  useBiometricSync();
  return <IncomingCallOverlay />;
}
