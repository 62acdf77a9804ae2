import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../ports/device';

/**
 * Keeps only the fields that locate a fault. Messages are dropped whole, because no pattern can
 * recognize a name inside one.
 */
function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk },
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(removeExceptionData) },
  };
}

function removeExceptionData({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map((frame) => ({ ...frame, vars: undefined })) },
  };
}

/** Reports to Sentry, or nowhere when `dsn` is not set. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crashes do not pass through beforeSend, and breadcrumbs hold URLs and labels.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: removePersonalData,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
