import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { STATUS_LABELS } from '@/domain/labels';
import type { TicketStatus } from '@/types/models';

import { STATUS_ICONS } from './ticketIcons';

export function StatusChip({ status }: { status: TicketStatus }): ReactElement {
  return <Chip label={STATUS_LABELS[status]} icon={STATUS_ICONS[status]} color={status} />;
}
