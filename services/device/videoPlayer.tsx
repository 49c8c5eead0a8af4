import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaSource } from '@/domain/attachments/media';

export interface VideoPlayerProps {
  source: MediaSource;
  onLoad: () => void;
  onError: () => void;
}

/** Fills its parent and starts playback at once, with the system's controls. */
export function ExpoVideoPlayer({ source, onLoad, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(source, (newPlayer) => newPlayer.play());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') {
      onLoad();
    } else if (status === 'error') {
      onError();
    }
  });

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      // Android's default SurfaceView does not move or clip with a scrolling parent.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
