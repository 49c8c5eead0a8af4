import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { CommentAction, CommentDraft } from '@/domain/tickets/actionDraft';
import { buildStatusChange, TRANSITIONS } from '@/domain/tickets/ticketActions';

import { TicketTextField } from '../TicketTextField';
import type { ActionSheetProps } from './actionSheetProps';
import { TextEntrySheet } from './TextEntrySheet';

interface Wording {
  title: string;
  subtitle?: string;
  placeholder: string;
  submitLabel: string;
}

const WORDING: Record<CommentAction, Wording> = {
  comment: { title: 'Add a comment', placeholder: 'Share an update', submitLabel: 'Send' },
  resolve: {
    title: 'Resolve this ticket?',
    subtitle: 'The reporter or a supervisor can then close or reopen it.',
    placeholder: 'What did you do?',
    submitLabel: 'Resolve',
  },
  reopen: {
    title: 'Reopen this ticket?',
    subtitle: 'It goes back to In-Progress.',
    placeholder: 'What is still wrong?',
    submitLabel: 'Reopen',
  },
  close: {
    title: 'Close this ticket?',
    subtitle: 'A closed ticket can’t be reopened.',
    placeholder: 'Anything to add?',
    submitLabel: 'Close ticket',
  },
  closeUnresolved: {
    title: 'Close without a fix?',
    subtitle: 'For a duplicate or invalid report. A closed ticket can’t be reopened.',
    placeholder: 'Why is it being closed?',
    submitLabel: 'Close ticket',
  },
};

/** Takes a comment, alone or as the confirmation of a status change. */
export function CommentSheet({
  initialInput,
  onSave,
  ...sheetProps
}: ActionSheetProps<CommentDraft>): ReactElement {
  const form = useForm({ defaultValues: initialInput });
  const { action } = initialInput;
  const { placeholder, ...sheetWording } = WORDING[action];
  const isOptional = action !== 'comment' && !TRANSITIONS[action].requiresComment;

  function saveComment({ comment }: CommentDraft): Promise<void> {
    const text = comment.trim();
    return onSave(
      action === 'comment' ? { type: 'comment', text } : buildStatusChange(action, text),
    );
  }

  return (
    <TextEntrySheet form={form} onSubmit={saveComment} {...sheetWording} {...sheetProps}>
      <TicketTextField
        control={form.control}
        name="comment"
        label={isOptional ? 'Comment (optional)' : 'Comment'}
        placeholder={placeholder}
        isOptional={isOptional}
        autoFocus={!isOptional}
        multiline
      />
    </TextEntrySheet>
  );
}
