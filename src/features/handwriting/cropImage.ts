import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from '@/services/mediaPicker';

import type { Rectangle, Size } from './strokes';

/** Crops a PNG of the whole `sheet` to `bounds`. Both are in points, and the PNG has the screen's pixel density. */
export async function cropImage(uri: string, sheet: Size, bounds: Rectangle): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  const sheetImage = await context.renderAsync();
  const scale = Math.min(sheetImage.width / sheet.width, sheetImage.height / sheet.height);
  // Rounding down keeps the rectangle inside the image, as Android requires.
  const toPixels = (points: number) => Math.floor(points * scale);
  context.crop({
    originX: toPixels(bounds.x),
    originY: toPixels(bounds.y),
    width: toPixels(bounds.width),
    height: toPixels(bounds.height),
  });
  const inkImage = await context.renderAsync();
  const file = await inkImage.saveAsync({ format: SaveFormat.PNG });
  [sheetImage, inkImage, context].forEach((nativeObject) => nativeObject.release());
  return file;
}
