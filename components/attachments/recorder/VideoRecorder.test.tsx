import { StackActions, useNavigation } from '@react-navigation/native';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { chooseMediaSource } from '@/dev/testing/attachments';
import { pressButton } from '@/dev/testing/interactions';
import { renderWithServices } from '@/dev/testing/renderWithServices';

import { AttachmentField } from '../AttachmentField';

jest.useFakeTimers();

function BlankScreenLink() {
  const navigation = useNavigation();
  return (
    <Text onPress={() => navigation.dispatch(StackActions.push('Blank'))}>Open blank screen</Text>
  );
}

async function openRecorder(microphoneStatus: 'granted' | 'denied' = 'granted') {
  const onChange = jest.fn();
  const { services } = await renderWithServices(
    <>
      <AttachmentField value={[]} onChange={onChange} onImportingChange={jest.fn()} />
      <BlankScreenLink />
    </>,
  );
  services.mediaPicker.canLimitRecording = false;
  services.videoRecorder.microphonePermission.promptResult = microphoneStatus;
  await chooseMediaSource('Record a video');
  await screen.findByRole('button', { name: 'Start recording', disabled: false });
  return { onChange, viewfinder: screen.UNSAFE_getByType(services.videoRecorder.Viewfinder) };
}

async function recordFor(durationMs: number) {
  await pressButton('Start recording');
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

it('shows the elapsed time against the limit', async () => {
  await openRecorder();

  await recordFor(7000);

  expect(screen.getByText('0:07 / 1:00')).toBeOnTheScreen();
});

it('cannot be stopped in the first second', async () => {
  await openRecorder();

  await recordFor(500);

  expect(screen.getByRole('button', { name: 'Stop recording' })).toBeDisabled();
});

it.each(['Stop recording', 'Close'])('attaches the recording on %s', async (buttonName) => {
  const { onChange } = await openRecorder();
  await recordFor(7000);

  await pressButton(buttonName);

  expect(onChange).toHaveBeenCalledWith([expect.objectContaining({ kind: 'video' })]);
});

it('attaches the recording when another screen opens', async () => {
  const { onChange } = await openRecorder();
  await recordFor(7000);

  await fireEventAsync.press(
    screen.getByText('Open blank screen', { includeHiddenElements: true }),
  );

  expect(onChange).toHaveBeenCalledWith([expect.objectContaining({ kind: 'video' })]);
});

it('mutes the camera and says so when the microphone is denied', async () => {
  const { viewfinder } = await openRecorder('denied');

  expect(viewfinder.props.isMuted).toBe(true);
  expect(screen.getByText(/will have no sound/)).toBeOnTheScreen();
});

it('restarts a failed camera on Retry', async () => {
  const { viewfinder } = await openRecorder();
  await act(async () => viewfinder.props.onError(new Error('camera in use')));

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
});
