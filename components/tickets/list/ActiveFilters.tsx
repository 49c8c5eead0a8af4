import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FilterChip } from '@/components/ui/FilterChip';
import { listActiveFilters, type TriageFilters } from '@/domain/tickets/triageFilters';

interface ActiveFiltersProps {
  value: TriageFilters;
  onChange: (filters: TriageFilters) => void;
}

/** Wraps instead of scrolling, so that no active filter is out of sight. */
export function ActiveFilters({ value, onChange }: ActiveFiltersProps): ReactElement {
  const activeFilters = listActiveFilters(value);
  return (
    <View style={styles.row}>
      {activeFilters.map(({ name, label }) => (
        <FilterChip
          key={name}
          selected
          role="button"
          label={label}
          aria-label={`Remove filter: ${label}`}
          trailingIcon="close"
          onPress={() => onChange({ ...value, [name]: undefined })}
        />
      ))}
      {activeFilters.length > 1 && (
        <Button variant="ghost" size="small" label="Clear all" onPress={() => onChange({})} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
