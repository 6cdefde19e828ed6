/** The JPEG segments that hold tags: EXIF, XMP, and XMP's extension for packets over 64 KB. */

const APP0 = 0xe0;
const APP1 = 0xe1;
const APP13 = 0xed;
const START_OF_SCAN = 0xda;
const XMP_HEADER = 'http://ns.adobe.com/xap/1.0/\0';
const EXTENSION_HEADER = 'http://ns.adobe.com/xmp/extension/\0';
const EXTENSION_CHUNK_BYTES = 65_400;

export const XMP_PACKET_BYTES = 65_502;

export const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);
const uint16 = (value: number): number[] => [(value >> 8) & 0xff, value & 0xff];
const uint32 = (value: number): number[] => [...uint16(value >> 16), ...uint16(value)];

function app1(header: number[], body: Uint8Array): Uint8Array[] {
  return [
    Uint8Array.from([0xff, APP1, ...uint16(2 + header.length + body.length), ...header]),
    body,
  ];
}

export function xmpSegment(packet: Uint8Array): Uint8Array[] {
  return app1([...utf8(XMP_HEADER)], packet);
}

export function xmpExtensionSegments(packet: Uint8Array, digest: string): Uint8Array[] {
  const header = [...utf8(EXTENSION_HEADER + digest), ...uint32(packet.length)];
  const parts: Uint8Array[] = [];
  for (let offset = 0; offset < packet.length; offset += EXTENSION_CHUNK_BYTES) {
    parts.push(
      ...app1(
        [...header, ...uint32(offset)],
        packet.subarray(offset, offset + EXTENSION_CHUNK_BYTES),
      ),
    );
  }
  return parts;
}

const EXIF_DIRECTORY_TAG = 0x8769;
const DATE_TIME_ORIGINAL_TAG = 0x9003;
const [ASCII_TYPE, LONG_TYPE] = [2, 4];
const [FIRST_DIRECTORY_AT, EXIF_DIRECTORY_AT, DATE_AT] = [8, 26, 44];

function oneTagDirectory(tag: number, type: number, count: number, value: number): number[] {
  return [
    ...uint16(1),
    ...uint16(tag),
    ...uint16(type),
    ...uint32(count),
    ...uint32(value),
    ...uint32(0),
  ];
}

/** An EXIF block with one tag, DateTimeOriginal, given as `YYYY:MM:DD HH:MM:SS`. */
export function exifSegment(dateTime: string): Uint8Array[] {
  const value = utf8(`${dateTime}\0`);
  const header = [
    ...utf8('Exif\0\0MM\0*'),
    ...uint32(FIRST_DIRECTORY_AT),
    ...oneTagDirectory(EXIF_DIRECTORY_TAG, LONG_TYPE, 1, EXIF_DIRECTORY_AT),
    ...oneTagDirectory(DATE_TIME_ORIGINAL_TAG, ASCII_TYPE, value.length, DATE_AT),
  ];
  return app1(header, value);
}

/** The JPEG, in parts, with these segments in place of its EXIF, XMP and IPTC. No pixel is decoded. */
export function replaceTagSegments(jpeg: Uint8Array, segments: Uint8Array[]): Uint8Array[] {
  const leading = [jpeg.subarray(0, 2)];
  const trailing: Uint8Array[] = [];
  let at = 2;
  while (jpeg[at] === 0xff && jpeg[at + 1] !== START_OF_SCAN) {
    const [, marker, high = 0, low = 0] = jpeg.subarray(at, at + 4);
    // Any marker may come after bytes of padding.
    const end = marker === 0xff ? at + 1 : at + 2 + high * 256 + low;
    if (marker !== APP1 && marker !== APP13)
      (marker === APP0 ? leading : trailing).push(jpeg.subarray(at, end));
    at = end;
  }
  return [...leading, ...segments, ...trailing, jpeg.subarray(at)];
}
