import { buildErrorReply } from '@/dev/testing/fakeReplies';
import { buildTicket } from '@/dev/testing/fixtures';
import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';

jest.useFakeTimers();

function stallUploads(app: HeadlessApp) {
  app.services.uploader.handleRequest = ({ signal }) =>
    new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}

it('uploads each photo once after a restart', async () => {
  const app = await HeadlessApp.start({ isOnline: false });
  const photos = [app.storeMedia(), app.storeMedia()];
  const ticketId = await app.createTicket(photos);

  await app.restart();
  await app.setOnline(true);

  expect(app.getServerTicket(ticketId).attachments).toMatchObject(
    photos.map(({ id, path }) => ({ id, storageKey: path })),
  );
});

it('adds the uploaded attachment to the cached ticket', async () => {
  const app = await HeadlessApp.start();
  const photo = app.storeMedia();

  const ticketId = await app.createTicket([photo]);

  const detail = await app.session.stores.ticketCache.loadDetail(ticketId);
  expect(detail?.ticket.attachments).toMatchObject([{ id: photo.id }]);
});

it('sends the ticket and rejects the attachment when its file is missing', async () => {
  const app = await HeadlessApp.start({ isOnline: false });
  await app.createTicket([app.storeMedia()]);
  app.services.fileStore.files.clear();

  await app.setOnline(true);

  expect(app.api.tickets.size).toBe(1);
  expect(app.entries).toMatchObject([
    { sync: { state: 'rejected', error: 'This file is no longer on your phone.' } },
  ]);
});

it('flags only the photo that the server rejects', async () => {
  const job = buildTicket();
  const app = await HeadlessApp.start({ tickets: [job], isOnline: false });
  const photo = app.storeMedia();
  await app.createTicket([photo, app.storeMedia()]);
  await app.createTicket();
  await app.addEvent(job.id, { type: 'comment', text: 'On my way' });
  app.faults.uploadFaults.push(buildErrorReply(413, 'too_large', 'This photo is too large'));

  await app.setOnline(true);

  expect(app.entries).toMatchObject([
    { id: photo.id, sync: { state: 'rejected', error: 'This photo is too large' } },
  ]);
});

it('sends text while an upload is stalled', async () => {
  const app = await HeadlessApp.start();
  stallUploads(app);
  const ticketId = await app.createTicket([app.storeMedia('video')]);

  await app.addEvent(ticketId, { type: 'comment', text: 'Getting worse' });

  expect(app.entries).toMatchObject([{ op: 'uploadAttachment' }]);
});

it('aborts an upload that the user discards', async () => {
  const app = await HeadlessApp.start();
  stallUploads(app);
  const video = app.storeMedia('video');
  await app.createTicket([video]);

  await app.session.outboxActions.discardItem(video.id);

  expect(app.services.uploader.requests[0]?.signal?.aborted).toBe(true);
});

describe('with Data saver', () => {
  async function startWithDataSaver({ isWifi }: { isWifi: boolean }) {
    const app = await HeadlessApp.start();
    await app.runtime.preferenceStore.update({ dataSaver: true });
    app.services.connectivity.setState({ isWifi });
    return app;
  }

  it('sends everything but the video on a mobile network, and counts no attempt', async () => {
    const app = await startWithDataSaver({ isWifi: false });
    const video = app.storeMedia('video');

    await app.createTicket([video, app.storeMedia()]);
    await app.createTicket();
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(app.entries).toMatchObject([
      { id: video.id, attemptCount: 0, sync: { state: 'waitingForWifi' } },
    ]);
  });

  it('starts the video on a switch to Wi-Fi', async () => {
    const app = await startWithDataSaver({ isWifi: false });
    const ticketId = await app.createTicket([app.storeMedia('video')]);

    app.services.connectivity.setState({ isWifi: true });
    await runPendingWork();

    expect(app.getServerTicket(ticketId).attachments).toHaveLength(1);
  });

  it('starts the video when Data saver is switched off', async () => {
    const app = await startWithDataSaver({ isWifi: false });
    const ticketId = await app.createTicket([app.storeMedia('video')]);

    await app.runtime.preferenceStore.update({ dataSaver: false });
    await runPendingWork();

    expect(app.getServerTicket(ticketId).attachments).toHaveLength(1);
  });

  it('aborts the video when Wi-Fi is lost', async () => {
    const app = await startWithDataSaver({ isWifi: true });
    stallUploads(app);
    await app.createTicket([app.storeMedia('video')]);

    app.services.connectivity.setState({ isWifi: false });
    await runPendingWork();

    expect(app.services.uploader.requests[0]?.signal?.aborted).toBe(true);
    expect(app.entries).toMatchObject([{ attemptCount: 0, sync: { state: 'waitingForWifi' } }]);
  });
});

describe('file clean-up', () => {
  it('keeps a file until the server confirms it', async () => {
    const app = await HeadlessApp.start();
    app.faults.uploadFaults.push([200, '<html>Guest Wi-Fi</html>']);

    await app.createTicket([app.storeMedia()]);

    expect(app.services.fileStore.files.size).toBe(1);
  });

  it('deletes a file after its upload', async () => {
    const app = await HeadlessApp.start();

    await app.createTicket([app.storeMedia()]);

    expect(app.services.fileStore.files.size).toBe(0);
  });

  it('deletes at start only the files that no user’s item or draft refers to', async () => {
    const app = await HeadlessApp.start({ isOnline: false });
    const [queuedPhoto, draftPhoto] = [app.storeMedia(), app.storeMedia(), app.storeMedia()];
    await app.createTicket([queuedPhoto]);
    await app.session.stores.drafts.write('ticket', { media: [draftPhoto] });
    await app.signOut();

    await app.restart();

    expect([...app.services.fileStore.files.keys()]).toEqual([queuedPhoto.path, draftPhoto.path]);
  });
});
