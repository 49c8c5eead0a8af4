import type { PickedMedia } from '@/domain/attachments/media';
import { createExpoMediaPicker, type MediaPicker } from '@/services/device/mediaPicker';

import { createBrowserPermission } from './permission';

/** In a browser, expo-image-picker reports durations in seconds instead of milliseconds. */
function convertDurations(items: PickedMedia[]): PickedMedia[] {
  return items.map((item) =>
    item.kind === 'video' ? { ...item, durationMs: item.durationMs * 1000 } : item,
  );
}

/** The camera and the gallery both open the browser's file dialog. */
export function createBrowserMediaPicker(): MediaPicker {
  const picker = createExpoMediaPicker();
  return {
    ...picker,
    cameraPermission: createBrowserPermission('camera'),
    canLimitRecording: false,
    recordVideo: (options) => picker.recordVideo(options).then(convertDurations),
    pickFromGallery: (options) => picker.pickFromGallery(options).then(convertDurations),
    takePendingResult: async () => [],
    deleteResults: () => undefined,
  };
}
