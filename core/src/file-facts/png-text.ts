/** GIMP and ImageMagick compress a PNG's tags, which the tag reader opens only asynchronously. */

import { unzlibSync } from 'fflate';

const SIGNATURE = 0x89504e47;
const SIGNATURE_BYTES = 8;
const [COMPRESSED_TEXT, PLAIN_TEXT, PIXELS] = [0x7a545874, 0x74455874, 0x49444154];
/** Length and type before the data, and a checksum after it. */
const FRAME_BYTES = 12;
const LONGEST_TEXT_BYTES = 512 * 1024;
const MOST_TEXTS = 8;

function plainTextChunk(data: Uint8Array): Uint8Array {
  const keyword = data.subarray(0, data.indexOf(0) + 1);
  const packed = data.subarray(keyword.length + 1);
  const text = unzlibSync(packed, { out: new Uint8Array(LONGEST_TEXT_BYTES) });
  const chunk = new Uint8Array(FRAME_BYTES + keyword.length + text.length);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, keyword.length + text.length);
  view.setUint32(4, PLAIN_TEXT);
  chunk.set(keyword, 8);
  chunk.set(text, 8 + keyword.length);
  return chunk;
}

/** A PNG without its pixels, and with its texts unpacked. Any other file is returned as it is. */
export function withPlainPngText(bytes: Uint8Array): Uint8Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint32(0) !== SIGNATURE) return bytes;
  const chunks = [bytes.subarray(0, SIGNATURE_BYTES)];
  let textCount = 0;
  for (let at = SIGNATURE_BYTES; at + FRAME_BYTES <= bytes.length;) {
    const type = view.getUint32(at + 4);
    const chunk = bytes.subarray(at, at + FRAME_BYTES + view.getUint32(at));
    if (type === COMPRESSED_TEXT && chunk.length < LONGEST_TEXT_BYTES && textCount++ < MOST_TEXTS) {
      chunks.push(plainTextChunk(chunk.subarray(8, -4)));
    } else if (type !== PIXELS) chunks.push(chunk);
    at += chunk.length;
  }
  const joined = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let length = 0;
  for (const chunk of chunks) {
    joined.set(chunk, length);
    length += chunk.length;
  }
  return joined;
}
