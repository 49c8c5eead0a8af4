import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroupItem, type GroupPosition } from '@/components/ui/ListGroupItem';
import type { Location } from '@/types/models';

interface LocationRowProps extends GroupPosition {
  location: Location;
  isSelected: boolean;
  onToggle: (locationId: string) => void;
}

export const LocationRow = memo(function LocationRow({
  location,
  isSelected,
  onToggle,
  ...position
}: LocationRowProps): ReactElement {
  return (
    <ListGroupItem
      role="checkbox"
      aria-label={location.name}
      aria-checked={isSelected}
      onPress={() => onToggle(location.id)}
      {...position}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent' : 'textSecondary'}
        size={24}
      />
      <AppText weight="medium" style={styles.name}>
        {location.name}
      </AppText>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({ name: { flex: 1, minWidth: 0 } });
