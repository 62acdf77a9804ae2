import * as ExpoHaptics from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../ports/device';

const players: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    // A phone without a vibration motor rejects.
    players[feedback]().catch(() => undefined);
  },
};
