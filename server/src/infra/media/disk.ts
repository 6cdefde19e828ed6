import { mkdir, open, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { MediaStore } from './store';

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder, and NTFS journals its entries.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Files are spread over folders by the first two characters of their keys. */
export const diskPathOf = (key: string): string => `${key.slice(0, 2)}/${key}`;

export function diskStore(root: string): MediaStore {
  const pathOf = (key: string): string => join(root, diskPathOf(key));
  const durableFolders = new Set<string>();

  async function prepareFolder(folder: string): Promise<void> {
    if (durableFolders.has(folder)) return;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await flushFolder(root);
    await flushFolder(dirname(root));
    durableFolders.add(folder);
  }

  return {
    // No temporary name is needed: nothing reads a key until its row has committed.
    async put(key, bytes) {
      const path = pathOf(key);
      await prepareFolder(dirname(path));
      const file = await open(path, 'wx', 0o600);
      try {
        await file.writeFile(bytes);
        await file.sync();
      } finally {
        await file.close();
      }
      await flushFolder(dirname(path));
    },
    read: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
