import { createFakeFileStore } from '@/dev/fakes/fileStore';
import type { LocalMedia } from '@/domain/attachments/media';

import { buildAttachmentUpload } from './attachments';

const video: LocalMedia = {
  id: 'a',
  kind: 'video',
  path: 'a.mp4',
  thumbnailPath: 'a.thumbnail.jpg',
  sizeBytes: 1,
};

it('sends a video’s thumbnail as base64', async () => {
  const fileStore = createFakeFileStore();
  fileStore.files.set('a.thumbnail.jpg', 'jpeg');

  const { parameters } = await buildAttachmentUpload(fileStore, 'ticket', video);

  expect(parameters).toEqual({ ticketId: 'ticket', clientId: 'a', thumbnail: 'anBlZw==' });
});

it('omits a thumbnail whose file is missing', async () => {
  const { parameters } = await buildAttachmentUpload(createFakeFileStore(), 'ticket', video);

  expect(parameters).toEqual({ ticketId: 'ticket', clientId: 'a' });
});
