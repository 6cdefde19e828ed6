import { useLibrary } from '../store/library-state';
import type { LibraryPhoto } from '../types';

/** Undefined while the library is opening, and once the photo is gone. */
export function usePhoto(photoId: string): LibraryPhoto | undefined {
  return useLibrary((state) => state.byId.get(photoId));
}
