export interface DeviceInfo {
  platform: 'ios' | 'android' | 'web';
  /** The model, as the device list shows it. */
  name: string;
}

export interface Connectivity {
  /** Reports whether the server can be reached. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  checkConnection(): void;
}

export interface Brightness {
  /** Sets full brightness until the returned function is called. */
  raiseBrightness(): () => void;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
