import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { IconName } from '@/components/ui/Icon';
import { applyAlpha, radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';

import { NewTicketButton } from './NewTicketButton';
import type { TabParamList } from './routes';
import { TabBarItem } from './TabBarItem';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Tickets: { selected: 'file-tray-full', unselected: 'file-tray-full-outline' },
  Notifications: { selected: 'notifications', unselected: 'notifications-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const paddingHorizontal = useSafeAreaFrame().width <= sizes.narrowScreen ? 6 : spacing.md;
  // Android's three-button navigation bar fills its inset, so it needs a gap above it.
  const paddingBottom =
    Platform.OS === 'android' ? insets.bottom + spacing.sm : Math.max(insets.bottom, spacing.sm);

  function selectTab(name: TabName): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(name);
  }

  function renderTab(name: TabName): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    return (
      <TabBarItem
        label={name}
        icon={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
        selected={isSelected}
        unreadCount={name === 'Notifications' ? unreadCount : 0}
        onPress={() => selectTab(name)}
      />
    );
  }

  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingHorizontal, paddingBottom }]}
    >
      <LinearGradient
        colors={[applyAlpha(colors.background, 0), colors.background, colors.background]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View style={styles.row}>
        <View style={styles.surface} />
        <View style={styles.half}>
          {renderTab('Tickets')}
          <TabBarItem
            label="Quick chat"
            icon="chatbubbles-outline"
            onPress={() => navigation.navigate('QuickChat')}
          />
        </View>
        <NewTicketButton onPress={() => navigation.navigate('TicketForm')} />
        <View style={styles.half}>
          {renderTab('Notifications')}
          {renderTab('Settings')}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { pointerEvents: 'none' },
  // The row is as tall as the raised button, because a touch outside a parent's bounds can be
  // dropped. The visible bar is a shorter sibling behind the items.
  row: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none' },
  surface: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 68,
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
    boxShadow: '0 6px 16px #02061733',
  },
  half: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
}));
