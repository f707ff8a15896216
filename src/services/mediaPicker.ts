import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_PHOTO_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.85;
const MS_PER_SECOND = 1000;

export type MediaSource = 'library' | 'camera';

/** A temporary file in the OS cache. */
export interface PickedFile {
  uri: string;
  width: number;
  height: number;
}

export interface PickedVideo extends PickedFile {
  durationSeconds: number;
}

export class CameraPermissionError extends Error {}

/** Both methods reject with CameraPermissionError if the camera is denied. The library picker needs no permission. */
export interface MediaPicker {
  /** Returns upright JPEG files of at most 2,560 pixels a side, or none if the user cancels. */
  pickPhotos(source: MediaSource, maxCount: number): Promise<PickedFile[]>;
  pickVideo(source: MediaSource, maxSeconds: number): Promise<PickedVideo | null>;
}

async function launchPicker(source: MediaSource, options: ImagePicker.ImagePickerOptions) {
  if (source === 'library') return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError('camera permission is denied');
  return (await ImagePicker.launchCameraAsync(options)).assets ?? [];
}

async function convertToJpeg(uri: string): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the orientation applied, which the size from the picker can lack.
  let image = await context.renderAsync();
  const scale = MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height);
  if (scale < 1) {
    context.resize({ width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) });
    image.release();
    image = await context.renderAsync();
  }
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return file;
}

export const expoMediaPicker: MediaPicker = {
  async pickPhotos(source, maxCount) {
    const assets = await launchPicker(source, {
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // iOS otherwise returns the original file, and ImageManipulator rejects a 10-bit HEIC such as an HDR screenshot.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const photos: PickedFile[] = [];
    // In sequence, because each decoded 12-megapixel photo takes 48 MB.
    for (const { uri } of assets) photos.push(await convertToJpeg(uri));
    return photos;
  },
  async pickVideo(source, maxSeconds) {
    const [asset] = await launchPicker(source, {
      mediaTypes: ['videos'],
      // 0 would mean no limit.
      videoMaxDuration: Math.max(1, Math.floor(maxSeconds)),
      // These compress on iOS. Android's picker has no equivalent.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
      videoQuality: ImagePicker.UIImagePickerControllerQualityType.High,
    });
    if (!asset) return null;
    const { uri, width, height, duration } = asset;
    return { uri, width, height, durationSeconds: (duration ?? 0) / MS_PER_SECOND };
  },
};
