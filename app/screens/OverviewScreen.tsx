import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { CountCards } from '@/components/overview/CountCards';
import { OverviewSkeleton } from '@/components/overview/OverviewSkeleton';
import { PeriodCards } from '@/components/overview/PeriodCards';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { DAY_COUNTS, type DayCount } from '@/domain/overview';
import { useStatistics } from '@/hooks/organisation/useStatistics';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useManualRefresh } from '@/hooks/ui/useManualRefresh';
import { getErrorMessage } from '@/services/api/errors';

const DEFAULT_DAY_COUNT = 7;
const PERIOD_OPTIONS = DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function OverviewScreen({ navigation }: RootScreenProps<'Overview'>): ReactElement {
  const paddingBottom = useBottomPadding();
  const [dayCount, setDayCount] = useState<DayCount>(DEFAULT_DAY_COUNT);
  const { data: statistics, error, refetch } = useStatistics(dayCount);
  const { isRefreshing, refresh } = useManualRefresh(refetch);
  // The counts do not depend on the period, so they stay on screen while another one loads.
  const [previousStatistics, setPreviousStatistics] = useState(statistics);
  const counts = statistics ?? previousStatistics;

  function selectPeriod(selectedDayCount: DayCount): void {
    setPreviousStatistics(counts);
    setDayCount(selectedDayCount);
  }

  function renderPeriod(): ReactElement {
    if (statistics) {
      return <PeriodCards statistics={statistics} dayCount={dayCount} />;
    }
    if (error) {
      return (
        <ErrorState
          title="Couldn’t load the overview"
          message={getErrorMessage(error)}
          onRetry={refresh}
        />
      );
    }
    return <OverviewSkeleton includesCounts={!counts} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Overview" onBack={navigation.goBack} />
      <ScrollView
        tabIndex={0}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {statistics && (
          <>
            <OfflineBanner message="These figures may be out of date." />
            <RefreshErrorBanner
              title="Couldn’t update the figures"
              error={error}
              onRetry={refresh}
            />
          </>
        )}
        {counts && (
          <>
            <CountCards statistics={counts} />
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={dayCount}
              onChange={selectPeriod}
            />
          </>
        )}
        {renderPeriod()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
