import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { gradients, radius } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { ListRow, type ListRowContent } from './ListRow';

const THUMB_TRAVEL = 20;

function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

interface ToggleRowProps extends ListRowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose touch target is the whole row. */
export function ToggleRow({ value, onChange, ...content }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Toggle isOn={value} />}
      {...content}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.full, backgroundColor: colors.inputBorder },
  trackOn: { backgroundColor: gradients.primary[1] },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.onGradient },
}));
