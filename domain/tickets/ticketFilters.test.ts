import { buildTicketSummary } from '@/dev/testing/fixtures';
import type { TicketSummary } from '@/types/models';

import { matchesFilters, type TicketFilters } from './ticketFilters';

const DANA = { id: 'dana', displayName: 'Dana' };
const MIKA = { id: 'mika', displayName: 'Mika' };
const CONTEXT = { userId: DANA.id, nowMs: Date.parse('2026-03-02T12:00:00Z') };
const PAST = '2026-03-02T11:59:00Z';

it.each<[Partial<TicketFilters>, Partial<TicketSummary>, boolean]>([
  [{ scope: 'reported' }, { isReporter: true }, true],
  [{ scope: 'reported' }, { isReporter: false, assignee: DANA }, false],
  [{ scope: 'assigned' }, { assignee: DANA }, true],
  [{ scope: 'assigned' }, { assignee: MIKA }, false],
  [{ status: 'resolved' }, { status: 'resolved' }, true],
  [{ status: 'resolved' }, { status: 'closed' }, false],
  [{ priority: 'high', category: 'it' }, { priority: 'high', category: 'it' }, true],
  [{ priority: 'high', category: 'it' }, { priority: 'high', category: 'hvac' }, false],
  [{ priority: 'high', category: 'it' }, { priority: 'low', category: 'it' }, false],
  [{ assigneeId: MIKA.id }, { assignee: MIKA }, true],
  [{ assigneeId: MIKA.id }, { assignee: DANA }, false],
  [{ unassigned: true }, { status: 'open' }, true],
  [{ unassigned: true }, { status: 'closed' }, false],
  [{ unassigned: true }, { assignee: MIKA }, false],
  [{ overdue: true }, { status: 'in_progress', dueAt: PAST }, true],
  [{ overdue: true }, { status: 'resolved', dueAt: PAST }, false],
  [{ overdue: true }, { dueAt: '2026-03-02T12:01:00Z' }, false],
])('filters %j match ticket %j: %s', (filters, fields, expected) => {
  const ticket = buildTicketSummary(fields);

  expect(matchesFilters(ticket, { scope: 'all', ...filters }, CONTEXT)).toBe(expected);
});
