import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DayStatistics } from '@/types/models';

import { splitIntoChunks } from './chunks';

export const DAY_COUNTS = [7, 30, 90] as const;
export type DayCount = (typeof DAY_COUNTS)[number];

/** Each value divides its period, so that all columns cover the same number of days. */
export const DAYS_PER_COLUMN: Record<DayCount, number> = { 7: 1, 30: 5, 90: 15 };

type Totals = Omit<DayStatistics, 'date'>;

export interface ChartColumn extends Totals {
  label: string;
  /** The column's dates and counts, for screen readers. */
  description: string;
}

export function sumDays(days: Totals[]): Totals {
  return {
    reportedCount: days.reduce((total, day) => total + day.reportedCount, 0),
    resolvedCount: days.reduce((total, day) => total + day.resolvedCount, 0),
  };
}

function buildChartColumn(days: DayStatistics[]): ChartColumn {
  // Unlike `new Date`, parseISO reads a date without a time as local midnight.
  const times = days.map(({ date }) => parseISO(date).getTime());
  const [firstTime, lastTime] = [Math.min(...times), Math.max(...times)];
  const isSingleDay = days.length === 1;
  const dates = isSingleDay
    ? format(firstTime, 'EEEE d MMMM')
    : `${format(firstTime, 'd MMMM')} to ${format(lastTime, 'd MMMM')}`;
  const totals = sumDays(days);
  return {
    ...totals,
    label: format(firstTime, isSingleDay ? 'EEE' : 'd MMM'),
    description: `${dates}: ${totals.reportedCount} reported, ${totals.resolvedCount} resolved`,
  };
}

export function buildChartColumns(days: DayStatistics[], dayCount: DayCount): ChartColumn[] {
  return splitIntoChunks(days, DAYS_PER_COLUMN[dayCount]).map(buildChartColumn);
}

/** Returns the top of the value axis: at least every count, and twice a round integer. */
export function getAxisMaximum(columns: Totals[]): number {
  const counts = columns.flatMap((column) => [column.reportedCount, column.resolvedCount]);
  const midpoint = Math.max(2, ...counts) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(midpoint));
  const step = Math.max(1, magnitude / 2);
  return 2 * Math.ceil(midpoint / step) * step;
}
