import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Location } from '@/types/models';

interface LocationRowProps {
  location: Location;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (locationId: string) => void;
}

export const LocationRow = memo(function LocationRow({
  location,
  isSelected,
  isFirst,
  isLast,
  onToggle,
}: LocationRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={location.name}
      aria-checked={isSelected}
      onPress={() => onToggle(location.id)}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent' : 'textSecondary'}
        size={24}
      />
      <AppText weight="medium" style={styles.name}>
        {location.name}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flex: 1, minWidth: 0 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
