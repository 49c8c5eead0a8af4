import type { ReactElement } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** One placeholder block. It is static because a looping animation is costly on old phones. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.chip,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.muted }} />;
}

/** Presents the skeletons inside it to screen readers as one progress indicator named `label`. */
export function SkeletonGroup({
  label,
  ...viewProps
}: ViewProps & { label: string }): ReactElement {
  return <View accessible role="progressbar" aria-label={label} aria-busy {...viewProps} />;
}
