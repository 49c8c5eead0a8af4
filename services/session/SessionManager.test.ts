import { UNAUTHENTICATED } from '@/dev/testing/fakeReplies';
import { buildAttachment, buildTicket, buildUser } from '@/dev/testing/fixtures';
import { HeadlessApp, runPendingWork } from '@/dev/testing/HeadlessApp';
import type { UploadResponse } from '@/services/device/uploader';

jest.useFakeTimers();

const NEXT_USER = buildUser({ id: 'lee', email: 'lee@example.com', displayName: 'Lee Tran' });

describe('start', () => {
  it('resumes the session without a connection', async () => {
    const app = await HeadlessApp.start({ role: null });
    await app.signIn();

    await app.restart({ isOnline: false });

    expect(app.session.user.getValue()).toEqual(app.api.user);
  });

  it('revokes a token that survived a reinstall', async () => {
    const app = new HeadlessApp();
    const { token, user } = app.api.createSession();
    const session = { userId: user.id, token };
    await app.services.tokenStore.writeTokens({ session, unrevokedTokens: [] });

    await app.restart();

    expect(app.isSignedIn).toBe(false);
    expect(app.api.sessions.size).toBe(0);
  });

  it('picks up a role change', async () => {
    const app = await HeadlessApp.start({ role: 'reporter' });

    await app.restart({ role: 'technician' });

    expect(app.session.user.getValue().role).toBe('technician');
  });
});

describe('sign-out', () => {
  it('revokes the session', async () => {
    const app = await HeadlessApp.start();

    await app.signOut();

    expect(app.api.sessions.size).toBe(0);
    expect(await app.services.tokenStore.readTokens()).toEqual({ unrevokedTokens: [] });
  });

  it('revokes the session on reconnect, even after a restart', async () => {
    const app = await HeadlessApp.start({ isOnline: false });
    await app.signOut();
    await app.restart();

    await app.setOnline(true);

    expect(app.api.sessions.size).toBe(0);
  });

  it('revokes the session when the image cache cannot be cleared', async () => {
    const app = await HeadlessApp.start();
    jest.spyOn(app.services.imageCache, 'clearImages').mockRejectedValue(new Error('I/O error'));

    await app.signOut();

    expect(app.api.sessions.size).toBe(0);
  });

  it('deletes the last export', async () => {
    const app = await HeadlessApp.start();

    await app.signOut();

    expect(app.services.documents.deleteSharedFiles).toHaveBeenCalled();
  });

  it('clears the image cache at the next start if the app was killed first', async () => {
    const job = buildTicket({ assignee: buildUser(), attachments: [buildAttachment()] });
    const app = await HeadlessApp.start({ tickets: [job] });
    const { imageCache } = app.services;
    jest.spyOn(imageCache, 'clearImages').mockReturnValueOnce(new Promise(() => undefined));
    void app.signOut();

    await app.restart();

    expect(imageCache.prefetchedUris).toEqual([]);
  });

  it('leaves no server data in SQLite', async () => {
    const app = await HeadlessApp.start({ tickets: [buildTicket({ assignee: buildUser() })] });

    await app.signOut();

    const rows = await app.runtime.database.readRows(
      "SELECT id FROM tickets UNION SELECT key FROM key_values WHERE namespace <> 'device'",
    );
    expect(rows).toEqual([]);
  });
});

describe('a shared phone', () => {
  async function switchUserWithUnsentWork() {
    const app = await HeadlessApp.start({ role: 'supervisor', tickets: [buildTicket()] });
    app.api.otherUsers = [NEXT_USER];
    await app.session.loader.loadPage({ scope: 'all' }, {});
    await app.setOnline(false);
    const ticketId = await app.createTicket([app.storeMedia()]);
    await app.session.stores.drafts.write('ticket', { title: 'Half-written' });
    await app.signOut();
    await app.setOnline(true);
    await app.signIn(NEXT_USER);
    return { app, ticketId };
  }

  it('shows the next user nothing of the previous one', async () => {
    const { app } = await switchUserWithUnsentWork();

    expect(app.entries).toEqual([]);
    expect(app.session.stores.ticketCache.listSummaries()).toEqual([]);
    expect(await app.session.stores.drafts.read('ticket')).toBeUndefined();
  });

  it('does not send the previous user’s items', async () => {
    const { app, ticketId } = await switchUserWithUnsentWork();

    await jest.advanceTimersByTimeAsync(600_000);

    expect(app.api.tickets.has(ticketId)).toBe(false);
  });

  it('sends the items when their owner signs in again', async () => {
    const { app, ticketId } = await switchUserWithUnsentWork();
    await app.signOut();

    await app.signIn();

    expect(app.getServerTicket(ticketId)).toMatchObject({
      reporterId: app.api.user.id,
      attachments: [{ kind: 'photo' }],
    });
  });
});

describe('a 401 response', () => {
  it('ends the session as expired', async () => {
    const app = await HeadlessApp.start();
    app.api.sessions.clear();

    await app.createTicket();

    expect(app.runtime.sessionManager.state.getValue()).toEqual({ hasExpired: true });
  });

  it('keeps outbox items for the next sign-in', async () => {
    const app = await HeadlessApp.start();
    app.api.sessions.clear();
    const ticketId = await app.createTicket();

    await app.signIn();

    expect([...app.api.tickets.keys()]).toEqual([ticketId]);
  });

  it('does not end a later session', async () => {
    const app = await HeadlessApp.start();
    const { handleRequest } = app.services.uploader;
    const lateResponse = new Promise<UploadResponse>((resolve) =>
      setTimeout(resolve, 1_000, { status: 401, body: JSON.stringify(UNAUTHENTICATED[1]) }),
    );
    app.services.uploader.handleRequest = jest.fn(handleRequest).mockReturnValueOnce(lateResponse);
    await app.createTicket([app.storeMedia()]);
    await app.signOut();
    await app.signIn();

    await jest.advanceTimersByTimeAsync(1_000);
    await runPendingWork();

    expect(app.isSignedIn).toBe(true);
  });
});
