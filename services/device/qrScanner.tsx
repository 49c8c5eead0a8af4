import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createExpoPermission, type Permission } from './permission';

export interface QrViewfinderProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface QrScanner {
  cameraPermission: Permission;
  Viewfinder: ComponentType<QrViewfinderProps>;
}

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function ExpoQrViewfinder({ isTorchOn, onScan, onError }: QrViewfinderProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createExpoQrScanner(): QrScanner {
  return {
    cameraPermission: createExpoPermission(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    Viewfinder: ExpoQrViewfinder,
  };
}
