import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { AttachmentView } from '@/domain/tickets/ticketViews';
import { useAttachmentSources } from '@/hooks/attachments/useAttachmentSources';
import { useServices } from '@/hooks/useServices';

import { LoadIndicator, type LoadStatus } from './LoadIndicator';

interface VideoPageProps {
  attachment: AttachmentView;
  isPlaying: boolean;
  onPlay: () => void;
}

export function VideoPage({ attachment, isPlaying, onPlay }: VideoPageProps): ReactElement {
  const { VideoPlayer } = useServices();
  const { original } = useAttachmentSources(attachment);
  const [status, setStatus] = useState<LoadStatus>('loading');
  // A tapped push opens another screen, which hides the viewer without unmounting it.
  const isFocused = useIsFocused();

  if (!isPlaying || !isFocused) {
    return (
      <View style={styles.centre}>
        <Button icon="play" label="Play video" onPress={onPlay} />
      </View>
    );
  }
  return (
    <>
      {status !== 'failed' && (
        <VideoPlayer
          source={original}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
      <LoadIndicator kind="video" status={status} onRetry={() => setStatus('loading')} />
    </>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
