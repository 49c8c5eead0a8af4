import { createExpoJpegEncoder, type JpegEncoder } from '@/services/device/jpegEncoder';

async function captureFirstFrame(videoUri: string): Promise<string> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`load video: ${video.error?.message}`));
    video.src = videoUri;
    // A frame is decoded only after a seek.
    video.currentTime = 0.001;
  });

  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

/** expo-video generates no thumbnails in a browser. */
export function createBrowserJpegEncoder(): JpegEncoder {
  const encoder = createExpoJpegEncoder();
  return {
    ...encoder,
    encodeFirstFrame: async (videoUri, options) =>
      encoder.encodePhoto(await captureFirstFrame(videoUri), options),
  };
}
