import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';
import { getAxisMaximum, type ChartColumn } from '@/domain/overview';

import { useSeriesStyles } from './seriesStyles';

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
  const seriesStyles = useSeriesStyles();
  const axisMaximum = getAxisMaximum(columns);
  const ticks = [axisMaximum, axisMaximum / 2, 0];

  function renderBar(count: number, seriesStyle: ViewStyle): ReactElement {
    const height = Math.max(MIN_BAR_HEIGHT, (count / axisMaximum) * PLOT_HEIGHT);
    return <View style={[styles.bar, count > 0 && [seriesStyle, { height }]]} />;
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
              {renderBar(reportedCount, seriesStyles.reported)}
              {renderBar(resolvedCount, seriesStyles.resolved)}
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
