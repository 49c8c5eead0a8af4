import type { TicketChange } from '@/domain/outbox/outboxItem';
import type { ActionInput } from '@/domain/tickets/actionDraft';
import type { ActionRequest } from '@/hooks/tickets/useActionRequest';

export interface ActionSheetProps<Input = ActionInput> extends ActionRequest<Input> {
  onSave: (change: TicketChange) => Promise<void>;
  onClose: () => void;
}
