import { File, Paths } from 'expo-file-system';

import { createExpoFileStore, deleteMediaFiles } from './fileStore';

const fileStore = createExpoFileStore();

function createCacheFile(content = 'jpeg') {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

it('moves an imported file from the cache to the document directory', async () => {
  const sourceUri = createCacheFile();

  await fileStore.importFile(sourceUri, 'a.jpg');

  expect(new File(sourceUri).exists).toBe(false);
  expect(await new File(Paths.document, 'media', 'a.jpg').text()).toBe('jpeg');
});

it('returns the size of an imported file in bytes', async () => {
  expect(await fileStore.importFile(createCacheFile('12345'), 'a.jpg')).toBe(5);
});

it('resolves a path against the current document directory', () => {
  expect(fileStore.getFileUri('a.jpg')).toBe(new File(Paths.document, 'media', 'a.jpg').uri);
});

it('reads a file as base64', async () => {
  await fileStore.importFile(createCacheFile('jpeg'), 'a.jpg');

  expect(await fileStore.readBase64('a.jpg')).toBe('anBlZw==');
});

it('lists no paths before the first import', async () => {
  expect(await fileStore.listPaths()).toEqual([]);
});

it('ignores the deletion of an absent file', async () => {
  await expect(fileStore.deleteFile('absent.jpg')).resolves.toBeUndefined();
});

it('deletes a video with its thumbnail and keeps other files', async () => {
  for (const path of ['a.mp4', 'a.thumbnail.jpg', 'b.jpg']) {
    await fileStore.importFile(createCacheFile(), path);
  }

  await deleteMediaFiles(fileStore, {
    id: 'a',
    kind: 'video',
    path: 'a.mp4',
    thumbnailPath: 'a.thumbnail.jpg',
    sizeBytes: 4,
  });

  expect(await fileStore.listPaths()).toEqual(['b.jpg']);
});
