import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

import { openDatabase, SQLITE_FILE } from '../../infra/database/open';
import type { Db } from '../../infra/database/tables';
import { withJobsHeld } from '../../infra/jobs';
import { diskPathOf, diskStore } from '../../infra/media/disk';
import { openMedia } from '../../infra/media/open';
import type { Settings } from '../../infra/settings';
import { sha256 } from '../../infra/sha256';
import { checksumOf, CHECKSUMS_FILE, readMedia, type MediaCount } from './archive';
import { copyTables, tablesIn } from './copy-tables';

async function writeArchive(settings: Settings, db: Db, folder: string): Promise<MediaCount> {
  const [media, copies] = [openMedia(settings), diskStore(join(folder, 'media'))];
  const unfinished = join(folder, `${CHECKSUMS_FILE}.unfinished`);
  const checksums = await open(unfinished, 'ax');
  const archive = (await openDatabase({ DATA_DIR: folder })).db;
  try {
    const source = { db, isPostgres: Boolean(settings.DATABASE_URL) };
    await archive
      .transaction()
      .execute(async (trx) => copyTables(source, trx, await tablesIn(trx)));
    const count = await readMedia(archive, media, async (files) => {
      await copies.put(files);
      const lines = files.map(({ key, bytes }) => `${sha256(bytes)}  media/${diskPathOf(key)}\n`);
      await checksums.appendFile(lines.join(''));
    });
    // Closing folds the write-ahead log into the file.
    await archive.destroy();
    await checksums.appendFile(`${await checksumOf(join(folder, SQLITE_FILE))}  ${SQLITE_FILE}\n`);
    await checksums.sync();
    await rename(unfinished, join(folder, CHECKSUMS_FILE));
    return count;
  } finally {
    await checksums.close();
    await archive.destroy();
  }
}

export async function backUp(settings: Settings, folder: string): Promise<MediaCount> {
  if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, SQLITE_FILE))) {
    throw new Error(`There is no data in ${settings.DATA_DIR}. Use the server's own DATA_DIR.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new Error(`${folder} is not empty. Name a new folder.`);
  const { db } = await openDatabase(settings);
  try {
    return await withJobsHeld(db, () => writeArchive(settings, db, folder));
  } finally {
    await db.destroy();
  }
}
