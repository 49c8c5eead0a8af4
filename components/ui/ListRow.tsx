import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { sizes, spacing, type ColorName } from '@/constants/theme';
import { useScaledWidth } from '@/hooks/ui/useScaledWidth';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** Below this scaled width the icon is omitted, so that a title does not break inside a word. */
const MIN_WIDTH_WITH_ICON = 220;

export interface ListRowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Secondary text at the end of the row. */
  detail?: string;
  disabled?: boolean;
}

interface ListRowProps extends ListRowContent, AccessibilityProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  showsChevron?: boolean;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  detail,
  disabled,
  leading,
  trailing,
  showsChevron,
  destructive,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const showsIcon = useScaledWidth() >= MIN_WIDTH_WITH_ICON;
  const content = (
    <>
      {icon && showsIcon && <IconTile icon={icon} color={destructive ? 'error' : iconColor} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          <AppText weight="medium" color={destructive ? 'error' : 'text'} numberOfLines={3}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
      {showsChevron && <Icon name="chevron-forward" color="textSecondary" size={18} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
});
