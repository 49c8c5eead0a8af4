import type { PickedMedia } from '@/domain/attachments/media';
import type { MediaPicker } from '@/services/device/mediaPicker';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeMediaPicker extends MediaPicker {
  cameraPermission: FakePermission;
  /** What the camera and the gallery return. Empty means that the user cancels. */
  result: PickedMedia[];
  pendingResult: PickedMedia[];
}

export function createFakeMediaPicker(): FakeMediaPicker {
  const picker: FakeMediaPicker = {
    cameraPermission: createFakePermission(),
    canLimitRecording: true,
    result: [{ kind: 'photo', uri: 'file:///cache/photo.heic' }],
    pendingResult: [],
    takePhoto: async () => picker.result,
    recordVideo: async () => picker.result,
    pickFromGallery: async () => picker.result,
    takePendingResult: async () => picker.pendingResult.splice(0),
    deleteResults() {
      picker.pendingResult = [];
    },
  };
  return picker;
}
