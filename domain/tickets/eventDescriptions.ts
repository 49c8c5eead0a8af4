import { PRIORITIES, PRIORITY_LABELS } from '@/domain/labels';
import type { TicketEvent } from '@/types/models';

type DescribedEvent = Pick<TicketEvent, 'type' | 'actor' | 'assignee' | 'fromValue' | 'toValue'>;

function describeStatusChange({ fromValue, toValue }: DescribedEvent): string {
  switch (toValue) {
    case 'in_progress':
      return fromValue === 'resolved' ? 'reopened this' : 'started work';
    case 'resolved':
      return 'resolved this';
    default:
      return fromValue === 'open' ? 'closed this without a fix' : 'closed this';
  }
}

function describePriorityChange({ toValue }: DescribedEvent): string {
  const priority = PRIORITIES.find((candidate) => candidate === toValue);
  return priority ? `set the priority to ${PRIORITY_LABELS[priority]}` : 'changed the priority';
}

function describeAssignment({ actor, assignee }: DescribedEvent): string {
  if (assignee?.id === actor.id) {
    return 'took this on';
  }
  return `assigned ${assignee?.displayName ?? 'this'}`;
}

/** Returns the phrase that follows the actor's name in the timeline, such as "started work". */
export function describeEvent(event: DescribedEvent): string {
  switch (event.type) {
    case 'created':
      return 'reported this';
    case 'comment':
      return 'commented';
    case 'edited':
      return 'edited the report';
    case 'assigned':
      return describeAssignment(event);
    case 'priority_changed':
      return describePriorityChange(event);
    case 'status_changed':
      return describeStatusChange(event);
  }
}
