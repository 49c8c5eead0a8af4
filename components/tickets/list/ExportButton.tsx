import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';

import { ExportSheet } from './ExportSheet';

export function ExportButton({ filters }: { filters: TicketFilters }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="header"
        icon="share-outline"
        label="Export this list"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ExportSheet filters={filters} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
