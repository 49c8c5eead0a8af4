import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmRequestSheet } from '@/components/ui/ConfirmRequestSheet';
import { Footer } from '@/components/ui/Footer';
import { useToast } from '@/contexts/ToastContext';
import { formatCount } from '@/domain/labels';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useLocationActions } from '@/hooks/locations/useLocationActions';
import type { Location } from '@/types/models';

import { LabelsSheet } from './LabelsSheet';

/** `locations` is a snapshot, so that a refetch does not change an open sheet. */
interface OpenSheet {
  name: 'labels' | 'deletion';
  locations: Location[];
}

function describeLocations([first, ...others]: Location[]): string {
  return first && others.length === 0 ? `“${first.name}”` : `${others.length + 1} locations`;
}

interface LocationActionsProps {
  listedLocations: Location[];
  selectedLocations: Location[];
}

/** With nothing selected, labels are made for every listed location. */
export function LocationActions({
  listedLocations,
  selectedLocations,
}: LocationActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const { removeLocations } = useLocationActions();
  const { showToast } = useToast();
  const [sheet, setSheet] = useState<OpenSheet>();
  const hasSelection = selectedLocations.length > 0;
  const locations = hasSelection ? selectedLocations : listedLocations;
  const closeSheet = (): void => setSheet(undefined);

  async function confirmDeletion(deletedLocations: Location[]): Promise<void> {
    await removeLocations(deletedLocations.map(({ id }) => id));
    showToast(`Deleted ${formatCount(deletedLocations.length, 'location')}`);
  }

  return (
    <>
      {locations.length > 0 && (
        <Footer>
          <ButtonRow>
            {hasSelection && (
              <Button
                variant="danger"
                label="Delete"
                disabled={!isOnline}
                onPress={() => setSheet({ name: 'deletion', locations })}
              />
            )}
            <Button
              icon="qr-code-outline"
              label={
                hasSelection
                  ? formatCount(locations.length, 'label')
                  : `Make ${formatCount(locations.length, 'QR label')}`
              }
              onPress={() => setSheet({ name: 'labels', locations })}
            />
          </ButtonRow>
        </Footer>
      )}
      {sheet?.name === 'labels' && <LabelsSheet locations={sheet.locations} onClose={closeSheet} />}
      {sheet?.name === 'deletion' && (
        <ConfirmRequestSheet
          destructive
          title={`Delete ${describeLocations(sheet.locations)}?`}
          message="Deleted locations are no longer suggested. Tickets don’t change, and printed labels still work."
          confirmLabel="Delete"
          sendRequest={() => confirmDeletion(sheet.locations)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
