import { ACTIVE_STATUSES, isActiveAssignment } from '@/domain/tickets/ticketFilters';
import { sortByRecency } from '@/domain/tickets/ticketList';
import { getAttachmentSource } from '@/services/api/attachments';
import type { UserStores } from '@/services/session/userStores';
import type { Ticket, TicketStatus } from '@/types/models';

import type { PagePosition, TicketLoader } from './TicketLoader';

/** Limits the data use of a supervisor who inherits the tickets of many removed members. */
const MAX_PREFETCH_COUNT = 200;
const VERSIONS_KEY = 'prefetchedVersions';

/** Maps a ticket's ID to its `updatedAt` when its timeline and all its thumbnails were stored. */
type PrefetchedVersions = Record<string, string | undefined>;

/** Keeps the user's active assigned tickets readable without a connection. */
export class TicketPrefetcher {
  private lastRun: Promise<void> = Promise.resolve();

  constructor(
    private readonly stores: UserStores,
    private readonly loader: TicketLoader,
  ) {}

  /** Reloads the list of assignments, then prefetches those that changed. */
  async refreshAssignments(): Promise<void> {
    await Promise.all(ACTIVE_STATUSES.map((status) => this.loadAssignments(status)));
    await this.prefetchChangedTickets();
  }

  /** Runs after any previous call, so that no ticket is downloaded twice. */
  prefetchChangedTickets(): Promise<void> {
    const startRun = (): Promise<void> => this.downloadChangedTickets();
    this.lastRun = this.lastRun.then(startRun, startRun);
    return this.lastRun;
  }

  private async loadAssignments(status: TicketStatus): Promise<void> {
    let position: PagePosition | undefined = {};
    let rowCount = 0;
    while (position && rowCount < MAX_PREFETCH_COUNT) {
      const page = await this.loader.loadPage({ scope: 'assigned', status }, position);
      rowCount += page.rows.length;
      position = page.nextPosition;
    }
  }

  private async downloadChangedTickets(): Promise<void> {
    const { cachedValues, sessionSignal, ticketCache, userId } = this.stores;
    const storedVersions = await cachedValues.read<PrefetchedVersions>(VERSIONS_KEY);
    const assignments = sortByRecency(
      ticketCache.listSummaries().filter((ticket) => isActiveAssignment(ticket, userId)),
    ).slice(0, MAX_PREFETCH_COUNT);
    const versions = Object.fromEntries(assignments.map(({ id }) => [id, storedVersions?.[id]]));

    for (const { id, updatedAt } of assignments) {
      if (versions[id] === updatedAt && ticketCache.hasDetail(id)) {
        continue;
      }
      const ticket = await this.loader.loadTicket(id);
      // A sign-out cannot cancel an image download.
      if (ticket && (await this.downloadThumbnails(ticket)) && !sessionSignal.aborted) {
        versions[id] = ticket.updatedAt;
        await cachedValues.write(VERSIONS_KEY, versions);
      }
    }
  }

  /** Resolves to whether every thumbnail is stored. */
  private async downloadThumbnails({ attachments }: Ticket): Promise<boolean> {
    const { api, services } = this.stores;
    const results = await Promise.all(
      attachments
        .filter(({ hasThumbnail }) => hasThumbnail)
        .map(({ id }) =>
          services.imageCache.prefetchImage(getAttachmentSource(api, id, 'thumbnail')),
        ),
    );
    return results.every(Boolean);
  }
}
