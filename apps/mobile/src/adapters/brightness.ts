import * as ExpoBrightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import type { Brightness } from '../ports/device';

let requestCount = 0;
let originalLevel: number | null = null;
let pendingUpdate: Promise<void> = Promise.resolve();

async function applyBrightness(): Promise<void> {
  // iOS keeps a changed level after the app leaves the foreground.
  const shouldRaise = requestCount > 0 && AppState.currentState === 'active';
  if (shouldRaise && originalLevel === null) {
    // Android restores the system's level itself, and reading an adaptive level can throw.
    originalLevel = Platform.OS === 'android' ? 0 : await ExpoBrightness.getBrightnessAsync();
    await ExpoBrightness.setBrightnessAsync(1);
  } else if (!shouldRaise && originalLevel !== null) {
    if (Platform.OS === 'android') await ExpoBrightness.restoreSystemBrightnessAsync();
    else await ExpoBrightness.setBrightnessAsync(originalLevel);
    originalLevel = null;
  }
}

function enqueueUpdate(): void {
  // A failure leaves the screen usable at its current level.
  pendingUpdate = pendingUpdate.then(applyBrightness).catch(() => undefined);
}

export const brightness: Brightness = {
  raiseBrightness() {
    const subscription = AppState.addEventListener('change', enqueueUpdate);
    requestCount += 1;
    enqueueUpdate();
    return () => {
      subscription.remove();
      requestCount -= 1;
      enqueueUpdate();
    };
  },
};
