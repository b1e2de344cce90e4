import type { PictureRef } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

// Small enough to upload within the request timeout on a weak connection, and large enough to read an ID card.
const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.6;

async function encodeJpeg(image: ImageRef): Promise<string> {
  const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  // saveAsync always writes a file. Deleting its directory also removes one that a killed process left there.
  new File(uri).parentDirectory.delete();
  if (!base64) {
    throw new Error('saveAsync returned no base64');
  }
  return base64;
}

/** Resolves with `picture` as a reduced JPEG in base64, and releases its native bitmaps. */
export async function encodeIdPhoto(picture: PictureRef): Promise<string> {
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(picture.width, picture.height));
  const context = ImageManipulator.manipulate(picture);
  try {
    const image = await context.resize({ width: Math.round(picture.width * scale) }).renderAsync();
    return await encodeJpeg(image).finally(() => image.release());
  } finally {
    context.release();
    picture.release();
  }
}
