import { buildTicketSummary, buildUser, TEST_USER_ID } from '@/dev/testing/fixtures';

import { findExcessTickets, findOutdatedTickets, MAX_CACHED_TICKET_COUNT } from './ticketEviction';

const CONTEXT = { userId: TEST_USER_ID, nowMs: Date.now() };
const MONDAY = buildTicketSummary({ updatedAt: '2026-03-02T09:00:00Z' });
const TUESDAY = buildTicketSummary({ updatedAt: '2026-03-03T09:00:00Z' });
const WEDNESDAY = buildTicketSummary({ updatedAt: '2026-03-04T09:00:00Z' });
const CACHED_TICKETS = [MONDAY, TUESDAY, WEDNESDAY];

describe('findOutdatedTickets', () => {
  const filters = { scope: 'reported' } as const;

  it('ignores tickets that belong to a later page', () => {
    const page = { items: [TUESDAY], nextCursor: 'next' };

    expect(findOutdatedTickets(CACHED_TICKETS, { filters, page }, CONTEXT)).toEqual([WEDNESDAY]);
  });

  it('ignores tickets that belong to an earlier page', () => {
    const loadedPage = { filters, page: { items: [] }, previousUpdatedAt: TUESDAY.updatedAt };

    expect(findOutdatedTickets(CACHED_TICKETS, loadedPage, CONTEXT)).toEqual([MONDAY]);
  });

  it('ignores tickets that the filters exclude', () => {
    const loadedPage = { filters: { ...filters, status: 'closed' as const }, page: { items: [] } };

    expect(findOutdatedTickets(CACHED_TICKETS, loadedPage, CONTEXT)).toEqual([]);
  });
});

describe('findExcessTickets', () => {
  const recentTickets = Array.from({ length: MAX_CACHED_TICKET_COUNT - 1 }, () =>
    buildTicketSummary({ updatedAt: WEDNESDAY.updatedAt }),
  );

  it('selects the least recently updated ticket', () => {
    const tickets = [MONDAY, TUESDAY, ...recentTickets];

    expect(findExcessTickets(tickets, new Set(), TEST_USER_ID)).toEqual([MONDAY]);
  });

  it('spares an active assignment, however old', () => {
    const tickets = [{ ...MONDAY, assignee: buildUser() }, TUESDAY, ...recentTickets];

    expect(findExcessTickets(tickets, new Set(), TEST_USER_ID)).toEqual([TUESDAY]);
  });
});
