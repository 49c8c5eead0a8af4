import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { buildChartColumns, DAYS_PER_COLUMN, sumDays, type DayCount } from '@/domain/overview';
import { formatDuration } from '@/domain/timeFormats';
import type { Statistics } from '@/types/models';

import { ColumnChart, SERIES_COLORS } from './ColumnChart';
import { StatisticsCard } from './StatisticsCard';

const TITLE = 'Reported and resolved';

interface LegendItemProps {
  series: keyof typeof SERIES_COLORS;
  count: number;
}

function LegendItem({ series, count }: LegendItemProps): ReactElement {
  const backgroundColor = useTheme().colors[SERIES_COLORS[series]];
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <AppText variant="caption" color="textSecondary">
        {count} {series}
      </AppText>
    </View>
  );
}

interface TrendCardProps {
  statistics: Statistics;
  dayCount: DayCount;
}

export function TrendCard({ statistics, dayCount }: TrendCardProps): ReactElement {
  const { days, medianResolutionSeconds } = statistics;
  const { reportedCount, resolvedCount } = sumDays(days);
  if (reportedCount + resolvedCount === 0) {
    return <StatisticsCard title={TITLE} subtitle={`No activity in the last ${dayCount} days`} />;
  }

  const subtitle =
    medianResolutionSeconds === undefined
      ? `Nothing resolved in the last ${dayCount} days`
      : `Typical time to resolve: ${formatDuration(medianResolutionSeconds * 1000)}`;

  return (
    <StatisticsCard title={TITLE} subtitle={subtitle}>
      <ColumnChart columns={buildChartColumns(days, dayCount)} />
      <View style={styles.legend}>
        <LegendItem series="reported" count={reportedCount} />
        <LegendItem series="resolved" count={resolvedCount} />
        {DAYS_PER_COLUMN[dayCount] > 1 && (
          <AppText variant="caption" color="textSecondary">
            Each bar covers {DAYS_PER_COLUMN[dayCount]} days from its date.
          </AppText>
        )}
      </View>
    </StatisticsCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radius.full },
});
