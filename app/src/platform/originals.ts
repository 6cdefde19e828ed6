import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';

import { pickersFolder } from './picker';
import type { Originals, Source } from './picking.types';
import { openStagedFiles } from './staged-files';

export function openOriginals(accountId: string): Originals {
  const staged = openStagedFiles(accountId);

  /** The system may clear its cache at any time, so the copy moves out of it. */
  async function moveIn(photoId: string, { copyName }: Source): Promise<void> {
    const copy = copyName ? new File(pickersFolder(), copyName) : null;
    if (copy?.exists) await staged.keep(photoId, copy.uri);
  }

  async function locate(photoId: string, source: Source): Promise<string | undefined> {
    await moveIn(photoId, source);
    const kept = await staged.preview(photoId);
    if (kept || !source.assetId) return kept?.uri;
    return new Asset(source.assetId).getUri().catch(() => undefined);
  }

  return {
    async hold(picks) {
      // A move that fails now is tried again, and reported, when the file is opened.
      await Promise.allSettled(picks.map(({ photoId, source }) => moveIn(photoId, source)));
    },
    whenAbandoned: async () => undefined,
    async open(photoId, source) {
      const uri = await locate(photoId, source);
      const file = uri ? new File(uri) : null;
      if (!file?.exists) return null;
      return {
        byteCount: file.size,
        image: file.uri,
        read: async () => ({ bytes: await file.bytes(), sha256: await file.digest('SHA-256') }),
        libraryTime: async () =>
          source.assetId ? new Asset(source.assetId).getCreationTime().catch(() => null) : null,
      };
    },
    release: () => undefined,
    discard: (image) => new File(image as string).delete(),
  };
}
