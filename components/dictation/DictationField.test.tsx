import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { pressButton } from '@/dev/testing/interactions';
import { renderWithServices } from '@/dev/testing/renderWithServices';
import { setAppState } from '@/dev/testing/testDevice';
import { SILENCE_TIMEOUT_MS } from '@/hooks/chat/useDictation';

import { DictationField } from './DictationField';

function DescriptionForm({ description }: { description: string }) {
  const { control } = useForm({ defaultValues: { description } });
  return <DictationField control={control} name="description" label="Description" />;
}

async function renderField(description = '', isOnline = true) {
  const { services } = await renderWithServices(<DescriptionForm description={description} />, {
    isOnline,
  });
  return services;
}

async function startDictation(description?: string, isOnline?: boolean) {
  const { dictation } = await renderField(description, isOnline);
  await pressButton('Dictate');
  return dictation;
}

afterEach(() => jest.useRealTimers());

describe('DictationField', () => {
  it('appends each final segment once and in order', async () => {
    const dictation = await startDictation('Pump 2.');

    act(() => dictation.emitTranscript('seal is', false));
    act(() => dictation.emitTranscript('seal is leaking', true));
    act(() => dictation.emitTranscript(' floor', false));
    act(() => dictation.emitTranscript(' floor is wet', true));

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'Pump 2. seal is leaking floor is wet',
    );
  });

  it('shows the latest partial text while listening', async () => {
    const dictation = await startDictation();

    act(() => dictation.emitTranscript('see', false));
    act(() => dictation.emitTranscript('ceiling tile', false));

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('ceiling tile');
    expect(screen.getByText(/^Listening/)).toBeOnTheScreen();
  });

  it('keeps partial text when stopped', async () => {
    const dictation = await startDictation();
    act(() => dictation.emitTranscript('ceiling tile', false));

    await pressButton('Stop dictation');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('ceiling tile');
    expect(screen.queryByRole('status')).toBeNull();
  });

  it('does not overwrite text typed while listening', async () => {
    const dictation = await startDictation();

    fireEvent.changeText(screen.getByLabelText('Description'), 'Typed');
    act(() => dictation.emitTranscript('spoken', true));

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Typed');
  });

  it.each([true, false])('prefers on-device recognition unless isOnline (%s)', async (isOnline) => {
    const dictation = await startDictation('', isOnline);

    expect(dictation.activeOptions?.prefersOnDevice).toBe(!isOnline);
  });

  it('stops listening when unmounted', async () => {
    const dictation = await startDictation();

    screen.unmount();

    expect(dictation.activeOptions).toBeNull();
  });

  it('stops listening when the app moves to the background', async () => {
    const dictation = await startDictation();

    act(() => setAppState('background'));

    expect(dictation.activeOptions).toBeNull();
  });

  it('stops listening after the silence timeout', async () => {
    const { dictation } = await renderField();
    jest.useFakeTimers();
    await pressButton('Dictate');

    act(() => jest.advanceTimersByTime(SILENCE_TIMEOUT_MS));

    expect(dictation.activeOptions).toBeNull();
    expect(screen.getByText(/^Didn’t hear anything/)).toBeOnTheScreen();
  });

  it.each([
    ['unavailable', /isn’t available on this phone/],
    ['network', /needs a connection/],
    ['no-speech', /Didn’t hear anything/],
    ['failed', /Dictation stopped/],
  ] as const)('explains the error %s', async (error, expectedMessage) => {
    const dictation = await startDictation();

    act(() => dictation.emitEnd(error));

    expect(screen.getByRole('status')).toHaveTextContent(expectedMessage);
  });

  it('ignores a no-speech error that follows speech', async () => {
    const dictation = await startDictation();
    act(() => dictation.emitTranscript('ceiling tile', true));

    act(() => dictation.emitEnd('no-speech'));

    expect(screen.queryByRole('status')).toBeNull();
  });

  it('links to system settings when the permission is denied', async () => {
    const { dictation, systemSettings } = await renderField();
    dictation.permission.promptResult = 'denied';

    await pressButton('Dictate');
    await pressButton('Open settings');

    expect(systemSettings.openSettings).toHaveBeenCalledTimes(1);
    expect(dictation.activeOptions).toBeNull();
  });
});
