import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet } from 'react-native';

import {
  MAX_VIDEO_DURATION_SEC,
  MAX_VIDEO_SIZE_BYTES,
  type PickedMedia,
} from '@/domain/attachments/media';

import { createExpoPermission, type Permission } from './permission';

export interface RecordingControls {
  /** Resolves after `stopRecording`, at a limit, or when the app leaves the foreground. */
  recordVideo(): Promise<PickedMedia>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<RecordingControls>;
  dataSaver: boolean;
  isMuted: boolean;
  isTorchOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}

/** The in-app camera, for phones whose picker cannot limit a recording. */
export interface VideoRecorder {
  microphonePermission: Permission;
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** The recorder's size limit counts encoded samples, and the MP4 container adds to them. */
const CONTAINER_ALLOWANCE_BYTES = 1_000_000;

function ExpoViewfinder({
  ref,
  dataSaver,
  isMuted,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  // A screen timeout would end the recording.
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      const startTimeMs = Date.now();
      const recording = await cameraRef.current?.recordAsync({
        maxDuration: MAX_VIDEO_DURATION_SEC,
        maxFileSize: MAX_VIDEO_SIZE_BYTES - CONTAINER_ALLOWANCE_BYTES,
      });
      if (!recording) {
        throw new Error('record video: the camera returned no file');
      }
      // The elapsed time includes starting and finalising the file, so it can exceed the limit.
      const durationMs = Math.min(Date.now() - startTimeMs, MAX_VIDEO_DURATION_SEC * 1000);
      return { kind: 'video', uri: recording.uri, durationMs, mimeType: 'video/mp4' };
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      mute={isMuted}
      enableTorch={isTorchOn}
      videoQuality={dataSaver ? '480p' : '720p'}
      videoBitrate={dataSaver ? 1_000_000 : 3_000_000}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(`start camera: ${message}`))}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createExpoVideoRecorder(): VideoRecorder {
  return {
    microphonePermission: createExpoPermission(
      Camera.getMicrophonePermissionsAsync,
      Camera.requestMicrophonePermissionsAsync,
    ),
    Viewfinder: ExpoViewfinder,
  };
}
