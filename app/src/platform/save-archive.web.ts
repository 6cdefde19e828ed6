/** The browser streams the ZIP to disk and shows the progress itself. */

import type { SaveArchive } from './save-archive';

export const saveArchive: SaveArchive = async (url) => {
  const link = document.createElement('a');
  link.href = url;
  link.download = '';
  link.click();
  return 'downloading';
};

/** A download belongs to the person; the app keeps no copy. */
export function removeSavedArchive(): void {}
