import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { TicketChange } from '@/domain/outbox/outboxItem';
import type { ActionRequest } from '@/hooks/tickets/useActionRequest';

import { AssigneeSheet } from '../AssigneeSheet';
import { PRIORITY_OPTIONS } from '../priorityOptions';
import { CommentSheet } from './CommentSheet';
import { EditSheet } from './EditSheet';

const PRIORITY_OPTIONS_DESCENDING = [...PRIORITY_OPTIONS].reverse();

interface ActionSheetProps extends ActionRequest {
  onSave: (change: TicketChange) => Promise<void>;
  onClose: () => void;
}

/** The sheet that collects the input of `action`. */
export function ActionSheet({ action, ticket, onSave, onClose }: ActionSheetProps): ReactElement {
  switch (action) {
    case 'edit':
      return <EditSheet ticket={ticket} onSave={onSave} onClose={onClose} />;
    case 'assign':
      return (
        <AssigneeSheet
          title="Assign to"
          selectedId={ticket.assignee?.id}
          onSelect={(assignee) =>
            assignee.id === ticket.assignee?.id ? onClose() : onSave({ type: 'assigned', assignee })
          }
          onClose={onClose}
        />
      );
    case 'setPriority':
      return (
        <OptionSheet
          visible
          title="Set priority"
          subtitle="The due date follows the priority."
          options={PRIORITY_OPTIONS_DESCENDING}
          value={ticket.priority}
          onSelect={(toValue) =>
            toValue === ticket.priority ? onClose() : onSave({ type: 'priority_changed', toValue })
          }
          onClose={onClose}
        />
      );
    default:
      return <CommentSheet action={action} onSave={onSave} onClose={onClose} />;
  }
}
