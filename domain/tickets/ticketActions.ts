import type { TicketChange } from '@/domain/outbox/outboxItem';
import type { Person, TicketStatus, User } from '@/types/models';

export type StatusAction = 'start' | 'resolve' | 'close' | 'reopen' | 'closeUnresolved';
export type TicketAction = StatusAction | 'comment' | 'edit' | 'assign' | 'setPriority';

/** The fields of a ticket that decide which actions are permitted. */
export interface TicketState {
  status: TicketStatus;
  reporter: Pick<Person, 'id'>;
  assignee?: Pick<Person, 'id'>;
  /** The description is unknown, so an edit would erase it. */
  isPartial?: boolean;
}

type Actor = Pick<User, 'id' | 'role'>;
type Relation = 'author' | 'assignee' | 'supervisor';

interface Transition {
  from: TicketStatus;
  to: TicketStatus;
  permittedRelations: Relation[];
  requiresComment?: boolean;
  requiresAssignee?: boolean;
}

export const TRANSITIONS: Record<StatusAction, Transition> = {
  start: {
    from: 'open',
    to: 'in_progress',
    permittedRelations: ['assignee', 'supervisor'],
    requiresAssignee: true,
  },
  resolve: { from: 'in_progress', to: 'resolved', permittedRelations: ['assignee', 'supervisor'] },
  close: { from: 'resolved', to: 'closed', permittedRelations: ['author', 'supervisor'] },
  reopen: {
    from: 'resolved',
    to: 'in_progress',
    permittedRelations: ['author', 'supervisor'],
    requiresComment: true,
  },
  closeUnresolved: {
    from: 'open',
    to: 'closed',
    permittedRelations: ['supervisor'],
    requiresComment: true,
  },
};

const STATUS_ACTIONS: StatusAction[] = ['start', 'resolve', 'close', 'reopen', 'closeUnresolved'];

/** The actions that advance a ticket, in order of precedence. */
const PRIMARY_ACTIONS: TicketAction[] = ['close', 'resolve', 'start', 'assign'];

function getRelations(ticket: TicketState, actor: Actor): Relation[] {
  const relations: Relation[] = [];
  if (ticket.reporter.id === actor.id) {
    relations.push('author');
  }
  if (ticket.assignee?.id === actor.id) {
    relations.push('assignee');
  }
  if (actor.role === 'supervisor') {
    relations.push('supervisor');
  }
  return relations;
}

/** Returns the status changes that `actor` may make to `ticket`. */
export function getStatusActions(ticket: TicketState, actor: Actor): StatusAction[] {
  const relations = getRelations(ticket, actor);
  return STATUS_ACTIONS.filter((action) => {
    const { from, permittedRelations, requiresAssignee } = TRANSITIONS[action];
    if (from !== ticket.status || (requiresAssignee && !ticket.assignee)) {
      return false;
    }
    return permittedRelations.some((relation) => relations.includes(relation));
  });
}

/** Returns every action that the app offers to `actor` on `ticket`. */
export function getPermittedActions(ticket: TicketState, actor: Actor): TicketAction[] {
  const relations = getRelations(ticket, actor);
  if (ticket.status === 'closed' || relations.length === 0) {
    return [];
  }

  const actions: TicketAction[] = ['comment'];
  const isEditable = ticket.status === 'open' && !ticket.assignee && !ticket.isPartial;
  if (isEditable && relations.includes('author')) {
    actions.push('edit');
  }
  if (relations.includes('supervisor')) {
    actions.push('assign', 'setPriority');
  }
  return [...actions, ...getStatusActions(ticket, actor)];
}

/** Returns the ticket's next step among `permittedActions`, if it has one. */
export function getPrimaryAction(permittedActions: TicketAction[]): TicketAction | undefined {
  return PRIMARY_ACTIONS.find((action) => permittedActions.includes(action));
}

export function buildStatusChange(action: StatusAction, comment = ''): TicketChange {
  const { from, to } = TRANSITIONS[action];
  return { type: 'status_changed', fromValue: from, toValue: to, text: comment || undefined };
}
