import type { DayCount } from '@/domain/overview';
import type { Statistics } from '@/types/models';

import type { ApiClient } from './client';

export function fetchStatistics(
  api: ApiClient,
  dayCount: DayCount,
  timeZone: string,
): Promise<Statistics> {
  return api.get('/statistics', { dayCount, timeZone });
}
