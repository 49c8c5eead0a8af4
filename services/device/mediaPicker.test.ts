import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createExpoMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker');

const expoPicker = jest.mocked(ImagePicker);
const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
const { Medium, VGA640x480 } = ImagePicker.UIImagePickerControllerQualityType;
const { MediumQuality, H264_960x540 } = ImagePicker.VideoExportPreset;
const picker = createExpoMediaPicker();
const photoAsset = { type: 'image', uri: 'file:///a.heic', width: 4032, height: 3024 } as const;

function buildPermission(status: ImagePicker.PermissionStatus) {
  return { status, granted: status === GRANTED, canAskAgain: true, expires: 'never' as const };
}

beforeEach(() => {
  jest.restoreAllMocks();
  expoPicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expoPicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

describe('options', () => {
  it('opens the camera for a photo without compressing it a first time', async () => {
    await picker.takePhoto();

    expect(expoPicker.launchCameraAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'] });
  });

  it.each([
    [false, VGA640x480],
    [true, Medium],
  ])('records at most 60 s with dataSaver=%s', async (dataSaver, expectedQuality) => {
    await picker.recordVideo({ dataSaver });

    expect(expoPicker.launchCameraAsync).toHaveBeenLastCalledWith({
      mediaTypes: ['videos'],
      videoMaxDuration: 60,
      videoQuality: expectedQuality,
    });
  });

  it.each([
    [false, H264_960x540],
    [true, MediumQuality],
  ])('limits the gallery selection with dataSaver=%s', async (dataSaver, expectedPreset) => {
    await picker.pickFromGallery({ maxCount: 3, dataSaver });

    expect(expoPicker.launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      selectionLimit: 3,
      videoExportPreset: expectedPreset,
    });
  });

  it('can limit a recording only on iOS', () => {
    expect(picker.canLimitRecording).toBe(Platform.OS === 'ios');
  });
});

describe('results', () => {
  it('maps a cancellation to an empty array', async () => {
    expect(await picker.takePhoto()).toEqual([]);
  });

  it('maps photos and videos in selection order', async () => {
    const videoFields = { uri: 'file:///b.mov', mimeType: 'video/quicktime' };
    expoPicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [photoAsset, { ...photoAsset, ...videoFields, type: 'video', duration: 12_400 }],
    });

    expect(await picker.pickFromGallery({ maxCount: 5, dataSaver: false })).toEqual([
      { kind: 'photo', uri: photoAsset.uri },
      { kind: 'video', durationMs: 12_400, ...videoFields },
    ]);
  });

  it('maps a pending result', async () => {
    expoPicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [photoAsset] });

    expect(await picker.takePendingResult()).toEqual([{ kind: 'photo', uri: photoAsset.uri }]);
  });

  it('maps the absence of a pending result to an empty array', async () => {
    expoPicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await picker.takePendingResult()).toEqual([]);
  });

  it('rejects when the pending result is an error', async () => {
    expoPicker.getPendingResultAsync.mockResolvedValue({ code: 'E_READ', message: 'no file' });

    await expect(picker.takePendingResult()).rejects.toThrow('code=E_READ');
  });
});

describe('after the process is killed, when Expo has no pending result', () => {
  function createCameraFile(content: string) {
    const file = new File(Paths.cache, 'ImagePicker', 'capture.jpg');
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file.uri;
  }

  beforeEach(() => {
    expoPicker.getPendingResultAsync.mockResolvedValue(null);
  });

  it('recovers the photo that the camera app wrote', async () => {
    const uri = createCameraFile('jpeg');

    expect(await picker.takePendingResult()).toEqual([{ kind: 'photo', uri }]);
  });

  it('ignores the empty file of a cancelled capture', async () => {
    createCameraFile('');

    expect(await picker.takePendingResult()).toEqual([]);
  });

  it('recovers nothing after deleteResults', async () => {
    createCameraFile('jpeg');

    picker.deleteResults();

    expect(await picker.takePendingResult()).toEqual([]);
  });
});

describe('camera permission', () => {
  it.each([GRANTED, DENIED])('returns the status %s from the prompt', async (status) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    expoPicker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission(status));

    expect(await picker.cameraPermission.request()).toBe(status);
  });

  it('also requires the storage permission below Android API level 29', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
    expoPicker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission(GRANTED));
    expoPicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(buildPermission(DENIED));

    const expectedStatus = Platform.OS === 'android' ? 'denied' : 'granted';
    expect(await picker.cameraPermission.request()).toBe(expectedStatus);
  });
});
