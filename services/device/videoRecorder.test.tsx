import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import {
  createExpoVideoRecorder,
  type RecordingControls,
  type ViewfinderProps,
} from './videoRecorder';

const { Viewfinder } = createExpoVideoRecorder();
const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync');

function renderViewfinder(props: Partial<ViewfinderProps> = {}) {
  const ref = createRef<RecordingControls>();
  render(
    <Viewfinder
      dataSaver={false}
      isMuted={false}
      isTorchOn={false}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
      ref={ref}
    />,
  );
  return { controls: ref.current, cameraProps: screen.UNSAFE_getByType(CameraView).props };
}

function stubRecording(elapsedMs: number) {
  recordAsync.mockImplementation(async () => {
    jest.advanceTimersByTime(elapsedMs);
    return { uri: 'file:///a.mp4' };
  });
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [false, { videoQuality: '720p', videoBitrate: 3_000_000 }],
  [true, { videoQuality: '480p', videoBitrate: 1_000_000 }],
])('sets the video quality for dataSaver=%s', (dataSaver, expectedProps) => {
  const { cameraProps } = renderViewfinder({ dataSaver });

  expect(cameraProps).toMatchObject({ mode: 'video', ...expectedProps });
});

it('mutes the camera, which then needs no microphone permission', () => {
  expect(renderViewfinder({ isMuted: true }).cameraProps.mute).toBe(true);
});

it('limits the duration and size of a recording', async () => {
  stubRecording(1000);

  await renderViewfinder().controls?.recordVideo();

  expect(recordAsync).toHaveBeenLastCalledWith({ maxDuration: 60, maxFileSize: 49_000_000 });
});

it.each([
  [12_000, 12_000],
  [61_500, 60_000],
])('reports %i elapsed ms as a duration of %i ms', async (elapsedMs, expectedDurationMs) => {
  stubRecording(elapsedMs);

  expect(await renderViewfinder().controls?.recordVideo()).toMatchObject({
    uri: 'file:///a.mp4',
    durationMs: expectedDurationMs,
  });
});
