import type { IconName } from '@/components/ui/Icon';
import type { Category, Priority, TicketStatus } from '@/types/models';

export const STATUS_ICONS: Record<TicketStatus, IconName> = {
  open: 'ellipse-outline',
  in_progress: 'construct',
  resolved: 'checkmark-circle',
  closed: 'lock-closed',
};

export const PRIORITY_ICONS: Record<Priority, IconName> = {
  low: 'arrow-down',
  medium: 'reorder-two',
  high: 'arrow-up',
  urgent: 'flame',
};

/** The literal types let callers append "-outline" and still get an `IconName`. */
export const CATEGORY_ICONS = {
  electrical: 'flash',
  plumbing: 'water',
  hvac: 'thermometer',
  cleaning: 'sparkles',
  security: 'shield-checkmark',
  structural: 'business',
  it: 'desktop',
  other: 'ellipsis-horizontal',
} as const satisfies Record<Category, IconName>;
