/** The first step for a picked file: is it a photo, which one, and what does it say about itself? */

import { limits } from '@family/core';
import { imageDimensionsFromData } from 'image-dimensions';

import type { ParkReason, Upload, UploadFacts } from '@/features/library';
import { today } from '@/lib/today';
import type { ImageFormat, Originals, Source } from '@/platform/picking.types';
import { loadTagReader, type TagReader } from '@/platform/tag-reader';

import { reasonFor } from './failure';
import { formatOf, looksLikePhoto } from './file-kind';

export interface ReadSource extends Source {
  format?: ImageFormat;
}

export type Reading =
  | { kind: 'photo'; sourceHash: string; facts: UploadFacts; source: ReadSource }
  | { kind: 'failed'; reason: ParkReason; source: ReadSource }
  | { kind: 'skipped' };

export const sourceOf = ({ source }: { source: unknown }): ReadSource => source as ReadSource;

async function read(
  upload: Upload,
  originals: Originals,
  { readFileFacts }: TagReader,
): Promise<Reading> {
  const { photoId, fileName } = upload;
  const original = await originals.open(photoId, sourceOf(upload), 'read');
  const source = { ...sourceOf(upload), ...(original && { byteCount: original.byteCount }) };
  const refuse = (reason: ParkReason): Reading =>
    looksLikePhoto(fileName) ? { kind: 'failed', reason, source } : { kind: 'skipped' };

  if (!original) return refuse('source_gone');
  if (original.byteCount > limits.pickedFileBytes) return refuse('file_too_large');
  const { bytes, sha256 } = await original.read();
  const format = formatOf(bytes);
  if (!format) return refuse('not_a_photo');
  // Checked before decoding: a small file can unpack into more memory than the device has.
  const size = imageDimensionsFromData(bytes);
  if (size && size.width * size.height > limits.pickedFilePixels)
    return { kind: 'failed', reason: 'too_many_pixels', source };

  const libraryTime = await original.libraryTime();
  const facts = readFileFacts({ bytes, fileName, libraryTime, today: today() });
  return { kind: 'photo', sourceHash: sha256, facts, source: { ...source, format } };
}

/** Rejects only when the tag reader cannot be fetched. */
export async function readPick(upload: Upload, originals: Originals): Promise<Reading> {
  return read(upload, originals, await loadTagReader()).catch((error: unknown) => ({
    kind: 'failed',
    reason: reasonFor(error),
    source: sourceOf(upload),
  }));
}
