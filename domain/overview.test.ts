import { buildStatistics } from '@/dev/testing/statisticsFixtures';

import { buildChartColumns, DAY_COUNTS, getAxisMaximum, sumDays } from './overview';

it.each([
  [7, 'Sun', 'Sunday 30 March: 2 reported, 1 resolved'],
  [30, '26 Mar', '26 March to 30 March: 10 reported, 5 resolved'],
  [90, '16 Mar', '16 March to 30 March: 30 reported, 15 resolved'],
] as const)('ends the %i-day chart with a full column', (dayCount, label, description) => {
  const columns = buildChartColumns(buildStatistics(dayCount).days, dayCount);

  expect(columns.at(-1)).toMatchObject({ label, description });
});

it.each(DAY_COUNTS)('counts each of %i days once', (dayCount) => {
  const columns = buildChartColumns(buildStatistics(dayCount).days, dayCount);

  expect(sumDays(columns)).toEqual({ reportedCount: 2 * dayCount, resolvedCount: dayCount });
});

it.each([
  [0, 2],
  [3, 4],
  [10, 10],
  [23, 30],
  [1234, 1300],
])('scales a largest count of %i to an axis of %i', (resolvedCount, expectedMaximum) => {
  expect(getAxisMaximum([{ reportedCount: 0, resolvedCount }])).toBe(expectedMaximum);
});
