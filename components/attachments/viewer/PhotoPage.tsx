import { type ReactElement, useState } from 'react';

import type { AttachmentView } from '@/domain/tickets/ticketViews';
import { useAttachmentSources } from '@/hooks/attachments/useAttachmentSources';

import { FittedImage } from './FittedImage';
import { LoadIndicator, type LoadStatus } from './LoadIndicator';
import { ZoomableView } from './ZoomableView';

interface PhotoPageProps {
  attachment: AttachmentView;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function PhotoPage({ attachment, isZoomed, onZoomChange }: PhotoPageProps): ReactElement {
  const { original } = useAttachmentSources(attachment);
  const [status, setStatus] = useState<LoadStatus>('loading');
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <>
      {status !== 'failed' && (
        <ZoomableView aspectRatio={aspectRatio} isZoomed={isZoomed} onZoomChange={onZoomChange}>
          <FittedImage
            source={original}
            accessibilityLabel="Full-size photo"
            // By default the photo is decoded at the view's size, and would blur when zoomed.
            allowDownscaling={false}
            onLoad={({ source }) => {
              setAspectRatio(source.width / source.height);
              setStatus('loaded');
            }}
            onError={() => {
              onZoomChange(false);
              setStatus('failed');
            }}
          />
        </ZoomableView>
      )}
      <LoadIndicator kind="photo" status={status} onRetry={() => setStatus('loading')} />
    </>
  );
}
