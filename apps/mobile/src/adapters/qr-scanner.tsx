import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCameraProps, QrScanner } from '../ports/qr-scanner';

function QrCamera({ onScan, onError }: QrCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const qrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Camera: QrCamera,
};
