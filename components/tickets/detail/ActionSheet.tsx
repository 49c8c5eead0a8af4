import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';

import { AssigneeSheet } from '../AssigneeSheet';
import { PRIORITY_OPTIONS } from '../priorityOptions';
import type { ActionSheetProps } from './actionSheetProps';
import { CommentSheet } from './CommentSheet';
import { EditSheet } from './EditSheet';

const PRIORITY_OPTIONS_DESCENDING = [...PRIORITY_OPTIONS].reverse();

/** The sheet that collects the input of an action. */
export function ActionSheet({ initialInput, ...sheetProps }: ActionSheetProps): ReactElement {
  const { onSave, onClose } = sheetProps;
  switch (initialInput.action) {
    case 'edit':
      return <EditSheet initialInput={initialInput} {...sheetProps} />;
    case 'assign':
      return (
        <AssigneeSheet
          title="Assign to"
          selectedId={initialInput.assigneeId}
          onSelect={(assignee) =>
            assignee.id === initialInput.assigneeId
              ? onClose()
              : onSave({ type: 'assigned', assignee })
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
          value={initialInput.priority}
          onSelect={(toValue) =>
            toValue === initialInput.priority
              ? onClose()
              : onSave({ type: 'priority_changed', toValue })
          }
          onClose={onClose}
        />
      );
    default:
      return <CommentSheet initialInput={initialInput} {...sheetProps} />;
  }
}
