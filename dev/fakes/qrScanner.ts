import { useEffect } from 'react';

import type { QrScanner, QrViewfinderProps } from '@/services/device/qrScanner';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeQrScanner extends QrScanner {
  cameraPermission: FakePermission;
  /** Undefined while no viewfinder is mounted. */
  getViewfinderProps(): QrViewfinderProps | undefined;
}

export function createFakeQrScanner(): FakeQrScanner {
  let mountedProps: QrViewfinderProps | undefined;

  function FakeQrViewfinder(props: QrViewfinderProps): null {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = undefined;
      };
    }, [props]);
    return null;
  }

  return {
    cameraPermission: createFakePermission(),
    Viewfinder: FakeQrViewfinder,
    getViewfinderProps: () => mountedProps,
  };
}
