import type { SecureStorage } from './storage';

export interface HomeScreenWidget {
  /** Shared with the widget, which reads it while the app is not running. */
  storage: SecureStorage;
  /** Draws every widget again from `storage`. */
  reloadWidgets(): Promise<void>;
  /** Asks the system to add a widget, and resolves to false if it cannot. iOS has no such call. */
  requestPin?(): Promise<boolean>;
}
