import type { UseMutationResult } from '@tanstack/react-query';

import { getExportFileName } from '@/domain/ticketExport';
import type { TicketFilters } from '@/domain/ticketFilters';
import { getExportUrl } from '@/services/api/exports';
import { getTimeZone } from '@/services/device/timeZone';

import { useApiClient } from './useApiClient';
import { useCancellableTask } from './useCancellableTask';
import { useServices } from './useServices';

/** Downloads the tickets that match `filters` and opens the share sheet. */
export function useTicketExport(filters: TicketFilters): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const { documents } = useServices();
  return useCancellableTask((signal) =>
    documents.shareCsv({
      url: getExportUrl(api, filters, getTimeZone()),
      headers: api.headers,
      fileName: getExportFileName(new Date()),
      signal,
    }),
  );
}
