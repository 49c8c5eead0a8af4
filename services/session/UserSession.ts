import { replaceEqualDeep } from '@tanstack/react-query';

import { hasStatus } from '@/services/api/errors';
import { fetchCurrentUser } from '@/services/api/me';
import type { Environment } from '@/services/environment';
import { Observable } from '@/services/Observable';
import { createOutboxActions, type OutboxActions } from '@/services/outbox/outboxActions';
import { OutboxSender } from '@/services/outbox/OutboxSender';
import { createTicketActions, type TicketActions } from '@/services/outbox/ticketActions';
import { persistQueries, restoreQueries } from '@/services/storage/queryPersistence';
import { TicketLoader } from '@/services/tickets/TicketLoader';
import { TicketPrefetcher } from '@/services/tickets/TicketPrefetcher';
import type { Session, User } from '@/types/models';

import { writeCachedUser } from './cachedData';
import { createUserStores, type UserStores } from './userStores';

/** Keeps one signed-in user's data in sync with the server, with or without a mounted screen. */
export class UserSession {
  readonly user: Observable<User>;
  readonly stores: UserStores;
  readonly loader: TicketLoader;
  readonly prefetcher: TicketPrefetcher;
  readonly sender: OutboxSender;
  readonly ticketActions: TicketActions;
  readonly outboxActions: OutboxActions;

  private readonly controller = new AbortController();
  private unsubscribers: (() => void)[] = [];

  constructor(environment: Environment, { token, user }: Session, onUnauthorized: () => void) {
    const credentials = { token, signal: this.controller.signal, onUnauthorized };
    this.user = new Observable(user);
    this.stores = createUserStores(environment, user.id, credentials);
    this.loader = new TicketLoader(this.stores);
    this.prefetcher = new TicketPrefetcher(this.stores, this.loader);
    this.sender = new OutboxSender(this.stores, this.loader);
    this.ticketActions = createTicketActions(this.stores);
    this.outboxActions = createOutboxActions(this.stores.outbox, this.sender);
  }

  /** Reads what the first screen needs from SQLite, without a request. */
  async load(): Promise<void> {
    const { cachedQueries, outbox, queryClient, ticketCache } = this.stores;
    await Promise.all([
      ticketCache.loadSummaries(),
      restoreQueries(queryClient, cachedQueries),
      outbox.load(),
    ]);
  }

  start(): void {
    const { cachedQueries, queryClient, reportError } = this.stores;
    this.unsubscribers = [
      persistQueries(queryClient, cachedQueries, reportError),
      queryClient.getQueryCache().subscribe((event) => {
        const isFailure = event.type === 'updated' && event.action.type === 'error';
        // A 403 on a read means that the user's role has changed.
        if (isFailure && hasStatus(event.query.state.error, 403)) {
          this.refreshUser().catch(reportError);
        }
      }),
    ];
    this.sender.start();
  }

  /** Sends the outbox and refreshes cached data. Never rejects. */
  async sync(): Promise<void> {
    const { monitor, queryClient, reportError } = this.stores;
    const isForeground = monitor.isForeground.getValue();
    await Promise.all([
      this.sender.flush(),
      isForeground && queryClient.refetchQueries({ type: 'active', stale: true }),
      this.refreshUser().catch(reportError),
      this.prefetcher.refreshAssignments().catch(reportError),
    ]);
  }

  async refreshUser(): Promise<void> {
    const userBeforeRequest = this.user.getValue();
    const user = await fetchCurrentUser(this.stores.api, this.stores.userId);
    // An update that finished during the request is newer than this response.
    if (this.user.getValue() === userBeforeRequest) {
      await this.storeUser(user);
    }
  }

  async storeUser(user: User): Promise<void> {
    const previousUser = this.user.getValue();
    this.user.setValue(replaceEqualDeep(previousUser, user));
    if (this.user.getValue() === previousUser) {
      return;
    }
    const isDemoted = previousUser.role === 'supervisor' && user.role !== 'supervisor';
    // The eviction commits first, because a stored demotion is not detected again after a crash.
    await Promise.all([
      isDemoted && this.loader.evictOthersTickets(),
      writeCachedUser(this.stores.database, user),
    ]);
  }

  close(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.sender.close();
    this.controller.abort();
  }
}
