import type { ReactElement } from 'react';

import { FilterChip } from '@/components/ui/FilterChip';
import { STATUS_LABELS, STATUSES } from '@/domain/labels';
import type { TicketStatus } from '@/types/models';

import { ChipScroll } from './ChipScroll';

interface StatusFilterProps {
  value: TicketStatus | undefined;
  onChange: (status: TicketStatus | undefined) => void;
}

export function StatusFilter({ value, onChange }: StatusFilterProps): ReactElement {
  return (
    <ChipScroll role="radiogroup" aria-label="Status">
      <FilterChip label="All" selected={value === undefined} onPress={() => onChange(undefined)} />
      {STATUSES.map((status) => (
        <FilterChip
          key={status}
          label={STATUS_LABELS[status]}
          selected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipScroll>
  );
}
