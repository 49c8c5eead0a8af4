import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildAttachment } from '@/dev/testing/fixtures';
import { pressButton } from '@/dev/testing/interactions';
import { renderWithServices } from '@/dev/testing/renderWithServices';

import { AttachmentViewer } from './AttachmentViewer';

const attachments = [
  buildAttachment({ id: 'photo-a' }),
  buildAttachment({ id: 'photo-b' }),
  buildAttachment({ id: 'video', kind: 'video', durationSec: 12 }),
];

function renderViewer(initialId: string, isOnline = true) {
  const viewer = (
    <AttachmentViewer attachments={attachments} initialId={initialId} onClose={jest.fn()} />
  );
  return renderWithServices(viewer, { isOnline });
}

function getFullImages() {
  return screen
    .UNSAFE_getAllByType(Image)
    .map((image) => image.props)
    .filter(({ source }) => !source.uri.endsWith('/thumb'));
}

it('loads only the opened photo at full size, with the session’s token', async () => {
  const { api } = await renderViewer('photo-b');

  const [Authorization] = api.sessions.keys();
  expect(getFullImages().map(({ source }) => source)).toEqual([
    { uri: expect.stringMatching(/\/attachments\/photo-b$/), headers: { Authorization } },
  ]);
});

it('plays an opened video at once', async () => {
  await renderViewer('video');

  expect(screen.getByText(/^Playing .*\/attachments\/video$/)).toBeOnTheScreen();
});

it('waits for a tap before playing a video that is reached by paging', async () => {
  await renderViewer('photo-b');

  await pressButton('Next');

  expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Playing/)).not.toBeOnTheScreen();
});

it('stops a video when the user leaves its page', async () => {
  await renderViewer('video');

  await pressButton('Previous');

  expect(screen.queryByText(/^Playing/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('explains a failed load while offline', async () => {
  await renderViewer('photo-a', false);

  await act(async () => getFullImages()[0]?.onError());

  expect(screen.getByText('The full photo needs a connection.')).toBeOnTheScreen();
});

it('loads a failed photo again on Retry', async () => {
  await renderViewer('photo-a');
  await act(async () => getFullImages()[0]?.onError());

  await pressButton('Retry');

  expect(getFullImages()).toHaveLength(1);
});

it('shows the first page when the attachment on display is removed', async () => {
  const { rerender } = await renderViewer('video');

  rerender(
    <AttachmentViewer
      attachments={attachments.slice(0, 2)}
      initialId="video"
      onClose={jest.fn()}
    />,
  );

  expect(screen.getByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
});
