import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { createExpoQrScanner, type QrViewfinderProps } from './qrScanner';

const { Viewfinder } = createExpoQrScanner();

function renderCamera(props: Partial<QrViewfinderProps> = {}) {
  render(<Viewfinder isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType(CameraView).props;
}

it('scans QR codes only', () => {
  expect(renderCamera().barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

it('reports the text of a code', () => {
  const onScan = jest.fn();

  renderCamera({ onScan }).onBarcodeScanned({ type: 'qr', data: 'snagline://report' });

  expect(onScan).toHaveBeenCalledWith('snagline://report');
});

it('switches the torch on', () => {
  expect(renderCamera({ isTorchOn: true }).enableTorch).toBe(true);
});
