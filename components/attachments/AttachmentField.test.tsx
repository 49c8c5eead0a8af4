import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { chooseMediaSource } from '@/dev/testing/attachments';
import { pressButton } from '@/dev/testing/interactions';
import { renderWithServices } from '@/dev/testing/renderWithServices';
import type { LocalMedia } from '@/domain/attachments/media';

import { AttachmentField } from './AttachmentField';

const photo = { kind: 'photo', uri: 'file:///cache/a.jpg' } as const;
const onImportingChange = jest.fn();

function StatefulField() {
  const [media, setMedia] = useState<LocalMedia[]>([]);
  return (
    <AttachmentField value={media} onChange={setMedia} onImportingChange={onImportingChange} />
  );
}

async function renderField() {
  return (await renderWithServices(<StatefulField />)).services;
}

function getAddButton() {
  return screen.getByRole('button', { name: 'Add photo or video' });
}

it('adds a camera photo', async () => {
  await renderField();

  await chooseMediaSource('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
});

it('shows a video’s duration', async () => {
  const { mediaPicker } = await renderField();
  mediaPicker.result = [{ kind: 'video', uri: 'file:///cache/a.mp4', durationMs: 12_000 }];

  await chooseMediaSource('Record a video');

  expect(await screen.findByText('0:12')).toBeOnTheScreen();
});

it('disables the add button at 5 attachments', async () => {
  const { mediaPicker } = await renderField();
  mediaPicker.result = Array(5).fill(photo);

  await chooseMediaSource('Choose from gallery');

  expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
  expect(getAddButton()).toBeDisabled();
});

it('limits the gallery to the remaining count', async () => {
  const { mediaPicker } = await renderField();
  const pickFromGallery = jest.spyOn(mediaPicker, 'pickFromGallery');
  await chooseMediaSource('Take a photo');

  await chooseMediaSource('Choose from gallery');

  expect(pickFromGallery).toHaveBeenCalledWith({ maxCount: 4, dataSaver: false });
});

it('removes an attachment after confirmation', async () => {
  await renderField();
  await chooseMediaSource('Take a photo');

  await pressButton('Remove photo 1');
  await pressButton('Remove');

  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});

it('deletes the picker’s files after an import', async () => {
  const { mediaPicker } = await renderField();
  const deleteResults = jest.spyOn(mediaPicker, 'deleteResults');

  await chooseMediaSource('Take a photo');

  expect(deleteResults).toHaveBeenCalledTimes(1);
});

it('stays usable when the picker fails', async () => {
  const { mediaPicker } = await renderField();
  jest.spyOn(mediaPicker, 'takePhoto').mockRejectedValue(new Error('no camera app'));

  await chooseMediaSource('Take a photo');

  expect(await screen.findByText(/couldn’t be added/)).toBeOnTheScreen();
  expect(getAddButton()).toBeEnabled();
});

describe('during an import', () => {
  async function startSecondImport() {
    const { jpegEncoder } = await renderField();
    await chooseMediaSource('Take a photo');
    const resolveEncoding = jest.fn();
    jpegEncoder.encodePhoto = () =>
      new Promise((resolve) => resolveEncoding.mockImplementation(resolve));
    await chooseMediaSource('Take a photo');
    return () => act(async () => resolveEncoding('file:///cache/b.jpg'));
  }

  it('reports the import to the form', async () => {
    await startSecondImport();

    expect(onImportingChange).toHaveBeenLastCalledWith(true);
  });

  it('does not restore an attachment that the user removes', async () => {
    const finishImport = await startSecondImport();
    await pressButton('Remove photo 1');
    await pressButton('Remove');

    await finishImport();

    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  it('explains and links to the system settings', async () => {
    const { mediaPicker, systemSettings } = await renderField();
    const openSettings = jest.spyOn(systemSettings, 'openSettings');
    mediaPicker.cameraPermission.promptResult = 'denied';
    await chooseMediaSource('Take a photo');
    await screen.findByText('Camera access is off');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('still adds from the gallery', async () => {
    const { mediaPicker } = await renderField();
    mediaPicker.cameraPermission.status = 'denied';

    await chooseMediaSource('Choose from gallery');

    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  });
});
