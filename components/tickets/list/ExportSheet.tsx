import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { spacing } from '@/constants/theme';
import { listExportConditions } from '@/domain/tickets/ticketExport';
import type { TicketFilters } from '@/domain/tickets/ticketFilters';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useTicketExport } from '@/hooks/tickets/useTicketExport';

interface ExportSheetProps {
  filters: TicketFilters;
  onClose: () => void;
}

export function ExportSheet({ filters, onClose }: ExportSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const task = useTicketExport(filters);
  const buttons = (
    <ButtonRow>
      <Button variant="outline" label="Cancel" onPress={onClose} />
      <Button
        label="Export CSV"
        disabled={!isOnline}
        loading={task.isPending}
        onPress={() => task.mutate(undefined, { onSuccess: onClose })}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet visible title="Export this list" onClose={onClose} footer={buttons}>
      <OfflineBanner message="Exporting needs a connection." />
      {isOnline && task.isError && (
        <Banner
          tone="error"
          title="The export didn’t finish"
          message="Nothing was shared. Check your connection and try again."
        />
      )}
      <View style={styles.conditions}>
        {listExportConditions(filters).map((label) => (
          <Chip key={label} label={label} color="accent" />
        ))}
      </View>
      <AppText color="textSecondary">
        You’ll get every matching ticket in one file for Excel, Numbers or Google Sheets.
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  conditions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
