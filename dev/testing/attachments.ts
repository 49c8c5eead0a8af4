import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the add tile, then the source sheet's option named `sourceLabel`. */
export async function chooseMediaSource(
  sourceLabel: 'Take a photo' | 'Record a video' | 'Choose from gallery',
): Promise<void> {
  fireEvent.press(
    await screen.findByRole('button', { name: 'Add photo or video', disabled: false }),
  );
  const option = await screen.findByText(sourceLabel);
  await act(async () => fireEvent.press(option));
}
