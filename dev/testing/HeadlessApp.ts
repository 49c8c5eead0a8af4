import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import { createFakeDatabase } from '@/dev/fakes/database';
import type { LocalMedia } from '@/domain/attachments/media';
import { getSyncStatus, type OutboxEntry, type TicketChange } from '@/domain/outbox/outboxItem';
import type { Runtime } from '@/services/runtime';
import type { UserSession } from '@/services/session/UserSession';
import type { AttachmentKind, Ticket, User } from '@/types/models';

import { FakeApi } from './FakeApi';
import { FaultInjector } from './FaultInjector';
import { buildTicketValues, TEST_PASSWORD } from './fixtures';
import { startTestDevice, type TestDeviceOptions } from './testDevice';

/** Runs all work that is due, without advancing the clock. */
export async function runPendingWork(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/**
 * Drives the data layer without rendering, under Jest's fake timers. Each action resolves once the
 * requests that it caused have settled.
 */
export class HeadlessApp {
  readonly database = createFakeDatabase();
  readonly services: FakeServices = { ...createFakeServices(), database: this.database };
  readonly api = new FakeApi(this.services);
  readonly faults = new FaultInjector(this.services);
  private currentRuntime?: Runtime;

  static async start(options: TestDeviceOptions = {}): Promise<HeadlessApp> {
    const app = new HeadlessApp();
    await app.restart(options);
    return app;
  }

  get runtime(): Runtime {
    if (!this.currentRuntime) {
      throw new Error('The app is not running');
    }
    return this.currentRuntime;
  }

  get isSignedIn(): boolean {
    return this.runtime.sessionManager.state.getValue().session !== undefined;
  }

  get session(): UserSession {
    const { session } = this.runtime.sessionManager.state.getValue();
    if (!session) {
      throw new Error('No user is signed in');
    }
    return session;
  }

  get entries(): OutboxEntry[] {
    const { sender, stores } = this.session;
    const canUploadVideo = sender.canUploadVideo.getValue();
    return stores.outbox.items
      .getValue()
      .map((item) => ({ ...item, sync: getSyncStatus(item, canUploadVideo) }));
  }

  /** Discards all memory state. SQLite, files and tokens remain. */
  kill(): void {
    this.database.simulateCrash();
    this.currentRuntime?.close();
    this.currentRuntime = undefined;
  }

  async restart(options: TestDeviceOptions = {}): Promise<void> {
    this.kill();
    const { api, services } = this;
    this.currentRuntime = (await startTestDevice({ ...options, api, services })).runtime;
    await runPendingWork();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.api.setOnline(isOnline);
    await runPendingWork();
  }

  async signIn({ email }: User = this.api.user): Promise<void> {
    await this.runtime.sessionManager.signIn({ email, password: TEST_PASSWORD });
    await runPendingWork();
  }

  async signOut(): Promise<void> {
    await this.runtime.sessionManager.signOut();
    await runPendingWork();
  }

  /** Adds a file to the file store, as the picker does. */
  storeMedia(kind: AttachmentKind = 'photo'): LocalMedia {
    const id = this.services.createId();
    const path = `${id}.${kind === 'photo' ? 'jpg' : 'mp4'}`;
    this.services.fileStore.files.set(path, `content of ${path}`);
    return { id, kind, path, sizeBytes: 1000 };
  }

  async createTicket(media: LocalMedia[] = [], values = buildTicketValues()): Promise<string> {
    const ticketId = await this.session.ticketActions.createTicket(values, media);
    await runPendingWork();
    return ticketId;
  }

  async addEvent(ticketId: string, change: TicketChange): Promise<void> {
    await this.session.ticketActions.addEvent(ticketId, change);
    await runPendingWork();
  }

  getServerTicket(ticketId: string): Ticket {
    const ticket = this.api.tickets.get(ticketId);
    if (!ticket) {
      throw new Error(`The server has no ticket with id=${ticketId}`);
    }
    return ticket;
  }

  /** Changes a ticket on the server, as another user would. */
  updateServerTicket(ticketId: string, change: Partial<Ticket>): void {
    const updatedAt = new Date().toISOString();
    this.api.tickets.set(ticketId, { ...this.getServerTicket(ticketId), updatedAt, ...change });
  }
}
