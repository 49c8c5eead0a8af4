import { HeadlessApp } from '@/dev/testing/HeadlessApp';

import { registerBackgroundSync } from './backgroundTask';

jest.useFakeTimers();

async function queueTicketWithPhoto() {
  const app = await HeadlessApp.start({ isOnline: false });
  registerBackgroundSync(app.services);
  const ticketId = await app.createTicket([app.storeMedia()]);
  app.api.isReachable = true;
  return { app, ticketId };
}

it('sends text and files before it finishes, when the app was not running', async () => {
  const { app, ticketId } = await queueTicketWithPhoto();
  app.kill();

  await app.services.backgroundSync.runTask();

  expect(app.getServerTicket(ticketId).attachments).toHaveLength(1);
});

it('shares the outbox of a running app', async () => {
  const { app } = await queueTicketWithPhoto();

  await app.services.backgroundSync.runTask();

  expect(app.entries).toEqual([]);
});

it('fails when the database cannot be opened', async () => {
  const app = new HeadlessApp();
  jest.spyOn(app.database, 'openConnection').mockRejectedValue(new Error('disk I/O error'));
  registerBackgroundSync(app.services);

  expect(await app.services.backgroundSync.runTask()).toBe(false);
});

it('keeps the session and its items when the keychain is locked', async () => {
  const { app, ticketId } = await queueTicketWithPhoto();
  app.kill();
  const lockError = new Error('User interaction is not allowed');
  jest.spyOn(app.services.tokenStore, 'readTokens').mockRejectedValueOnce(lockError);
  await app.services.backgroundSync.runTask();

  await app.restart();

  expect(app.getServerTicket(ticketId).attachments).toHaveLength(1);
});
