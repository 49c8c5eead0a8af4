import { buildCreateEntry, buildEventEntry, buildUploadEntry } from '@/dev/testing/outboxFixtures';

import type { OutboxItem } from './outboxItem';
import { findSendableItems } from './outboxOrder';

const ITEMS = {
  ticket: buildCreateEntry('a'),
  comment: buildEventEntry('a', { type: 'comment', text: 'On my way' }),
  assignment: buildEventEntry('a', { type: 'assigned', assignee: { id: 'b', displayName: 'Jo' } }),
  transition: buildEventEntry('a', {
    type: 'status_changed',
    fromValue: 'open',
    toValue: 'in_progress',
  }),
  upload: buildUploadEntry('a'),
  otherTicket: buildCreateEntry('b'),
};
type ItemName = keyof typeof ITEMS;

it.each<[OutboxItem['status'], ItemName, ItemName, boolean]>([
  ['queued', 'ticket', 'comment', true],
  ['queued', 'ticket', 'upload', true],
  ['queued', 'comment', 'transition', true],
  ['rejected', 'ticket', 'comment', true],
  ['rejected', 'assignment', 'transition', true],
  ['rejected', 'transition', 'transition', true],
  ['queued', 'ticket', 'otherTicket', false],
  ['queued', 'upload', 'comment', false],
  ['queued', 'upload', 'upload', false],
  ['queued', 'comment', 'upload', false],
  ['rejected', 'comment', 'transition', false],
  ['rejected', 'assignment', 'comment', false],
  ['reverted', 'transition', 'transition', false],
])('a %s %s blocks a later %s: %s', (status, earlierName, laterName, expectedIsBlocked) => {
  const laterItem = ITEMS[laterName];

  const sendableItems = findSendableItems([{ ...ITEMS[earlierName], status }, laterItem]);

  expect(!sendableItems.includes(laterItem)).toBe(expectedIsBlocked);
});
