/** The thumbnail and the thumbhash, both from one decode. */

import sharp, { type Raw } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const THUMB_SHORT_EDGE_PIXELS = 320;
const THUMB_QUALITY = 78;
const HASHED_EDGE_PIXELS = 32;

export interface Previews {
  thumb: Buffer;
  thumbhash: string;
}

/** A thumbhash keeps only a few broad waves, so evenly spread pixels serve as well as a resize. */
function thumbhashOf(pixels: Buffer, { width, height, channels }: Raw): string {
  const scale = HASHED_EDGE_PIXELS / Math.max(width, height);
  const [columns, rows] = [Math.ceil(width * scale), Math.ceil(height * scale)];
  const rgba = new Uint8Array(columns * rows * 4).fill(0xff);
  for (let index = 0; index < columns * rows; index++) {
    const x = Math.floor((((index % columns) + 0.5) * width) / columns);
    const y = Math.floor(((Math.floor(index / columns) + 0.5) * height) / rows);
    const from = (y * width + x) * channels;
    for (let colour = 0; colour < 3; colour++)
      rgba[index * 4 + colour] = pixels[from + colour] ?? 0;
  }
  return Buffer.from(rgbaToThumbHash(columns, rows, rgba)).toString('base64');
}

/** Only a decode finds damage inside a scan, so this doubles as the check. */
export async function previewsOf(jpeg: Buffer): Promise<Previews> {
  const { data, info } = await sharp(jpeg, { failOn: 'warning' })
    .resize(THUMB_SHORT_EDGE_PIXELS, THUMB_SHORT_EDGE_PIXELS, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumb = await sharp(data, { raw: info }).jpeg({ quality: THUMB_QUALITY }).toBuffer();
  return { thumb, thumbhash: thumbhashOf(data, info) };
}
