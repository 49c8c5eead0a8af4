import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getAxisMaximum, type ChartColumn } from '@/domain/overview';

/** A column always has its reported bar first, so color is not the only difference. */
export const SERIES_COLORS = { reported: 'open', resolved: 'resolvedBar' } as const;

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const TICK_HEIGHT = 20;
// A column cannot widen with its label. Screen readers get each column's description.
const AXIS_TEXT_PROPS = {
  variant: 'chip',
  weight: 'regular',
  color: 'textSecondary',
  maxFontSizeMultiplier: 1.2,
} as const;

export function ColumnChart({ columns }: { columns: ChartColumn[] }): ReactElement {
  const { colors } = useTheme();
  const axisMaximum = getAxisMaximum(columns);
  const ticks = [axisMaximum, axisMaximum / 2, 0];

  function renderBar(count: number, color: ColorName): ReactElement {
    const height = count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (count / axisMaximum) * PLOT_HEIGHT);
    return <View style={[styles.bar, { height, backgroundColor: colors[color] }]} />;
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((tick) => (
          <AppText key={tick} align="right" style={styles.tick} {...AXIS_TEXT_PROPS}>
            {tick}
          </AppText>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.gridLines}>
          {ticks.map((tick) => (
            <Divider key={tick} />
          ))}
        </View>
        {columns.map(({ label, description, reportedCount, resolvedCount }) => (
          <View key={label} accessible role="img" aria-label={description} style={styles.column}>
            <View style={styles.bars}>
              {renderBar(reportedCount, SERIES_COLORS.reported)}
              {renderBar(resolvedCount, SERIES_COLORS.resolved)}
            </View>
            <AppText align="center" {...AXIS_TEXT_PROPS}>
              {label.replace(' ', '\n')}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  axis: { height: PLOT_HEIGHT + TICK_HEIGHT, justifyContent: 'space-between' },
  tick: { lineHeight: TICK_HEIGHT },
  plot: { flex: 1, flexDirection: 'row', marginTop: TICK_HEIGHT / 2 },
  gridLines: {
    position: 'absolute',
    width: '100%',
    height: PLOT_HEIGHT,
    justifyContent: 'space-between',
  },
  column: { flex: 1, gap: 6 },
  bars: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: { width: '28%', maxWidth: 20, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
