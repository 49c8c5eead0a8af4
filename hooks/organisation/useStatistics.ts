import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import type { DayCount } from '@/domain/overview';
import { useCachedQuery } from '@/hooks/api/useCachedQuery';
import { fetchStatistics } from '@/services/api/statistics';
import { getTimeZone } from '@/services/device/timeZone';
import type { Statistics } from '@/types/models';

/** Refetches when the screen regains the focus, since the lists that it opens can change tickets. */
export function useStatistics(dayCount: DayCount): UseQueryResult<Statistics> {
  return useCachedQuery({
    queryKey: ['statistics', dayCount],
    queryFn: (api) => fetchStatistics(api, dayCount, getTimeZone()),
    enabled: useIsFocused(),
  });
}
