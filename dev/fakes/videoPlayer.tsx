import type { VideoPlayerProps } from '@/services/device/videoPlayer';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function FakeVideoPlayer({ source }: VideoPlayerProps): ReactElement {
  return <Text>Playing {source.uri}</Text>;
}
