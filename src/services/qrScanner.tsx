import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export interface QrScanner {
  /** Shows the system prompt if it may. Resolves to whether the camera can be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and calls `onScan` for every frame that holds a code. */
  Viewfinder: ComponentType<{ onScan(text: string): void }>;
}

export const cameraQrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: ({ onScan }) => (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ),
};
