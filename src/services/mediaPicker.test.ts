import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError, expoMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => require('@test/fakeImageManipulator'));

const CANCELLED = { canceled: true, assets: null };

function pickFromLibrary(...assets) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

it.each([
  ['4032x3024', 2560, 1920],
  ['3024x4032', 1920, 2560],
  ['400x300', 400, 300],
])('converts a %s HEIC photo to a JPEG of %i by %i', async (size, width, height) => {
  pickFromLibrary({ uri: `file:///${size}.heic` });

  expect(await expoMediaPicker.pickPhotos('library', 9)).toEqual([{ uri: 'file:///saved.jpeg', width, height }]);
});

it('limits the selection to the free photo count', async () => {
  pickFromLibrary();

  await expoMediaPicker.pickPhotos('library', 4);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
  );
});

it('asks the library for a representation that ImageManipulator can decode', async () => {
  pickFromLibrary();

  await expoMediaPicker.pickPhotos('library', 1);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

it('returns nothing when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  expect(await expoMediaPicker.pickPhotos('library', 9)).toEqual([]);
  expect(await expoMediaPicker.pickVideo('library', 60)).toBeNull();
});

it('rejects without opening the camera when permission is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(expoMediaPicker.pickPhotos('camera', 1)).rejects.toBeInstanceOf(CameraPermissionError);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('converts the duration of a video from milliseconds', async () => {
  pickFromLibrary({ uri: 'file:///clip.mov', width: 720, height: 1280, duration: 60_030 });

  expect((await expoMediaPicker.pickVideo('library', 60)).durationSeconds).toBe(60.03);
});

it.each([
  [20.7, 20],
  [0.4, 1],
])('stops the camera with %f free seconds after %i', async (maxSeconds, videoMaxDuration) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);

  await expoMediaPicker.pickVideo('camera', maxSeconds);

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(expect.objectContaining({ videoMaxDuration }));
});
