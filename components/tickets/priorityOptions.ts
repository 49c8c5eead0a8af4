import type { SegmentOption } from '@/components/ui/SegmentedControl';
import { PRIORITIES, PRIORITY_LABELS } from '@/domain/labels';
import type { Priority } from '@/types/models';

import { PRIORITY_ICONS } from './ticketIcons';

export const PRIORITY_OPTIONS: SegmentOption<Priority>[] = PRIORITIES.map((priority) => ({
  value: priority,
  label: PRIORITY_LABELS[priority],
  icon: PRIORITY_ICONS[priority],
  color: priority,
}));
