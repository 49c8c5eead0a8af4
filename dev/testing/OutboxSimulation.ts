import type { TicketChange } from '@/domain/outbox/outboxItem';
import type { AttachmentKind, TicketStatus } from '@/types/models';

import type { Fault } from './FaultInjector';
import { buildTicketValues } from './fixtures';
import type { HeadlessApp } from './HeadlessApp';

export type Step =
  | { type: 'report'; mediaKinds: AttachmentKind[] }
  | { type: 'comment' | 'changeStatus' | 'attach' | 'closeAsOtherUser'; ticketIndex: number }
  | { type: 'switchNetwork'; network: 'none' | 'cellular' | 'wifi' }
  | { type: 'failText' | 'failUpload'; fault: Fault }
  | { type: 'runMicrotasks'; count: number }
  | { type: 'advanceClock'; durationMs: number }
  | { type: 'restart' | 'expireSession' };

/** What the user did to one ticket. Each title, text and path is unique in the simulation. */
export interface TicketHistory {
  ticketId: string;
  title: string;
  status: TicketStatus;
  changes: (TicketChange & { text: string })[];
  mediaPaths: string[];
  isClosedByOtherUser: boolean;
}

/** Runs user actions and faults against an app, and records the actions that it accepted. */
export class OutboxSimulation {
  readonly histories: TicketHistory[] = [];
  private textCount = 0;

  constructor(private readonly app: HeadlessApp) {}

  /** Does not wait for requests, so the next step can interrupt a send or its transaction. */
  async runStep(step: Step): Promise<void> {
    const { api, faults, services } = this.app;
    switch (step.type) {
      case 'report':
        return this.reportTicket(step.mediaKinds);
      case 'switchNetwork':
        services.connectivity.setState({ isWifi: step.network === 'wifi' });
        return api.setOnline(step.network !== 'none');
      case 'failText':
        return void faults.textFaults.push(step.fault);
      case 'failUpload':
        return void faults.uploadFaults.push(step.fault);
      case 'runMicrotasks':
        for (let index = 0; index < step.count; index += 1) {
          await Promise.resolve();
        }
        return;
      case 'advanceClock':
        return jest.advanceTimersByTimeAsync(step.durationMs);
      case 'restart':
        return this.app.restart();
      case 'expireSession':
        return api.sessions.clear();
      default:
        return this.changeTicket(step.type, step.ticketIndex);
    }
  }

  async signInIfPossible(): Promise<void> {
    if (!this.app.isSignedIn && this.app.api.isReachable) {
      await this.app.signIn();
    }
  }

  private createText(): string {
    this.textCount += 1;
    return `Text ${this.textCount}`;
  }

  private async reportTicket(mediaKinds: AttachmentKind[]): Promise<void> {
    await this.signInIfPossible();
    if (!this.app.isSignedIn) {
      return;
    }
    const title = this.createText();
    const media = mediaKinds.map((kind) => this.app.storeMedia(kind));
    const { ticketActions } = this.app.session;
    this.histories.push({
      ticketId: await ticketActions.createTicket(buildTicketValues({ title }), media),
      title,
      status: 'open',
      changes: [],
      mediaPaths: media.map(({ path }) => path),
      isClosedByOtherUser: false,
    });
  }

  private async changeTicket(type: Step['type'], ticketIndex: number): Promise<void> {
    await this.signInIfPossible();
    const history = this.histories[ticketIndex % this.histories.length];
    if (!history || !this.app.isSignedIn) {
      return;
    }

    const text = this.createText();
    if (type === 'comment') {
      await this.addEvent(history, { type: 'comment', text });
    } else if (type === 'changeStatus') {
      const fromValue = history.status;
      history.status = fromValue === 'in_progress' ? 'resolved' : 'in_progress';
      await this.addEvent(history, {
        type: 'status_changed',
        fromValue,
        toValue: history.status,
        text,
      });
    } else if (type === 'attach') {
      const photo = this.app.storeMedia();
      await this.app.session.ticketActions.addAttachment(history.ticketId, photo);
      history.mediaPaths.push(photo.path);
    } else if (this.app.api.tickets.has(history.ticketId)) {
      this.app.updateServerTicket(history.ticketId, { status: 'closed' });
      history.isClosedByOtherUser = true;
    }
  }

  private async addEvent(
    history: TicketHistory,
    change: TicketChange & { text: string },
  ): Promise<void> {
    await this.app.session.ticketActions.addEvent(history.ticketId, change);
    history.changes.push(change);
  }
}
