/** Hands a ZIP on the server to the person. The file goes straight to disk, never through memory. */

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type SaveArchive = (
  url: string,
  onProgress: (bytes: number) => void,
) => Promise<'shared' | 'downloading'>;

const archive = (): File => new File(Paths.cache, 'family-photos.zip');

export const saveArchive: SaveArchive = async (url, onProgress) => {
  try {
    await File.downloadFileAsync(url, archive(), {
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  } catch (error) {
    // Android leaves the part that arrived.
    removeSavedArchive();
    throw error;
  }
  // The file stays afterwards: on Android the receiving app reads it after the sheet has closed.
  await shareAsync(archive().uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  return 'shared';
};

export function removeSavedArchive(): void {
  const file = archive();
  if (file.exists) file.delete();
}
