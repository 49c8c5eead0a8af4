import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import { MAX_VIDEO_DURATION_SEC, type PickedMedia } from '@/domain/attachments/media';
import { useServices } from '@/hooks/useServices';
import type { RecordingControls } from '@/services/device/videoRecorder';

interface Recording {
  controlsRef: RefObject<RecordingControls | null>;
  status: 'starting' | 'ready' | 'recording' | 'failed';
  elapsedSec: number;
  /** Android fails a recording that is stopped before it has a frame. */
  canStop: boolean;
  startRecording: () => void;
  stopRecording: () => void;
  restartCamera: () => void;
  handleReady: () => void;
  handleError: (error: unknown) => void;
}

export function useRecording(onRecord: (video: PickedMedia) => void): Recording {
  const { crashReporter } = useServices();
  const controlsRef = useRef<RecordingControls>(null);
  const [status, setStatus] = useState<Recording['status']>('starting');
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (status !== 'recording') {
      return undefined;
    }
    const timer = setInterval(
      () => setElapsedSec((seconds) => Math.min(seconds + 1, MAX_VIDEO_DURATION_SEC)),
      1000,
    );
    return () => clearInterval(timer);
  }, [status]);

  // The camera reports readiness each time that it reopens, not only the first time.
  const handleReady = useCallback(
    () => setStatus((current) => (current === 'starting' ? 'ready' : current)),
    [],
  );

  function handleError(error: unknown): void {
    crashReporter.reportError(error);
    setStatus('failed');
  }

  function startRecording(): void {
    setElapsedSec(0);
    setStatus('recording');
    controlsRef.current?.recordVideo().then(onRecord, handleError);
  }

  return {
    controlsRef,
    status,
    elapsedSec,
    canStop: status === 'recording' && elapsedSec > 0,
    startRecording,
    stopRecording: () => controlsRef.current?.stopRecording(),
    restartCamera: () => setStatus('starting'),
    handleReady,
    handleError,
  };
}
