import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { VideoRecorder, ViewfinderProps } from '@/services/device/videoRecorder';

import { createBrowserMediaPicker } from './mediaPicker';
import { createBrowserPermission } from './permission';

function FileViewfinder({ ref, dataSaver, onReady }: ViewfinderProps): ReactElement {
  const resolveStop = useRef<() => void>(undefined);

  useEffect(() => onReady(), [onReady]);

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      await new Promise<void>((resolve) => {
        resolveStop.current = resolve;
      });
      const [video] = await createBrowserMediaPicker().recordVideo({ dataSaver });
      if (!video) {
        throw new Error('record video: the file dialog was cancelled');
      }
      return video;
    },
    stopRecording: () => resolveStop.current?.(),
  }));

  return (
    <EmptyState
      icon="videocam-outline"
      title="Camera"
      message="The preview asks for a video file when you stop."
    />
  );
}

/** Shows Android's in-app recorder, whose recording is a video from the browser's file dialog. */
export function createBrowserVideoRecorder(): VideoRecorder {
  return {
    microphonePermission: createBrowserPermission('microphone'),
    Viewfinder: FileViewfinder,
  };
}
