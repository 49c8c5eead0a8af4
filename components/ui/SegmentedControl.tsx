import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyAlpha, radius, spacing, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The color of the segment while it is selected. */
  color?: ColorName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` sets a form value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();

  function renderSegment(option: SegmentOption<Value>): ReactElement {
    const isSelected = option.value === value;
    const color = isSelected ? (option.color ?? 'accent') : 'textSecondary';
    // A tint over the light track would take the label's contrast below 4.5:1.
    const backgroundColor = scheme === 'dark' ? applyAlpha(colors[color], 0.12) : colors.surface;
    return (
      <Touchable
        key={option.value}
        role={role}
        aria-label={option.label}
        aria-selected={role === 'tab' ? isSelected : undefined}
        aria-checked={role === 'radio' ? isSelected : undefined}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.segment, isSelected && { backgroundColor }]}>
          {option.icon && <Icon name={option.icon} color={color} size={14} />}
          <AppText
            variant="caption"
            weight={isSelected ? 'semibold' : 'medium'}
            color={color}
            align="center"
          >
            {option.label}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map(renderSegment)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.tile,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
}));
