import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TicketDraft } from '@/domain/tickets/ticketDraft';
import { useIsOnline } from '@/hooks/device/useIsOnline';

import { PRIORITY_OPTIONS } from '../priorityOptions';

export function PriorityField({ control }: { control: Control<TicketDraft> }): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'priority' });
  const isOnline = useIsOnline();
  const hint =
    value === 'urgent' && !isOnline
      ? 'You’re offline, so nobody is told until you have signal.'
      : undefined;
  return (
    <Field label="Priority" hint={hint}>
      <SegmentedControl
        role="radio"
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
