import caseTable from '@/backend/api/testdata/ticket-actions.json';
import type { Role, TicketStatus } from '@/types/models';

import {
  getPermittedActions,
  getPrimaryAction,
  getStatusActions,
  type TicketAction,
  type TicketState,
  TRANSITIONS,
} from './ticketActions';

const CALLER = { id: 'caller' };
const OTHER_USER = { id: 'other' };

const ACTION_BY_EVENT_TYPE: Record<string, TicketAction> = {
  comment: 'comment',
  edited: 'edit',
  assigned: 'assign',
  priority_changed: 'setPriority',
};

function buildTicketState(status: string, isAssigned: boolean, relation: string): TicketState {
  const isAuthor = ['author', 'author_and_assignee'].includes(relation);
  const isAssignee = ['assignee', 'author_and_assignee'].includes(relation);
  const assignee = isAssignee ? CALLER : OTHER_USER;
  return {
    status: status as TicketStatus,
    reporter: isAuthor ? CALLER : OTHER_USER,
    assignee: isAssigned ? assignee : undefined,
  };
}

function canSendEvent(ticket: TicketState, role: Role, event: (typeof caseTable.actions)[number]) {
  const actor = { ...CALLER, role };
  const action = ACTION_BY_EVENT_TYPE[event.type];
  if (action) {
    return getPermittedActions(ticket, actor).includes(action);
  }
  return getStatusActions(ticket, actor)
    .map((statusAction) => TRANSITIONS[statusAction])
    .some(({ to, requiresComment }) => to === event.toValue && (!requiresComment || event.text));
}

const rows = caseTable.states.flatMap(({ status, isAssigned, expected }) =>
  Object.entries(expected).flatMap(([role, relations]) =>
    Object.entries<number[]>(relations).map(([relation, httpStatuses]) => ({
      status,
      isAssigned,
      role: role as Role,
      relation,
      httpStatuses,
    })),
  ),
);

describe('getPermittedActions', () => {
  it.each(rows.filter(({ status }) => status !== 'closed'))(
    'offers what the server accepts: $status, isAssigned=$isAssigned, $role, $relation',
    ({ status, isAssigned, role, relation, httpStatuses }) => {
      const ticket = buildTicketState(status, isAssigned, relation);

      const actual = caseTable.actions.filter((event) => canSendEvent(ticket, role, event));

      expect(actual).toEqual(caseTable.actions.filter((_, index) => httpStatuses[index] === 201));
    },
  );

  // The server accepts a comment on a closed ticket only because it may have been queued earlier.
  it.each(rows.filter(({ status }) => status === 'closed'))(
    'offers nothing on a closed ticket: $role, $relation',
    ({ status, isAssigned, role, relation }) => {
      const ticket = buildTicketState(status, isAssigned, relation);

      expect(getPermittedActions(ticket, { ...CALLER, role })).toEqual([]);
    },
  );
});

describe('getPrimaryAction', () => {
  it.each([
    ['assign', 'open', false, 'supervisor', 'unrelated'],
    ['start', 'open', true, 'technician', 'assignee'],
    ['resolve', 'in_progress', true, 'supervisor', 'unrelated'],
    ['close', 'resolved', true, 'reporter', 'author'],
    [undefined, 'in_progress', true, 'reporter', 'author'],
  ] as const)(
    'returns %s for %s, isAssigned=%s, %s, %s',
    (expected, status, isAssigned, role, relation) => {
      const ticket = buildTicketState(status, isAssigned, relation);

      expect(getPrimaryAction(getPermittedActions(ticket, { ...CALLER, role }))).toBe(expected);
    },
  );
});
