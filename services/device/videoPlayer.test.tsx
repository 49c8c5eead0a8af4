import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { ExpoVideoPlayer } from './videoPlayer';

const mockPlayer = {
  play: jest.fn(),
  addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
};

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: jest.fn((_source, setUpPlayer) => {
    setUpPlayer(mockPlayer);
    return mockPlayer;
  }),
}));

const source = {
  uri: 'https://api.example.com/attachments/a',
  headers: { Authorization: 'Bearer token' },
};

it('plays the source with its headers', () => {
  render(<ExpoVideoPlayer source={source} onLoad={jest.fn()} onError={jest.fn()} />);

  expect(useVideoPlayer).toHaveBeenCalledWith(source, expect.any(Function));
  expect(mockPlayer.play).toHaveBeenCalled();
});

it.each([
  ['readyToPlay', 'onLoad'],
  ['error', 'onError'],
] as const)('maps the status %s to %s', (status, callbackName) => {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<ExpoVideoPlayer source={source} {...callbacks} />);

  mockPlayer.addListener.mock.lastCall[1]({ status });

  expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
});
