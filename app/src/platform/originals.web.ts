import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type * as Phone from './originals';
import { openStagedFiles } from './staged-files';
import { whenClosed } from './tab.web';

/** Copies let an import outlast a reload, but must leave room for the shrunk images. */
const COPIES_PER_PICK_BYTES = 500 * 1024 * 1024;

async function sha256Of(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  // A plain-http address, such as a home server's, has no `crypto.subtle`.
  const digest = window.isSecureContext
    ? new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))
    : sha256(bytes);
  return bytesToHex(digest);
}

export const openOriginals: typeof Phone.openOriginals = (accountId) => {
  const staged = openStagedFiles(accountId);
  const held = new Map<string, File>();
  const uncopied = new Set<string>();

  /** Given last first: the files that are shrunk last need a copy the longest. */
  async function keepCopies(photoIds: readonly string[]): Promise<void> {
    let room = COPIES_PER_PICK_BYTES;
    for (const photoId of photoIds) {
      const file = held.get(photoId);
      if (!uncopied.delete(photoId) || !file || file.size > room) continue;
      room -= file.size;
      await staged.keep(photoId, file);
    }
  }

  return {
    async hold(picks) {
      for (const { photoId, file } of picks) if (file) held.set(photoId, file);
      for (const { photoId } of picks) uncopied.add(photoId);
      // Without a copy the import still runs, for as long as this tab stays open.
      keepCopies(picks.map(({ photoId }) => photoId).reverse()).catch(() => undefined);
    },
    whenAbandoned: async ({ tab }) => tab && whenClosed(tab),
    async open(photoId, _source, step) {
      // A copy made from here on could replace the shrunk image.
      if (step === 'shrink') uncopied.delete(photoId);
      const file = held.get(photoId) ?? (await staged.formPart(photoId));
      if (!file) return null;
      return {
        byteCount: file.size,
        image: file,
        async read() {
          const bytes = new Uint8Array(await file.arrayBuffer());
          return { bytes, sha256: await sha256Of(bytes) };
        },
        // A file's own time on a computer is mostly the day that it was copied there.
        libraryTime: async () => null,
      };
    },
    release(photoId) {
      held.delete(photoId);
      uncopied.delete(photoId);
    },
    discard: () => undefined,
  };
};
