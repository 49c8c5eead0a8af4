import { Fragment, useState, type ReactElement } from 'react';

import { KIND_LABELS } from '@/domain/attachments/media';
import type { AttachmentView } from '@/domain/tickets/ticketViews';

import { MediaOverlay } from '../MediaOverlay';
import { MediaToolbar } from '../MediaToolbar';
import { PageControls } from './PageControls';
import { Pager } from './Pager';
import { PhotoPage } from './PhotoPage';
import { ThumbnailBackdrop } from './ThumbnailBackdrop';
import { VideoPage } from './VideoPage';

/** The height of the strip in which a horizontal drag belongs to the player's seek bar. */
const PLAYER_CONTROLS_HEIGHT = 120;

interface AttachmentViewerProps {
  attachments: AttachmentView[];
  initialId: string;
  onClose: () => void;
}

/** Downloads only the photo on display, and a video only when it was tapped. */
export function AttachmentViewer({
  attachments,
  initialId,
  onClose,
}: AttachmentViewerProps): ReactElement | null {
  // An ID instead of an index, because the order can change when an upload completes.
  const [currentId, setCurrentId] = useState(initialId);
  const [isPlaying, setIsPlaying] = useState(true);
  const [isZoomed, setIsZoomed] = useState(false);
  // Falls back to the first page if a poll removes the attachment on display.
  const index = Math.max(
    attachments.findIndex(({ id }) => id === currentId),
    0,
  );
  const current = attachments[index];

  function showPage(newIndex: number): void {
    setCurrentId(attachments[newIndex]?.id ?? currentId);
    setIsPlaying(false);
    setIsZoomed(false);
  }

  if (!current) {
    return null;
  }
  const currentPage =
    current.kind === 'photo' ? (
      <PhotoPage attachment={current} isZoomed={isZoomed} onZoomChange={setIsZoomed} />
    ) : (
      <VideoPage attachment={current} isPlaying={isPlaying} onPlay={() => setIsPlaying(true)} />
    );
  return (
    <MediaOverlay label="Photo and video viewer">
      <MediaToolbar
        title={`${KIND_LABELS[current.kind]} ${index + 1} of ${attachments.length}`}
        onClose={onClose}
      />
      <Pager
        index={index}
        isSwipeEnabled={!isZoomed}
        excludedBottomHeight={current.kind === 'video' && isPlaying ? PLAYER_CONTROLS_HEIGHT : 0}
        onChange={showPage}
      >
        {attachments.map((attachment) => (
          <Fragment key={attachment.id}>
            <ThumbnailBackdrop attachment={attachment} />
            {attachment === current && currentPage}
          </Fragment>
        ))}
      </Pager>
      {attachments.length > 1 && (
        <PageControls index={index} pageCount={attachments.length} onChange={showPage} />
      )}
    </MediaOverlay>
  );
}
