import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { VideoPlayerProps } from '@/services/device/videoPlayer';

/** Downloads the video before playing it, because a `video` element cannot send headers. */
export function BrowserVideoPlayer({ source, onLoad, onError }: VideoPlayerProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();

  const downloadVideo = useEffectEvent((uri: string) => {
    fetch(uri, { headers: source.headers })
      .then((response) => response.blob())
      .then((blob) => setObjectUrl(URL.createObjectURL(blob)), onError);
  });
  useEffect(() => downloadVideo(source.uri), [source.uri]);

  return (
    <video
      src={objectUrl}
      autoPlay
      controls
      onLoadedData={onLoad}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
