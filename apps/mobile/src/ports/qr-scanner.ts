import type { ComponentType } from 'react';

export interface QrCameraProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  onError(): void;
}

export interface QrScanner {
  requestPermission(): Promise<boolean>;
  /** A camera preview that fills its parent. */
  Camera: ComponentType<QrCameraProps>;
}
