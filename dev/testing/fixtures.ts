import { randomUUID } from 'node:crypto';

import type { TicketValues } from '@/domain/outbox/outboxItem';
import { summariseTicket } from '@/domain/tickets/ticketViews';
import type {
  Attachment,
  Organisation,
  Person,
  Ticket,
  TicketEvent,
  TicketSummary,
  User,
} from '@/types/models';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_PASSWORD = 'correct-password';

const ORGANISATION_ID = '00000000-0000-4000-8000-0000000000aa';
const TEST_PERSON: Person = { id: TEST_USER_ID, displayName: 'Dana Okafor' };
const HOUR_MS = 60 * 60_000;

function getTimeFromNow(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...TEST_PERSON,
    orgId: ORGANISATION_ID,
    email: 'dana@example.com',
    role: 'reporter',
    notifyPrefs: { low: true, medium: true, high: true },
    ...overrides,
  };
}

export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  return {
    id: ORGANISATION_ID,
    name: 'Riverside Campus',
    inviteCode: 'K7M4QD',
    resolutionMinutes: { urgent: 240, high: 1440, medium: 4320, low: 10080 },
    ...overrides,
  };
}

export function buildTicketEvent(overrides: Partial<TicketEvent> = {}): TicketEvent {
  const { actor = TEST_PERSON, occurredAt = getTimeFromNow(-1) } = overrides;
  return {
    id: randomUUID(),
    ticketId: randomUUID(),
    type: 'created',
    actorId: actor.id,
    actor,
    occurredAt,
    createdAt: occurredAt,
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: randomUUID(),
    ticketId: randomUUID(),
    kind: 'photo',
    storageKey: randomUUID(),
    sizeBytes: 120_000,
    hasThumbnail: true,
    createdAt: getTimeFromNow(-1),
    ...overrides,
  };
}

/** By default the test user reported it an hour ago. The ID fields follow the overridden people. */
export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  const { id = randomUUID(), reporter = TEST_PERSON, createdAt = getTimeFromNow(-1) } = overrides;
  return {
    id,
    clientId: id,
    orgId: ORGANISATION_ID,
    number: 142,
    title: 'Water leaking from ceiling',
    description: 'Steady drip above the lab benches.',
    category: 'plumbing',
    location: 'Science block, room 204',
    priority: 'medium',
    status: 'open',
    source: 'form',
    reporterId: reporter.id,
    reporter,
    assigneeId: overrides.assignee?.id,
    createdAt,
    updatedAt: createdAt,
    dueAt: getTimeFromNow(71),
    events: [buildTicketEvent({ ticketId: id, actor: reporter, occurredAt: createdAt })],
    attachments: [],
    ...overrides,
  };
}

export function buildTicketValues(overrides: Partial<TicketValues> = {}): TicketValues {
  return {
    title: 'Boiler pressure dropping',
    description: 'The gauge loses 0.5 bar an hour.',
    category: 'hvac',
    location: 'Basement plant room',
    priority: 'high',
    source: 'form',
    ...overrides,
  };
}

export function buildTicketSummary(overrides: Partial<TicketSummary> = {}): TicketSummary {
  return { ...summariseTicket(buildTicket(), TEST_USER_ID), ...overrides };
}
