/** Makes an upright JPEG without tags, no larger than the server takes and never enlarged. */

import { limits } from '@family/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { JPEG_QUALITY } from './jpeg-quality';
import type { ImageFormat, Shrunk } from './picking.types';

/** A cheap phone has memory for one decoded photo. */
export const SHRINKS_AT_ONCE: number = 1;

/** A browser fetches its shrinker here. A phone has it built in. */
export const prepareShrinking = (): void => undefined;

/** When the disk fills, Android's encoder reports success and leaves a JPEG without its end marker. */
async function requireWhole(file: File): Promise<void> {
  const [marker, kind] = (await file.bytes()).subarray(-2);
  if (marker === 0xff && kind === 0xd9) return;
  file.delete();
  throw new Error('No space left for the shrunk photo');
}

type Shrink = (image: string | Blob, format: ImageFormat) => Promise<Shrunk>;

export const shrink: Shrink = async (image) => {
  const edge = limits.uploadEdgePixels;
  const context = ImageManipulator.manipulate(image as string, { maxWidth: edge, maxHeight: edge });
  try {
    const decoded = await context.renderAsync();
    const { uri, width, height } = await decoded
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => decoded.release());
    if (Platform.OS === 'android') await requireWhole(new File(uri));
    return { image: uri, width, height };
  } finally {
    context.release();
  }
};
