import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { PRIORITY_LABELS } from '@/domain/labels';
import type { Priority } from '@/types/models';

import { PRIORITY_ICONS } from './ticketIcons';

export function PriorityLabel({ priority }: { priority: Priority }): ReactElement {
  return (
    <Chip
      variant="plain"
      label={PRIORITY_LABELS[priority]}
      icon={PRIORITY_ICONS[priority]}
      color={priority}
    />
  );
}
