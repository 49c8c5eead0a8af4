import { buildAttachment, buildTicket, buildTicketEvent, buildUser } from '@/dev/testing/fixtures';
import { buildCreateEntry, buildEventEntry, buildUploadEntry } from '@/dev/testing/outboxFixtures';

import type { TicketChange } from './outboxItem';
import { applyPendingChanges } from './pendingChanges';

const USER = buildUser();
const TICKET = buildTicket({ status: 'in_progress' });
const MIKA = { id: 'mika', displayName: 'Mika Kowalski' };
const COMMENT = { type: 'comment', text: 'Valve replaced' } as const;
const RESOLVE = { type: 'status_changed', fromValue: 'in_progress', toValue: 'resolved' } as const;
const CHANGED_AT = '2026-03-02T09:00:00.000Z';

it('builds an unsent ticket with its events and attachments', () => {
  const entries = [buildCreateEntry('a'), buildUploadEntry('a'), buildEventEntry('a', COMMENT)];

  expect(applyPendingChanges(undefined, entries, USER)).toMatchObject({
    status: 'open',
    reporter: { displayName: USER.displayName },
    events: [{ type: 'created' }, { text: 'Valve replaced', sync: { state: 'pending' } }],
    attachments: [{ localMedia: { kind: 'photo' } }],
  });
});

it.each<[TicketChange, object]>([
  [RESOLVE, { status: 'resolved', resolvedAt: CHANGED_AT }],
  [
    { type: 'assigned', assignee: MIKA },
    { assignee: MIKA, assigneeId: MIKA.id },
  ],
  [{ type: 'priority_changed', toValue: 'urgent' }, { priority: 'urgent' }],
  [
    { type: 'edited', title: 'Flood', description: '' },
    { title: 'Flood', description: '' },
  ],
])('applies %j', (change, expectedFields) => {
  const entry = buildEventEntry(TICKET.id, change, { createdAt: CHANGED_AT });

  expect(applyPendingChanges(TICKET, [entry], USER)).toMatchObject(expectedFields);
});

it('skips the entries that the server already has', () => {
  const event = buildTicketEvent(COMMENT);
  const attachment = buildAttachment();
  const ticket = buildTicket({ events: [event], attachments: [attachment] });
  const entries = [
    buildCreateEntry(ticket.id),
    buildEventEntry(ticket.id, COMMENT, { id: event.id }),
    buildUploadEntry(ticket.id, { id: attachment.id }),
  ];

  expect(applyPendingChanges(ticket, entries, USER)).toEqual(ticket);
});

it('does not apply a reverted event', () => {
  const entry = buildEventEntry(TICKET.id, RESOLVE, { status: 'conflicted' });

  expect(applyPendingChanges(TICKET, [entry], USER)).toEqual(TICKET);
});

it('gives the ticket the most severe status of its entries', () => {
  const entries = [
    buildEventEntry(TICKET.id, COMMENT),
    buildUploadEntry(TICKET.id, { status: 'rejected', lastError: 'Too large' }),
  ];

  expect(applyPendingChanges(TICKET, entries, USER)?.sync).toEqual({
    state: 'rejected',
    error: 'Too large',
  });
});
