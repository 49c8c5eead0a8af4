import { PRIORITY_ICONS, STATUS_ICONS } from '@/components/tickets/ticketIcons';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import { PRIORITIES, STATUSES } from '@/domain/labels';
import type { Notification } from '@/types/models';

export function getNotificationAppearance({ kind, toValue, priority }: Notification): {
  icon: IconName;
  color: ColorName;
} {
  switch (kind) {
    case 'created':
      return { icon: 'add-circle', color: priority };
    case 'assignment':
      return { icon: 'person-add', color: priority };
    case 'reminder':
      return { icon: 'alarm', color: 'urgent' };
    case 'comment':
      return { icon: 'chatbubble', color: 'open' };
    case 'status': {
      const newStatus = STATUSES.find((candidate) => candidate === toValue) ?? 'open';
      return { icon: STATUS_ICONS[newStatus], color: newStatus };
    }
    case 'priority': {
      const newPriority = PRIORITIES.find((candidate) => candidate === toValue) ?? priority;
      return { icon: PRIORITY_ICONS[newPriority], color: newPriority };
    }
  }
}
