import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing, themes } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatVideoDuration } from '@/domain/attachments/media';
import type { AttachmentView } from '@/domain/tickets/ticketViews';
import { useAttachmentSources } from '@/hooks/attachments/useAttachmentSources';
import { useUploadProgress } from '@/hooks/attachments/useUploadProgress';

import { TILE_GAP, TILE_SIZE, TILE_TEXT_PROPS } from './tileLayout';
import { getUploadIndicator, UploadOverlay } from './UploadOverlay';

interface AttachmentTileProps {
  attachment: AttachmentView;
  /** Such as "photo 2". */
  name: string;
  onOpen: () => void;
  /** Offered until the attachment has uploaded. */
  onRemove: () => void;
}

export function AttachmentTile({
  attachment,
  name,
  onOpen,
  onRemove,
}: AttachmentTileProps): ReactElement {
  const styles = useStyles();
  const { thumbnail } = useAttachmentSources(attachment);
  const progress = useUploadProgress(attachment.id);
  const indicator = attachment.sync && getUploadIndicator(attachment.sync.state, progress);
  const isVideo = attachment.kind === 'video';

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={indicator ? `Open ${name}, ${indicator.description}` : `Open ${name}`}
        onPress={onOpen}
        style={styles.tile}
      >
        {!indicator && (
          <Icon name={isVideo ? 'videocam' : 'image'} color="textSecondary" size={24} />
        )}
        {thumbnail && (
          <Image source={thumbnail} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        )}
        {indicator && <UploadOverlay indicator={indicator} progress={progress} />}
        {isVideo && !indicator && (
          <View style={styles.duration}>
            <Icon name="play" color="onGradient" size={11} />
            <AppText {...TILE_TEXT_PROPS} color="onGradient">
              {formatVideoDuration(attachment.durationSec ?? 0)}
            </AppText>
          </View>
        )}
      </Touchable>
      {attachment.localMedia && (
        <Touchable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.removeBadge}>
            <Icon name="close" color="background" size={15} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding contains the remove button, since a touch outside a parent's bounds can be lost.
  cell: { paddingTop: TILE_GAP, paddingRight: TILE_GAP },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  duration: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: themes.dark.colors.backdrop,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 5 },
  removeBadge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
