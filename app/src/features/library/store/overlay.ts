/** Lays a photo's waiting changes over the server's record of it. */

import { applyDateEdit, dateEditClashes, placeOf, shownDate, takenDate } from '@family/core';
import type { Photo } from '@family/core/contract';

import type { Change, LibraryPhoto, Upload } from '../types';

type Described = Omit<
  LibraryPhoto,
  'shown' | 'place' | 'storyUnsent' | 'dateConflict' | 'deleteRefused'
>;

function fromStored(photo: Photo): Described {
  const { url, thumbUrl, thumbhash } = photo;
  return { ...photo, remote: { url, thumbUrl, thumbhash }, uploadFailure: null };
}

function fromUpload(upload: Upload, isSending: boolean): Described {
  const { photoId, addedAt, addedOn, fileName, albumName, facts, staged, parked } = upload;
  const doubted = facts?.needsDate ?? true;
  return {
    id: photoId,
    addedAt,
    addedOn,
    fileName,
    albumName,
    pickOrder: upload.order,
    sourceHash: upload.sourceHash ?? null,
    fileDate: facts?.fileDate ?? null,
    takenAt: facts?.takenAt ?? null,
    takenAtPrecision: facts?.takenAtPrecision ?? null,
    needsDate: doubted && !facts?.takenAt,
    fileDateDoubted: doubted,
    width: staged?.width ?? 0,
    height: staged?.height ?? 0,
    remote: null,
    uploadState: parked ? 'failed' : isSending ? 'uploading' : 'pending',
    uploadFailure: parked ?? null,
    story: facts?.caption ?? null,
    storyRevision: null,
    storyConflicts: [],
  };
}

/** Undefined when there is nothing to show: the photo is deleted, or its file is not read yet. */
export function overlay(
  stored: Photo | undefined,
  changes: readonly Change[],
  isSending = false,
): LibraryPhoto | undefined {
  const upload = changes.find((change) => change.kind === 'upload');
  const described = stored
    ? fromStored(stored)
    : upload && (upload.facts || upload.parked)
      ? fromUpload(upload, isSending)
      : undefined;
  if (!described) return undefined;

  const waiting: Pick<LibraryPhoto, 'storyUnsent' | 'dateConflict' | 'deleteRefused'> = {
    storyUnsent: false,
    dateConflict: null,
    deleteRefused: false,
  };
  for (const change of changes) {
    if (change.kind === 'deletion') {
      if (!change.parked) return undefined;
      waiting.deleteRefused = true;
    } else if (change.kind === 'date') {
      if (change.parked) waiting.dateConflict = { mine: takenDate(change.edit) };
      else if (!dateEditClashes(described, change.edit))
        Object.assign(described, applyDateEdit(described, change.edit));
    } else if (change.kind === 'story') {
      described.story = change.story;
      described.storyConflicts = described.storyConflicts.filter(
        ({ id }) => !change.settles.includes(id),
      );
      waiting.storyUnsent = true;
    }
  }
  const shown = shownDate(described);
  return Object.assign(described, waiting, { shown, place: placeOf(shown) });
}
