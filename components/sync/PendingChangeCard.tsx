import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { describeOutboxEntry, getTypedText } from '@/domain/outbox/outboxDescriptions';
import type { OutboxEntry } from '@/domain/outbox/outboxItem';
import { formatAge } from '@/domain/timeFormats';
import { useIsOnline } from '@/hooks/device/useIsOnline';

import { SyncLabel } from './SyncLabel';

function getEntryIcon(entry: OutboxEntry): IconName {
  switch (entry.op) {
    case 'createTicket':
      return 'document-text';
    case 'addEvent':
      return entry.payload.type === 'comment' ? 'chatbubble' : 'create';
    case 'uploadAttachment':
      return entry.payload.kind === 'video' ? 'videocam' : 'image';
  }
}

interface PendingChangeCardProps {
  entry: OutboxEntry;
  nowMs: number;
  onRetry: () => void;
  onEdit: () => void;
  onOpenTicket: () => void;
  onDiscard: () => void;
}

export function PendingChangeCard({
  entry,
  nowMs,
  onRetry,
  onEdit,
  onOpenTicket,
  onDiscard,
}: PendingChangeCardProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { state, error } = entry.sync;
  const heading = describeOutboxEntry(entry);
  const typedText = getTypedText(entry);
  const canEdit = entry.op === 'createTicket' && state === 'rejected';
  const canRetry = state !== 'reverted' && state !== 'waitingForWifi';
  const buttonProps = { size: 'small', style: styles.button } as const;

  return (
    <Card role="group" aria-label={`${heading}: ${entry.ticketTitle}`} style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={getEntryIcon(entry)} size={40} />
        <View style={styles.titles}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {heading}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {entry.ticketTitle}
          </AppText>
        </View>
      </View>
      {!!typedText && (
        <AppText selectable style={styles.typedText}>
          {typedText}
        </AppText>
      )}
      <View style={styles.status}>
        <View style={styles.statusRow}>
          <SyncLabel state={state} />
          <AppText variant="caption" color="textSecondary">
            {formatAge(entry.createdAt, nowMs)}
          </AppText>
        </View>
        {!!error && <AppText variant="caption">{error}</AppText>}
      </View>
      <View style={styles.buttons}>
        <Button {...buttonProps} variant="danger" label="Discard" onPress={onDiscard} />
        {canRetry && (
          <Button
            {...buttonProps}
            variant="outline"
            label="Retry"
            disabled={!isOnline}
            onPress={onRetry}
          />
        )}
        {canEdit && <Button {...buttonProps} label="Edit" onPress={onEdit} />}
        {state === 'reverted' && (
          <Button {...buttonProps} label="View ticket" onPress={onOpenTicket} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  typedText: {
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  status: { gap: spacing.xs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
