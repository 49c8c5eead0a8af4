import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** The action moves to a second row when it would leave less than this for the icon and text. */
const MIN_CONTENT_WIDTH = 160;

type BannerTone = 'info' | 'warning' | 'error';

const DEFAULT_ICONS: Record<BannerTone, IconName> = {
  info: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface BannerProps {
  tone: BannerTone;
  icon?: IconName;
  title?: string;
  message: string;
  /** A button inside the banner. Do not combine with `onPress`. */
  action?: ButtonAction;
  /** A close button after `action`. */
  dismissAction?: ButtonAction;
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

export function Banner({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  dismissAction,
  onPress,
}: BannerProps): ReactElement {
  const { tints } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = tone === 'info' ? 'accent' : tone;
  const bannerStyle = [styles.banner, { backgroundColor: tints[color] }];

  useEffect(() => {
    if (tone === 'error') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  const content = (
    <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
      <Icon name={icon} color={color} size={22} />
      <View style={styles.texts}>
        {!!title && (
          <AppText variant="caption" weight="semibold" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
      </View>
      {onPress && <Icon name="chevron-forward" color={color} size={18} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={bannerStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={bannerStyle}>
      {content}
      {action && (
        <View style={[styles.actions, dismissAction && styles.dismissibleActions]}>
          <Button variant="outline" size="small" {...action} />
          {dismissAction && <IconButton icon="close" {...dismissAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.tile,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  // The close button's touch target covers the banner's padding.
  dismissibleActions: { marginRight: -spacing.md },
});
