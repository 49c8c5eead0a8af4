import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { VideoPlayerProps } from '@/services/device/videoPlayer';

export function FakeVideoPlayer({ source }: VideoPlayerProps): ReactElement {
  return <Text>Playing {source.uri}</Text>;
}
