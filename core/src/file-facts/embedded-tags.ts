/** The tags of a JPEG, PNG, WebP or HEIC that matter here, as plain text. */

import { DOMParser } from '@xmldom/xmldom';
import { loadView } from 'exifreader';

import { withPlainPngText } from './png-text';

export interface EmbeddedTags {
  /** When the picture was taken, in order of trust. */
  originalDates: string[];
  /** When the file was made or changed, in order of trust. */
  otherDates: string[];
  captions: string[];
  make: string;
  model: string;
  software: string;
  ownRecord: string;
}

type TagGroup = Partial<Record<string, { value?: unknown; description?: unknown }>>;
type TagGroups = Partial<Record<'exif' | 'xmp' | 'iptc' | 'png', TagGroup>>;

/** Hermes has no DOMParser. Broken XMP is common, and is not worth a line in the log. */
const domParser = new DOMParser({ errorHandler: () => undefined });

const includeTags = { exif: true, xmp: true, iptc: true, png: true };

function tagGroups(file: Uint8Array): TagGroups {
  try {
    const bytes = withPlainPngText(file);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return loadView(view, { expanded: true, includeTags, domParser }) as TagGroups;
  } catch {
    // Whether the picture itself can be read is for the decoder to say.
    return {};
  }
}

function text(group: TagGroup | undefined, name: string): string {
  const tag = group?.[name];
  // XMP can hold one text in several languages, with the default first.
  const first: unknown = Array.isArray(tag?.value) ? tag.value[0] : undefined;
  const value = first instanceof Object && 'value' in first ? first.value : tag?.description;
  return typeof value === 'string' ? value : '';
}

/** The EXIF orientation, from 1 (upright) to 8. */
export function readOrientation(bytes: Uint8Array): number {
  const value = Number(tagGroups(bytes).exif?.Orientation?.value);
  return value >= 1 && value <= 8 ? value : 1;
}

export function embeddedTags(bytes: Uint8Array): EmbeddedTags {
  const { exif, xmp, iptc, png } = tagGroups(bytes);
  return {
    originalDates: [
      text(exif, 'DateTimeOriginal'),
      text(xmp, 'DateTimeOriginal'),
      text(xmp, 'DateCreated'),
      `${text(iptc, 'Date Created')} ${text(iptc, 'Time Created')}`,
    ],
    otherDates: [
      text(exif, 'DateTimeDigitized'),
      text(xmp, 'CreateDate'),
      text(png, 'Creation Time'),
      text(exif, 'DateTime'),
      text(xmp, 'ModifyDate'),
    ],
    captions: [
      text(xmp, 'description'),
      text(iptc, 'Caption/Abstract'),
      text(exif, 'ImageDescription'),
      text(png, 'Description'),
      text(exif, 'XPComment'),
    ],
    make: text(exif, 'Make'),
    model: text(exif, 'Model'),
    software: text(exif, 'Software') || text(xmp, 'CreatorTool'),
    ownRecord: text(xmp, 'FamilyPhotoRecord'),
  };
}
