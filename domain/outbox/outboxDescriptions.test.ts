import { buildEventEntry } from '@/dev/testing/outboxFixtures';
import { buildStatusChange } from '@/domain/tickets/ticketActions';

import { describeOutboxEntry } from './outboxDescriptions';

it.each([
  ['start', 'Mark as In-Progress'],
  ['reopen', 'Reopen'],
  ['close', 'Mark as Closed'],
] as const)('describes the action %s as "%s"', (action, expectedHeading) => {
  const entry = buildEventEntry('ticket', buildStatusChange(action));

  expect(describeOutboxEntry(entry)).toBe(expectedHeading);
});
