import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface FilterButtonProps {
  activeCount: number;
  onPress: () => void;
}

export function FilterButton({ activeCount, onPress }: FilterButtonProps): ReactElement {
  const styles = useStyles();
  const label = activeCount > 0 ? `Filters, ${activeCount} active` : 'Filters';
  return (
    <View>
      <IconButton variant="header" icon="options" label={label} onPress={onPress} />
      {activeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="chip" color="onPrimary" allowFontScaling={false}>
            {activeCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.onGradient,
    pointerEvents: 'none',
  },
}));
