/** Removes a JPEG's metadata without touching its pixels, by keeping only what a decoder needs. */

import { Refusal } from '../../infra/refusal';

const MARK = 0xff;
const START_OF_IMAGE = Buffer.from([MARK, 0xd8]);
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const JFIF = 0xe0;
const ADOBE = 0xee;
/** Far more than any encoder writes; it bounds the work that a crafted file can ask for. */
const MOST_SEGMENTS = 1000;

/** Frame headers and Huffman tables, then scans, quantisation tables and restart intervals. */
const isImageData = (marker: number): boolean =>
  (marker >= 0xc0 && marker <= 0xcf) || (marker >= 0xda && marker <= 0xdd);

export const damaged = (): Refusal =>
  new Refusal('image_damaged', 'The JPEG is damaged or cut short.');

/** In a scan, 0xff is followed by a stuffed zero or a restart marker. Anything else ends it. */
function endOfScan(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(MARK, from); at >= 0; at = jpeg.indexOf(MARK, at + 1)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && next !== MARK && (next < 0xd0 || next > 0xd7)) return at;
  }
  throw damaged();
}

/** These two headers say how colours are coded. Each is rebuilt, so nothing can ride along in it. */
function colourHeader(marker: number, segment: Buffer): Buffer | null {
  const name = segment.toString('latin1', 4, 9);
  if (marker === JFIF && name === 'JFIF\0') {
    return Buffer.from([MARK, JFIF, 0, 16, ...Buffer.from(name), 1, 1, 0, 0, 1, 0, 1, 0, 0]);
  }
  if (marker === ADOBE && name === 'Adobe') {
    const transform = segment[15] ?? 0;
    return Buffer.from([MARK, ADOBE, 0, 14, ...Buffer.from(name), 0, 100, 0, 0, 0, 0, transform]);
  }
  return null;
}

/** Whatever follows the image, such as a motion photo's video with its own tags, is dropped too. */
export function withoutMetadata(jpeg: Buffer): Buffer {
  if (!START_OF_IMAGE.equals(jpeg.subarray(0, 2))) {
    throw new Refusal('not_a_jpeg', 'The file is not a JPEG.');
  }
  const kept: Buffer[] = [START_OF_IMAGE];
  let at = START_OF_IMAGE.length;
  for (let count = 0; count < MOST_SEGMENTS && jpeg[at] === MARK; count++) {
    while (jpeg[at + 1] === MARK) at++;
    const marker = jpeg[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    if (at + 4 > jpeg.length) break;

    const headerEnd = at + 2 + jpeg.readUInt16BE(at + 2);
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, headerEnd) : headerEnd;
    const segment = jpeg.subarray(at, end);
    const needed = isImageData(marker) ? segment : colourHeader(marker, segment);
    if (needed) kept.push(needed);
    at = end;
  }
  throw damaged();
}
