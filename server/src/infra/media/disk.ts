import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { settleAll } from '../settle-all';
import type { MediaStore } from './store';

// These cost about half of what node:fs/promises does, which wraps each open file in an object.
const open = promisify(fs.open);
const fsync = promisify(fs.fsync);
const close = promisify(fs.close);
const readFile = promisify(fs.readFile);
const writeFile = promisify(fs.writeFile);

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder, and NTFS journals its entries.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await fsync(folder).finally(() => close(folder));
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Files are spread over folders by the first two characters of their keys. */
export const diskPathOf = (key: string): string => `${key.slice(0, 2)}/${key}`;

export function diskStore(root: string): MediaStore {
  const pathOf = (key: string): string => join(root, diskPathOf(key));
  const durableFolders = new Set<string>();

  async function prepareFolder(folder: string): Promise<void> {
    if (durableFolders.has(folder)) return;
    await fs.promises.mkdir(folder, { recursive: true, mode: 0o700 });
    await flushFolder(root);
    if (durableFolders.size === 0) await flushFolder(dirname(root));
    durableFolders.add(folder);
  }

  return {
    // No temporary name is needed: nothing reads a key until its row has committed.
    async put(files) {
      const folders = [...new Set(files.map(({ key }) => dirname(pathOf(key))))];
      await settleAll(folders.map(prepareFolder));
      await settleAll(
        files.map(({ key, bytes }) =>
          writeFile(pathOf(key), bytes, { flag: 'wx', mode: 0o600, flush: true }),
        ),
      );
      await settleAll(folders.map(flushFolder));
    },
    read: (key) => readFile(pathOf(key)).catch(nullIfMissing),
    remove: async (key) => void (await fs.promises.unlink(pathOf(key)).catch(nullIfMissing)),
  };
}
