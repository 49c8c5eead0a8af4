import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { spacing } from '@/constants/theme';
import { MAX_ATTACHMENT_COUNT, type LocalMedia } from '@/domain/attachments/media';
import type { PickerTarget } from '@/domain/attachments/pickerTarget';
import type { AttachmentView } from '@/domain/tickets/ticketViews';
import { useMediaImport } from '@/hooks/attachments/useMediaImport';

import { AddAttachmentTile } from './AddAttachmentTile';
import { AttachmentTile } from './AttachmentTile';
import { MediaSourceSheet } from './MediaSourceSheet';
import { TILE_GAP } from './tileLayout';
import { AttachmentViewer } from './viewer/AttachmentViewer';

interface AttachmentGalleryProps {
  attachments: AttachmentView[];
  target: PickerTarget;
  canAdd: boolean;
  onAdd: (media: LocalMedia[]) => void | Promise<void>;
  onRemove: (attachmentId: string) => void;
  onImportingChange?: (isImporting: boolean) => void;
}

/** The tiles, viewer and add and remove flows that the form and the ticket's detail share. */
export function AttachmentGallery({
  attachments,
  target,
  canAdd,
  onAdd,
  onRemove,
  onImportingChange,
}: AttachmentGalleryProps): ReactElement {
  const maxCount = MAX_ATTACHMENT_COUNT - attachments.length;
  const { isImporting, errorMessages, openPicker } = useMediaImport({
    target,
    maxCount,
    onImport: onAdd,
  });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [openedId, setOpenedId] = useState<string>();
  const [removalId, setRemovalId] = useState<string>();
  // The confirmation closes by itself if the upload completes meanwhile.
  const removal = attachments.find(({ id, localMedia }) => id === removalId && localMedia);

  useEffect(() => {
    onImportingChange?.(isImporting);
  }, [isImporting, onImportingChange]);

  return (
    <View style={styles.gallery}>
      {/* Above the tiles, because on the form anything under them is out of view. */}
      {errorMessages.length > 0 && <Banner tone="error" message={errorMessages.join('\n')} />}
      <View style={styles.grid}>
        {attachments.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            name={`${attachment.kind} ${index + 1}`}
            onOpen={() => setOpenedId(attachment.id)}
            onRemove={() => setRemovalId(attachment.id)}
          />
        ))}
        {canAdd && (
          <AddAttachmentTile
            attachmentCount={attachments.length}
            isImporting={isImporting}
            onPress={() => setIsChoosingSource(true)}
          />
        )}
      </View>

      <MediaSourceSheet
        visible={isChoosingSource}
        maxCount={maxCount}
        onPick={openPicker}
        onClose={() => setIsChoosingSource(false)}
      />
      {openedId && (
        <AttachmentViewer
          attachments={attachments}
          initialId={openedId}
          onClose={() => setOpenedId(undefined)}
        />
      )}
      {removal && (
        <ConfirmSheet
          visible
          destructive
          title={`Remove this ${removal.kind}?`}
          message="It won’t be sent with the ticket. If you took it in Snagline, there is no other copy."
          confirmLabel="Remove"
          onConfirm={() => {
            setRemovalId(undefined);
            onRemove(removal.id);
          }}
          onClose={() => setRemovalId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The grid extends upwards by the gap above its first row, and the gallery extends to contain it.
  gallery: { marginTop: -TILE_GAP, paddingTop: TILE_GAP, gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -TILE_GAP },
});
