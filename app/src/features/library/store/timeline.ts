/** The photos in order, updated for the few that changed and never sorted whole again. */

import { newestFirst, sectionsOf, type Section } from '@family/core';

import type { LibraryPhoto } from '../types';
import { overlay } from './overlay';
import { changesByPhoto, type Tables } from './tables';

export interface Timeline {
  /** Newest first. */
  photos: readonly LibraryPhoto[];
  sections: readonly Section<LibraryPhoto>[];
  /** Changed in place: select single photos from it, never the map. */
  byId: Map<string, LibraryPhoto>;
}

const FIRST_SCREEN_PHOTOS = 30;

export const emptyTimeline = (): Timeline => ({ photos: [], sections: [], byId: new Map() });

export function updateTimeline(
  timeline: Timeline,
  tables: Tables,
  photoIds: ReadonlySet<string>,
  sendingIds: ReadonlySet<string>,
): Timeline {
  if (photoIds.size === 0) return timeline;
  const { byId } = timeline;
  const changes = changesByPhoto(tables);
  const outdated = new Set<LibraryPhoto | undefined>();
  const fresh: LibraryPhoto[] = [];
  for (const id of photoIds) {
    outdated.add(byId.get(id));
    const photo = overlay(tables.photos.get(id), changes.get(id) ?? [], sendingIds.has(id));
    if (photo) {
      byId.set(id, photo);
      fresh.push(photo);
    } else byId.delete(id);
  }
  const photos = merge(
    timeline.photos.filter((photo) => !outdated.has(photo)),
    fresh.sort(newestFirst),
  );
  return { photos, sections: sectionsOf(photos), byId };
}

function merge(kept: readonly LibraryPhoto[], fresh: readonly LibraryPhoto[]): LibraryPhoto[] {
  const merged: LibraryPhoto[] = [];
  let taken = 0;
  for (const photo of kept) {
    for (let next = fresh[taken]; next && newestFirst(next, photo) < 0; next = fresh[++taken])
      merged.push(next);
    merged.push(photo);
  }
  return merged.concat(fresh.slice(taken));
}

/** A tile needs to know only that a story exists, so its text is left out. */
export function firstScreenOf({ photos, sections }: Timeline): Section<LibraryPhoto>[] {
  const tiles = photos
    .slice(0, FIRST_SCREEN_PHOTOS)
    .map((photo) => ({ ...photo, story: photo.story && '…', storyConflicts: [] }));
  return sectionsOf(tiles).map((section, index) => ({
    ...section,
    count: sections[index]?.count ?? section.count,
  }));
}
