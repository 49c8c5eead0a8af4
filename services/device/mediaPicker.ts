import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { MAX_VIDEO_DURATION_SEC, type PickedMedia } from '@/domain/attachments/media';

import { createExpoPermission, type Permission } from './permission';

/** The system's camera and gallery. Each call resolves to an empty array if the user cancels. */
export interface MediaPicker {
  cameraPermission: Permission;
  /** False where `recordVideo` can enforce neither the duration limit nor the size limit. */
  canLimitRecording: boolean;
  takePhoto(): Promise<PickedMedia[]>;
  recordVideo(options: { dataSaver: boolean }): Promise<PickedMedia[]>;
  /** Needs no permission. Some Android galleries ignore `maxCount`. */
  pickFromGallery(options: { maxCount: number; dataSaver: boolean }): Promise<PickedMedia[]>;
  /** Returns the result of a call during which Android destroyed the app's activity or process. */
  takePendingResult(): Promise<PickedMedia[]>;
  /** Deletes the picker's copies of past results, so that none is mistaken for a pending one. */
  deleteResults(): void;
}

function mapAsset({ type, uri, duration, mimeType }: ImagePicker.ImagePickerAsset): PickedMedia {
  return type === 'video'
    ? { kind: 'video', uri, durationMs: duration ?? 0, mimeType }
    : { kind: 'photo', uri };
}

function mapResult(result: ImagePicker.ImagePickerResult): PickedMedia[] {
  return result.canceled ? [] : result.assets.map(mapAsset);
}

function listResultFiles(): File[] {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/**
 * Expo saves a pending request in the activity's `onDestroy`, which Android skips when it kills the
 * process for memory. The camera app still writes the photo to the empty file that it was given.
 */
function findUndeliveredPhoto(): PickedMedia[] {
  const [newestFile] = listResultFiles()
    .filter((file) => file.extension === '.jpg' && file.size > 0)
    .sort((first, second) => (second.lastModified ?? 0) - (first.lastModified ?? 0));
  return newestFile ? [{ kind: 'photo', uri: newestFile.uri }] : [];
}

/** Below Android 10 (API level 29), the picker's camera also needs to write to external storage. */
function needsStoragePermission(): boolean {
  return Platform.OS === 'android' && Platform.Version < 29;
}

async function getCameraPermission(): Promise<ImagePicker.PermissionResponse> {
  const camera = await ImagePicker.getCameraPermissionsAsync();
  return camera.granted && needsStoragePermission()
    ? ImagePicker.getMediaLibraryPermissionsAsync(true)
    : camera;
}

async function requestCameraPermission(): Promise<ImagePicker.PermissionResponse> {
  const camera = await ImagePicker.requestCameraPermissionsAsync();
  return camera.granted && needsStoragePermission()
    ? ImagePicker.requestMediaLibraryPermissionsAsync(true)
    : camera;
}

export function createExpoMediaPicker(): MediaPicker {
  return {
    cameraPermission: createExpoPermission(getCameraPermission, requestCameraPermission),
    canLimitRecording: Platform.OS !== 'android',

    takePhoto: () => ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }).then(mapResult),

    recordVideo({ dataSaver }) {
      const { Medium, VGA640x480 } = ImagePicker.UIImagePickerControllerQualityType;
      return ImagePicker.launchCameraAsync({
        mediaTypes: ['videos'],
        videoMaxDuration: MAX_VIDEO_DURATION_SEC,
        // The higher presets reach the size limit before the duration limit.
        videoQuality: dataSaver ? Medium : VGA640x480,
      }).then(mapResult);
    },

    pickFromGallery({ maxCount, dataSaver }) {
      const { MediumQuality, H264_960x540 } = ImagePicker.VideoExportPreset;
      return ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
        // iOS only. Its default passes HEVC through, which older Android phones cannot play.
        videoExportPreset: dataSaver ? MediumQuality : H264_960x540,
      }).then(mapResult);
    },

    async takePendingResult() {
      const result = await ImagePicker.getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`read pending picker result: code=${result.code}: ${result.message}`);
      }
      return result ? mapResult(result) : findUndeliveredPhoto();
    },

    deleteResults: () => listResultFiles().forEach((file) => file.delete()),
  };
}
