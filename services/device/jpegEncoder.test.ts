import { createExpoJpegEncoder, VIDEO_LOAD_TIMEOUT_MS } from './jpegEncoder';

const mockManipulate = jest.fn();
const mockCreatePlayer = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (source: unknown) => mockManipulate(source) },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockCreatePlayer() }));

const encoder = createExpoJpegEncoder();
const options = { maxEdgePixels: 1600, quality: 0.7 };

function stubImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///encoded.jpg' });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  mockManipulate.mockReturnValue(context);
  return { image, context };
}

function stubPlayer() {
  const frame = { width: 480, height: 270 };
  const player = {
    addListener: jest.fn(),
    replaceAsync: jest.fn().mockResolvedValue(undefined),
    generateThumbnailsAsync: jest.fn().mockResolvedValue([frame]),
    release: jest.fn(),
  };
  mockCreatePlayer.mockReturnValue(player);
  const emitStatus = (status: string) => player.addListener.mock.lastCall[1]({ status });
  return { player, frame, emitStatus };
}

describe('encodePhoto', () => {
  it.each([
    [4032, 3024, { width: 1600 }],
    [3024, 4032, { height: 1600 }],
    [1601, 1601, { height: 1600 }],
  ])('reduces the long edge of a %i × %i photo', async (width, height, expectedSize) => {
    const { context } = stubImage(width, height);

    await encoder.encodePhoto('file:///a.heic', options);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not upscale a small photo', async () => {
    const { context } = stubImage(800, 600);

    await encoder.encodePhoto('file:///a.png', options);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('saves a JPEG at the given quality', async () => {
    const { image } = stubImage(800, 600);

    expect(await encoder.encodePhoto('file:///a.png', options)).toBe('file:///encoded.jpg');
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('releases native memory when saving fails', async () => {
    const { image, context } = stubImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('disk full'));

    await expect(encoder.encodePhoto('file:///a.png', options)).rejects.toThrow('disk full');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

describe('encodeFirstFrame', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    stubImage(480, 270);
  });

  it('requests no frame before the player is ready', async () => {
    const { player } = stubPlayer();

    void encoder.encodeFirstFrame('file:///a.mp4', options);
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();

    expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
  });

  it('encodes the frame that the ready player returns', async () => {
    const { frame, emitStatus } = stubPlayer();

    const encoding = encoder.encodeFirstFrame('file:///a.mp4', options);
    emitStatus('readyToPlay');

    expect(await encoding).toBe('file:///encoded.jpg');
    expect(mockManipulate).toHaveBeenLastCalledWith(frame);
  });

  it('releases the player when the video cannot be loaded', async () => {
    const { player, emitStatus } = stubPlayer();

    const encoding = encoder.encodeFirstFrame('file:///a.mp4', options);
    emitStatus('error');

    await expect(encoding).rejects.toThrow('load video');
    expect(player.release).toHaveBeenCalled();
  });

  it('rejects when the player is not ready within the timeout', async () => {
    stubPlayer();

    const encoding = encoder.encodeFirstFrame('file:///a.mp4', options);
    jest.advanceTimersByTime(VIDEO_LOAD_TIMEOUT_MS);

    await expect(encoding).rejects.toThrow('timeout');
  });
});
