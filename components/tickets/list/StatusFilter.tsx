import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { spacing } from '@/constants/theme';
import { STATUS_LABELS, STATUSES } from '@/domain/labels';
import type { TicketStatus } from '@/types/models';

interface StatusFilterProps {
  value: TicketStatus | undefined;
  onChange: (status: TicketStatus | undefined) => void;
}

export function StatusFilter({ value, onChange }: StatusFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
      role="radiogroup"
      aria-label="Status"
    >
      <FilterChip label="All" selected={value === undefined} onPress={() => onChange(undefined)} />
      {STATUSES.map((status) => (
        <FilterChip
          key={status}
          label={STATUS_LABELS[status]}
          selected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.gutter },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 3,
    paddingHorizontal: spacing.gutter,
  },
});
