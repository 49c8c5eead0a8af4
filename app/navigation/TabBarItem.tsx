import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { TabBarLabel } from './TabBarLabel';

const MAX_BADGE_COUNT = 99;

interface TabBarItemProps {
  label: string;
  icon: IconName;
  selected?: boolean;
  unreadCount?: number;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  selected = false,
  unreadCount = 0,
  onPress,
}: TabBarItemProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.indicator, selected && styles.selectedIndicator]}>
        <Icon name={icon} color={color} size={22} />
      </View>
      <TabBarLabel color={color}>{label}</TabBarLabel>
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="chip" color="onGradient" allowFontScaling={false} style={styles.count}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  item: { flexGrow: 1, alignItems: 'center', paddingVertical: 9 },
  indicator: {
    width: 44,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: tints.accent },
  badge: {
    position: 'absolute',
    top: 6,
    left: '52%',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.badge,
  },
  count: { fontSize: 11 },
}));
