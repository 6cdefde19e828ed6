/** Which changes may be sent now, and the revision that each names. Pure. */

import type { Photo } from '@family/core/contract';

import { byOrder, type Tables } from '../store/tables';
import type { Change, StoryChange } from '../types';
import { uploadOf } from './uploads';

function unparked(tables: Tables, isWanted: (change: Change) => unknown): Change[] {
  return [...tables.changes.values()]
    .filter((change) => isWanted(change) && !change.parked)
    .sort(byOrder);
}

/** The first unparked edit of each photo, unless it must wait for the photo's upload. */
export function readyEdits(tables: Tables): Change[] {
  const firstByPhoto = new Map<string, Change>();
  for (const edit of unparked(tables, ({ kind }) => kind !== 'upload')) {
    if (!firstByPhoto.has(edit.photoId) && !uploadOf(tables, edit.photoId))
      firstByPhoto.set(edit.photoId, edit);
  }
  return [...firstByPhoto.values()];
}

export function readyUploads(tables: Tables): Change[] {
  // A file picked again would be answered with its stored twin, which the deletion then removes.
  if (unparked(tables, ({ kind }) => kind === 'deletion').length > 0) return [];
  return unparked(tables, (change) => change.kind === 'upload' && change.staged);
}

/**
 * A text written over the story that is stored now edits the current revision, which is how a
 * second save builds on the first. Any other names an older one, or none, and so can clash.
 */
export function editedRevision({ base }: StoryChange, stored: Photo | undefined): number | null {
  if (!stored) return null;
  if (stored.story === base.story) return stored.storyRevision;
  return base.revision !== null && base.revision < stored.storyRevision ? base.revision : null;
}
