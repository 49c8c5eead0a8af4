import { format } from 'date-fns/format';

import type { Statistics } from '@/types/models';

/** Each day has two reported tickets and one resolved. The last is Sunday 30 March 2025. */
export function buildStatistics(dayCount = 7, overrides: Partial<Statistics> = {}): Statistics {
  return {
    unassignedCount: 4,
    overdueCount: 2,
    inProgressCount: 10,
    resolvedCount: 3,
    days: Array.from({ length: dayCount }, (_, index) => ({
      date: format(new Date(2025, 2, 31 - dayCount + index), 'yyyy-MM-dd'),
      reportedCount: 2,
      resolvedCount: 1,
    })),
    medianResolutionSeconds: 19_200,
    workloads: [
      { assignee: { id: 'jo', displayName: 'Jo Bennett' }, activeCount: 6, resolvedCount: 7 },
    ],
    topCategories: [{ category: 'hvac', ticketCount: 9 }],
    topLocations: [{ location: 'Gym', ticketCount: 1 }],
    ...overrides,
  };
}
