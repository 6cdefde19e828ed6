import { createReadStream, existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { openDatabase, SQLITE_FILE } from '../../infra/database/open';
import type { Db } from '../../infra/database/tables';
import { diskStore } from '../../infra/media/disk';
import { openMedia } from '../../infra/media/open';
import type { Settings } from '../../infra/settings';
import { checksumOf, CHECKSUMS_FILE, forEachMediaKey } from './archive';
import { copyTables, tablesIn } from './copy-tables';

async function verify(folder: string): Promise<void> {
  const list = join(folder, CHECKSUMS_FILE);
  if (!existsSync(list))
    throw new Error(`${folder} is not a finished backup: it has no ${CHECKSUMS_FILE}.`);
  let path = '';
  for await (const line of createInterface(createReadStream(list))) {
    const [expected, listed = ''] = line.split('  ');
    path = listed;
    if ((await checksumOf(join(folder, path)).catch(() => null)) !== expected) {
      throw new Error(
        `The backup is damaged: ${path} is missing or changed. Nothing was restored.`,
      );
    }
  }
  if (path !== SQLITE_FILE)
    throw new Error(`The backup is damaged: ${CHECKSUMS_FILE} is cut short.`);
}

async function requireEmpty(db: Db): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error(
      'This server already has accounts. Restore into an empty DATA_DIR or database.',
    );
  }
}

/** Files go first and rows in one transaction, so a restore that is cut short can simply be run again. */
async function load(archive: Db, folder: string, settings: Settings): Promise<number> {
  const { db } = await openDatabase(settings);
  try {
    await requireEmpty(db);
    const [copies, media] = [diskStore(join(folder, 'media')), openMedia(settings)];
    const photoCount = await forEachMediaKey(archive, async (key) => {
      const bytes = await copies.read(key);
      if (!bytes || (await media.read(key))?.equals(bytes)) return;
      await media.remove(key);
      await media.put(key, bytes);
    });
    const tables = await tablesIn(archive);
    // The target keeps its own new epoch, which tells phones to list their photos afresh.
    await db.transaction().execute(async (trx) => {
      await requireEmpty(trx);
      await copyTables({ db: archive, isPostgres: false }, trx, tables);
    });
    return photoCount;
  } finally {
    await db.destroy();
  }
}

/** Returns the number of photos restored. */
export async function restore(settings: Settings, folder: string): Promise<number> {
  await verify(folder);
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  // Opening migrates an older format, so a copy is opened and the backup stays as it is.
  const scratch = await mkdtemp(join(settings.DATA_DIR, 'restoring-'));
  try {
    await copyFile(join(folder, SQLITE_FILE), join(scratch, SQLITE_FILE));
    await chmod(join(scratch, SQLITE_FILE), 0o600);
    const archive = (await openDatabase({ DATA_DIR: scratch })).db;
    return await load(archive, folder, settings).finally(() => archive.destroy());
  } finally {
    await rm(scratch, { recursive: true });
  }
}
