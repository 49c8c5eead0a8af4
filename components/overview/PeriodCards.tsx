import type { ReactElement } from 'react';

import { CATEGORY_LABELS } from '@/domain/labels';
import type { DayCount } from '@/domain/overview';
import type { Statistics } from '@/types/models';

import { RankingCard } from './RankingCard';
import { TrendCard } from './TrendCard';

interface PeriodCardsProps {
  statistics: Statistics;
  dayCount: DayCount;
}

export function PeriodCards({ statistics, dayCount }: PeriodCardsProps): ReactElement {
  const noReportsMessage = `Nothing reported in the last ${dayCount} days`;
  return (
    <>
      <TrendCard statistics={statistics} dayCount={dayCount} />
      <RankingCard
        title="Active tickets by technician"
        emptyMessage="No technicians yet. Give someone that role on the Team screen."
        rows={statistics.workloads.map(({ assignee, activeCount, resolvedCount }) => ({
          id: assignee.id,
          label: assignee.displayName,
          ticketCount: activeCount,
          detail: `${resolvedCount} resolved`,
        }))}
      />
      <RankingCard
        title="Top categories"
        emptyMessage={noReportsMessage}
        rows={statistics.topCategories.map(({ category, ticketCount }) => ({
          id: category,
          label: CATEGORY_LABELS[category],
          ticketCount,
        }))}
      />
      <RankingCard
        title="Top locations"
        emptyMessage={noReportsMessage}
        rows={statistics.topLocations.map(({ location, ticketCount }) => ({
          id: location,
          label: location,
          ticketCount,
        }))}
      />
    </>
  );
}
