/** Writes a photo's date and story into its JPEG, for other programs and for `readFileFacts`. */

import { isoDate } from '../dates/partial-date';
import type { WallClock } from '../dates/wall-clock';
import {
  exifSegment,
  replaceTagSegments,
  utf8,
  XMP_PACKET_BYTES,
  xmpExtensionSegments,
  xmpSegment,
} from './jpeg-segments';
import { standardDate, xmlSafe, type OwnRecord } from './own-record';

export interface TaggedPhoto extends Omit<OwnRecord, 'story'> {
  story: string | null;
}

/** XMP names a packet's extension by its MD5, in hex. Core has no hashes of its own. */
type Md5 = (bytes: Uint8Array) => string;

const NAMESPACES = Object.entries({
  dc: 'http://purl.org/dc/elements/1.1/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  xmpNote: 'http://ns.adobe.com/xmp/note/',
  family: 'urn:family-memorial-photo:xmp:1/',
})
  .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
  .join(' ');

/** EXIF demands a time. Noon keeps the day in programs that shift it between zones. */
const UNKNOWN_TIME = '12:00:00';

/** Parsers would turn the other line ends into a plain line feed. */
function escaped(text: string): string {
  return xmlSafe(text).replace(
    /[&<>\r\u0085\u2028]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

const element = (name: string, content: string): string => `<${name}>${content}</${name}>`;

function xmpDocument(properties: string): string {
  return (
    '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
    `<rdf:Description rdf:about="" ${NAMESPACES}>${properties}</rdf:Description></rdf:RDF></x:xmpmeta>`
  );
}

function xmpPacket(properties: string): Uint8Array {
  return utf8(
    `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>\n${xmpDocument(properties)}\n<?xpacket end="w"?>`,
  );
}

function storyAndRecord({
  takenAt,
  takenAtPrecision,
  fileDate,
  fileDateDoubted,
  story,
}: TaggedPhoto): string {
  const record: OwnRecord = { takenAt, takenAtPrecision, fileDate, fileDateDoubted };
  if (story && xmlSafe(story) !== story) record.story = story;
  const json = JSON.stringify(record).replace(
    /[\ufffe\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16)}`,
  );
  const description = story
    ? element(
        'dc:description',
        element('rdf:Alt', `<rdf:li xml:lang="x-default">${escaped(story)}</rdf:li>`),
      )
    : '';
  return description + element('family:FamilyPhotoRecord', escaped(json));
}

function xmpSegments(photo: TaggedPhoto, date: WallClock | null, md5: Md5): Uint8Array[] {
  const created = date
    ? element(
        'photoshop:DateCreated',
        isoDate(date) + (date.precision === 'day' && date.time ? `T${date.time}` : ''),
      )
    : '';
  const rest = storyAndRecord(photo);
  const whole = xmpPacket(created + rest);
  if (whole.length <= XMP_PACKET_BYTES) return xmpSegment(whole);
  const extension = utf8(xmpDocument(rest));
  const digest = md5(extension).toUpperCase();
  return [
    ...xmpSegment(xmpPacket(created + element('xmpNote:HasExtendedXMP', digest))),
    ...xmpExtensionSegments(extension, digest),
  ];
}

/** The tagged JPEG in parts, which share the bytes of `jpeg`. */
export function withOwnTags(jpeg: Uint8Array, photo: TaggedPhoto, md5: Md5): Uint8Array[] {
  const date = standardDate(photo);
  // EXIF has no partial dates: there, 1970 would become 1 January.
  const exif =
    date?.precision === 'day'
      ? exifSegment(`${date.date.replaceAll('-', ':')} ${date.time ?? UNKNOWN_TIME}`)
      : [];
  return replaceTagSegments(jpeg, [...exif, ...xmpSegments(photo, date, md5)]);
}
