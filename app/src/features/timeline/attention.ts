import type { LibraryPhoto } from '@/features/library';

/** Two devices disagreed about it, and only a person can settle that. */
export function needsAttention(photo: LibraryPhoto): boolean {
  return photo.dateConflict !== null || photo.deleteRefused || photo.storyConflicts.length > 0;
}
