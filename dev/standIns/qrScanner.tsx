import decodeQrCode from 'jsqr';
import type { CSSProperties, ReactElement } from 'react';

import { fonts, themes } from '@/constants/theme';
import type { QrScanner, QrViewfinderProps } from '@/services/device/qrScanner';

import { createBrowserPermission } from './permission';

const VIEWFINDER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeContent: 'center',
  background: themes.dark.colors.surface,
  color: themes.dark.colors.text,
  font: `13px ${fonts.regular}`,
  cursor: 'pointer',
};

/** Resolves to an empty string if `picture` has no QR code. */
async function decodePicture(picture: File): Promise<string> {
  const bitmap = await createImageBitmap(picture);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error('decode picture: the canvas has no 2d context');
  }
  context.drawImage(bitmap, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data ?? '';
}

function PictureViewfinder({ onScan, onError }: QrViewfinderProps): ReactElement {
  return (
    <label style={VIEWFINDER_STYLE}>
      Choose a picture of a label
      <input
        hidden
        type="file"
        accept="image/*"
        onChange={({ target }) => {
          const picture = target.files?.[0];
          if (picture) {
            decodePicture(picture).then(onScan, onError);
          }
        }}
      />
    </label>
  );
}

/** Decodes a picture from the browser's file dialog instead of camera frames. */
export function createBrowserQrScanner(): QrScanner {
  return { cameraPermission: createBrowserPermission('camera'), Viewfinder: PictureViewfinder };
}
