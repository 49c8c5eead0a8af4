import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { SOURCE_LABELS } from '@/domain/labels';
import type { TicketView } from '@/domain/tickets/ticketViews';
import { formatDateTime } from '@/domain/timeFormats';

import { FieldRow } from '../FieldRow';

interface TicketRecordProps {
  ticket: TicketView;
  nowMs: number;
}

/** The ticket's reporter, source and times. */
export function TicketRecord({ ticket, nowMs }: TicketRecordProps): ReactElement {
  const times = {
    Created: ticket.createdAt,
    Updated: ticket.updatedAt,
    Resolved: ticket.resolvedAt,
    Closed: ticket.closedAt,
  };
  return (
    <View style={styles.section}>
      <SectionLabel>Details</SectionLabel>
      <Card style={styles.card}>
        <FieldRow label="Reporter">{ticket.reporter.displayName}</FieldRow>
        <FieldRow label="Source">{SOURCE_LABELS[ticket.source]}</FieldRow>
        {Object.entries(times).map(
          ([label, time]) =>
            !!time && (
              <FieldRow key={label} label={label}>
                {formatDateTime(time, nowMs)}
              </FieldRow>
            ),
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  card: { paddingVertical: spacing.md },
});
