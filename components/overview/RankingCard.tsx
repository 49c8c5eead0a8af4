import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatCount } from '@/domain/labels';

import { StatisticsCard } from './StatisticsCard';

const COLLAPSED_ROW_COUNT = 6;

interface RankingRow {
  id: string;
  label: string;
  ticketCount: number;
  detail?: string;
}

interface RankingCardProps {
  title: string;
  emptyMessage: string;
  /** In descending order of `ticketCount`. */
  rows: RankingRow[];
}

export function RankingCard({ title, emptyMessage, rows }: RankingCardProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const largestCount = Math.max(1, rows[0]?.ticketCount ?? 0);

  return (
    <StatisticsCard title={title} subtitle={rows.length === 0 ? emptyMessage : undefined}>
      {visibleRows.map(({ id, label, ticketCount, detail }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={[label, formatCount(ticketCount, 'ticket'), detail]
            .filter(Boolean)
            .join(', ')}
          style={styles.row}
        >
          <View style={styles.texts}>
            <AppText variant="caption" numberOfLines={3}>
              {label}
              {!!detail && (
                <AppText variant="caption" color="textSecondary">{` · ${detail}`}</AppText>
              )}
            </AppText>
            <AppText variant="caption" weight="semibold" style={styles.count}>
              {ticketCount}
            </AppText>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * ticketCount) / largestCount}%` }]} />
          </View>
        </View>
      ))}
      {visibleRows.length < rows.length && (
        <Button
          variant="ghost"
          size="small"
          label={`Show all ${rows.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </StatisticsCard>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  row: { gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  count: { flexShrink: 0 },
  track: { borderRadius: radius.full, backgroundColor: tints.accent },
  bar: { height: 8, borderRadius: radius.full, backgroundColor: colors.accent },
}));
