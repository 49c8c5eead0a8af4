/**
 * Records which tickets the outbox has changed on the server, in order. A read that started before
 * such a write may return the earlier version, which must not replace the write's response.
 */
export class WriteLog {
  private readonly ticketIds: string[] = [];

  append(ticketId: string): void {
    this.ticketIds.push(ticketId);
  }

  getOffset(): number {
    return this.ticketIds.length;
  }

  getTicketIdsSince(offset: number): Set<string> {
    return new Set(this.ticketIds.slice(offset));
  }
}
