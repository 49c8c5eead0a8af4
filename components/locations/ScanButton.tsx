import { useState, type ReactElement } from 'react';

import { MediaOverlay } from '@/components/attachments/MediaOverlay';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionSheet } from '@/components/ui/PermissionSheet';
import { useServices } from '@/hooks/useServices';

import { LabelScanner } from './LabelScanner';

export function ScanButton({ onScan }: { onScan: (locationName: string) => void }): ReactElement {
  const { qrScanner } = useServices();
  const [step, setStep] = useState<'scanner' | 'denial'>();
  const endStep = (): void => setStep(undefined);

  async function startScanning(): Promise<void> {
    const status = await qrScanner.cameraPermission.request();
    setStep(status === 'granted' ? 'scanner' : 'denial');
  }

  return (
    <>
      <IconButton
        icon="qr-code-outline"
        label="Scan a QR label"
        color="accent"
        onPress={() => void startScanning()}
      />
      <PermissionSheet
        visible={step === 'denial'}
        icon="camera-outline"
        title="Camera access is off"
        message="Turn it on in your phone’s settings to scan labels. You can still type the location."
        onClose={endStep}
      />
      {step === 'scanner' && (
        <MediaOverlay label="Scan a label">
          <LabelScanner
            onScan={(locationName) => {
              endStep();
              onScan(locationName);
            }}
            onClose={endStep}
          />
        </MediaOverlay>
      )}
    </>
  );
}
