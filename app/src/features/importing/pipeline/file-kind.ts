/** What a picked file is, by its content. Android names HEIC copies `.jpeg`, and people rename files. */

import type { ImageFormat } from '@/platform/picking.types';

const signatures: [ImageFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  // AVIF shares the container, and the general brand `mif1`, but not the codec.
  ['heic', /^.{4}ftyp(?!.*avi[fs])(hei[cxms]|hev[cx]|m[is]f1)/s],
];

const PICTURE_NAME = /^[^.].*\.(jpe?g|jfif|png|webp|hei[cf]|avif|gif|bmp|tiff?|dng)$/i;

export function formatOf(bytes: Uint8Array): ImageFormat | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 32));
  return signatures.find(([, signature]) => signature.test(start))?.[0];
}

/** A file that a person takes for a photo fails by name. Thumbs.db and a Mac's `._` twins are only counted. */
export function looksLikePhoto(fileName: string | null): boolean {
  return fileName === null || PICTURE_NAME.test(fileName);
}
