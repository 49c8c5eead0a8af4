import type { UseMutationResult } from '@tanstack/react-query';

import { getExportFileName } from '@/domain/tickets/ticketExport';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import { useApiClient } from '@/hooks/api/useApiClient';
import { useCancellableTask } from '@/hooks/ui/useCancellableTask';
import { useServices } from '@/hooks/useServices';
import { getExportUrl } from '@/services/api/exports';
import { getTimeZone } from '@/services/device/timeZone';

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
