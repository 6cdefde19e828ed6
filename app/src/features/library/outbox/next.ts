/** Which changes may be sent now, and the revision that each names. Pure. */

import type { Photo } from '@family/core/contract';

import { changesByPhoto, type Tables } from '../store/tables';
import type { Change, StoryChange } from '../types';

/** The first unparked change of each photo, unless it must wait for the photo's upload. */
export function readyChanges(tables: Tables, busyPhotoIds: ReadonlySet<string>): Change[] {
  const ready: Change[] = [];
  let hasDeletion = false;
  for (const [photoId, changes] of changesByPhoto(tables)) {
    hasDeletion ||= changes.some((change) => change.kind === 'deletion' && !change.parked);
    const next =
      changes.find((change) => change.kind === 'upload') ??
      changes.find((change) => !change.parked);
    if (!next || next.parked || busyPhotoIds.has(photoId)) continue;
    if (next.kind !== 'upload' || next.staged) ready.push(next);
  }
  // A file picked again would be answered with its stored twin, which the deletion then removes.
  return hasDeletion ? ready.filter((change) => change.kind !== 'upload') : ready;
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
