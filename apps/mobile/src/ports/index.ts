import type { ComponentType } from 'react';
import type { Biometrics } from './biometrics';
import type { CallMedia } from './call-media';
import type { DateTimePickerProps } from './date-time-picker';
import type { Brightness, Connectivity, CrashReporter, DeviceInfo, Haptics } from './device';
import type { HomeScreenWidget } from './home-screen-widget';
import type { PhotoPicker } from './photo-picker';
import type { PushGateway } from './push-gateway';
import type { QrScanner } from './qr-scanner';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that an entry point hands to the app. */
export interface Adapters {
  /** The server's origin, such as `https://serambi.example.sg`. */
  serverUrl: string;
  device: DeviceInfo;
  biometrics: Biometrics;
  brightness: Brightness;
  callMedia: CallMedia;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  qrScanner: QrScanner;
  secureStorage: SecureStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
  widget: HomeScreenWidget;
}
