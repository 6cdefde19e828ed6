/** The steps of a picked photo, from its first record to its receipt. Pure. */

import { changesOf, drop, putChange, type Stamp, type Tables, type Write } from '../store/tables';
import type { PickedPhoto, Upload } from '../types';
import { moveWork, strandTexts } from './departures';

export type UploadProgress = Partial<
  Pick<Upload, 'facts' | 'sourceHash' | 'staged' | 'parked' | 'source' | 'attempted'>
>;

export function uploadOf(tables: Tables, photoId: string): Upload | undefined {
  const change = tables.changes.get(photoId);
  return change?.kind === 'upload' ? change : undefined;
}

export function addUploads(
  stamp: Stamp,
  picked: readonly PickedPhoto[],
  added: Pick<Upload, 'addedAt' | 'addedOn'>,
): Write[] {
  return picked.map((photo) =>
    putChange({ ...photo, ...added, kind: 'upload', id: photo.photoId, order: stamp().order }),
  );
}

export function updateUpload(tables: Tables, photoId: string, progress: UploadProgress): Write[] {
  const upload = uploadOf(tables, photoId);
  return upload ? [putChange({ ...upload, ...progress })] : [];
}

/** Ends an upload as the photo `storedId`, which is another's when the file was already here. */
export function finishUpload(tables: Tables, photoId: string, storedId: string): Write[] {
  const upload = uploadOf(tables, photoId);
  if (!upload) return [];
  const { batchId, source } = upload;
  const isNew = storedId === photoId;
  return [
    {
      table: 'receipts',
      key: photoId,
      value: { batchId, source, photoId: storedId, outcome: isNew ? 'added' : 'already_here' },
    },
    ...(isNew ? [drop('changes', photoId)] : moveWork(tables, photoId, storedId)),
  ];
}

/** Takes uploads out of line, and keeps what was typed for them as drafts. */
export function discardUploads(tables: Tables, stamp: Stamp, photoIds: readonly string[]): Write[] {
  return photoIds.flatMap((photoId) => {
    const upload = uploadOf(tables, photoId);
    if (!upload) return [];
    const changes = changesOf(tables, photoId);
    const seenStory = upload.facts?.caption ?? null;
    return [
      ...strandTexts(changes),
      ...(upload.attempted
        ? [putChange({ ...stamp(), kind: 'deletion', photoId, seenStory, seenConflictCount: 0 })]
        : []),
      ...changes.map(({ id }) => drop('changes', id)),
    ];
  });
}
