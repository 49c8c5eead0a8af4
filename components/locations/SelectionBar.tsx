import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/domain/labels';

interface SelectionBarProps {
  listedCount: number;
  selectedCount: number;
  onSelectAll: () => void;
  onDeselectAll: () => void;
}

export function SelectionBar({
  listedCount,
  selectedCount,
  onSelectAll,
  onDeselectAll,
}: SelectionBarProps): ReactElement {
  const hasSelection = selectedCount > 0;
  return (
    <View style={styles.bar}>
      <SectionLabel>
        {hasSelection ? `${selectedCount} selected` : formatCount(listedCount, 'location')}
      </SectionLabel>
      <Button
        variant="ghost"
        size="small"
        label={hasSelection ? 'Deselect all' : 'Select all'}
        onPress={hasSelection ? onDeselectAll : onSelectAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Offsets the ghost button's padding.
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
});
