import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { gradients, opacity, radius } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { ListRow, type ListRowContent } from './ListRow';

const THUMB_TRAVEL = 20;

function Toggle({ isOn, isReadOnly }: { isOn: boolean; isReadOnly: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn, isReadOnly && styles.readOnly]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

interface ToggleRowProps extends ListRowContent {
  value: boolean;
  /** Without it, the switch is read-only. */
  onChange?: (value: boolean) => void;
}

/** A switch whose touch target is the whole row. */
export function ToggleRow({ value, onChange, ...content }: ToggleRowProps): ReactElement {
  const isReadOnly = !onChange;
  return (
    <ListRow
      accessible
      role="switch"
      aria-checked={value}
      aria-disabled={isReadOnly || content.disabled}
      onPress={onChange && (() => onChange(!value))}
      trailing={<Toggle isOn={value} isReadOnly={isReadOnly} />}
      {...content}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.full, backgroundColor: colors.inputBorder },
  trackOn: { backgroundColor: gradients.primary[1] },
  readOnly: { opacity: opacity.disabled },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.onGradient },
}));
