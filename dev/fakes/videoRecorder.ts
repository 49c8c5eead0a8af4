import { useEffect, useImperativeHandle, useRef } from 'react';

import type { PickedMedia } from '@/domain/attachments/media';
import type { VideoRecorder, ViewfinderProps } from '@/services/device/videoRecorder';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeVideoRecorder extends VideoRecorder {
  microphonePermission: FakePermission;
}

const RECORDING: PickedMedia = { kind: 'video', uri: 'file:///cache/camera.mp4', durationMs: 7000 };

/** Is ready at once, and yields a 7-second video when the recording stops. */
function FakeViewfinder({ ref, onReady }: ViewfinderProps): null {
  const resolveRecording = useRef<(recording: PickedMedia) => void>(undefined);

  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    recordVideo: () =>
      new Promise((resolve) => {
        resolveRecording.current = resolve;
      }),
    stopRecording: () => resolveRecording.current?.(RECORDING),
  }));
  return null;
}

export function createFakeVideoRecorder(): FakeVideoRecorder {
  return { microphonePermission: createFakePermission(), Viewfinder: FakeViewfinder };
}
