import type { TicketChange } from '@/domain/outbox/outboxItem';
import type { ActionInput, ActionRequest } from '@/hooks/tickets/useActionRequest';

export interface ActionSheetProps<Input = ActionInput> extends ActionRequest<Input> {
  onSave: (change: TicketChange) => Promise<void>;
  onClose: () => void;
}
