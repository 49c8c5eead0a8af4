import type { SheetOption } from '@/components/ui/OptionSheet';
import { ROLE_LABELS } from '@/domain/labels';
import type { Role } from '@/types/models';

export const ROLE_OPTIONS: Record<Role, SheetOption<Role>> = {
  reporter: {
    value: 'reporter',
    label: ROLE_LABELS.reporter,
    description: 'Reports and follows issues',
    icon: 'megaphone',
    color: 'closed',
  },
  technician: {
    value: 'technician',
    label: ROLE_LABELS.technician,
    description: 'Works on assigned tickets',
    icon: 'construct',
    color: 'accent',
  },
  supervisor: {
    value: 'supervisor',
    label: ROLE_LABELS.supervisor,
    description: 'Runs all tickets and the team',
    icon: 'shield-checkmark',
    color: 'in_progress',
  },
};
