import { applyAlpha } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** One series is solid and the other outlined, so that color is not their only difference. */
export const useSeriesStyles = createThemedStyles(({ colors }) => ({
  reported: { backgroundColor: colors.open },
  resolved: {
    borderWidth: 1.5,
    borderColor: colors.resolved,
    backgroundColor: applyAlpha(colors.resolved, 0.35),
  },
}));
