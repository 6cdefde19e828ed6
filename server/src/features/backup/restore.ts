import { createReadStream, existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';

import { openDatabase, SQLITE_FILE } from '../../infra/database/open';
import type { Db } from '../../infra/database/tables';
import { diskStore } from '../../infra/media/disk';
import { openMedia } from '../../infra/media/open';
import type { MediaFile, MediaStore } from '../../infra/media/store';
import type { Settings } from '../../infra/settings';
import { settleAll } from '../../infra/settle-all';
import { sha256 } from '../../infra/sha256';
import { checksumOf, CHECKSUMS_FILE, readMedia } from './archive';
import { inBatches } from './batches';
import { copyTables, tablesIn } from './copy-tables';

const CHECKED_AT_ONCE = 32;

async function verify(folder: string): Promise<void> {
  const list = join(folder, CHECKSUMS_FILE);
  if (!existsSync(list))
    throw new Error(`${folder} is not a finished backup: it has no ${CHECKSUMS_FILE}.`);
  const copies = diskStore(join(folder, 'media'));
  async function check(line: string): Promise<string> {
    const [expected, path = ''] = line.split('  ');
    // Only the database can be too large to read whole.
    const found = path.startsWith('media/')
      ? sha256((await copies.read(basename(path))) ?? '')
      : await checksumOf(join(folder, path)).catch(() => null);
    if (found === expected) return path;
    throw new Error(`The backup is damaged: ${path} is missing or changed. Nothing was restored.`);
  }
  let lastPath: string | undefined;
  for await (const lines of inBatches(createInterface(createReadStream(list)), CHECKED_AT_ONCE))
    lastPath = (await settleAll(lines.map(check))).at(-1);
  if (lastPath !== SQLITE_FILE)
    throw new Error(`The backup is damaged: ${CHECKSUMS_FILE} is cut short.`);
}

async function requireEmpty(db: Db): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error(
      'This server already has accounts. Restore into an empty DATA_DIR or database.',
    );
  }
}

/** An earlier restore may have left the file whole, or half written. */
async function stillToWrite(media: MediaStore, file: MediaFile): Promise<MediaFile[]> {
  const present = await media.read(file.key);
  if (present?.equals(file.bytes)) return [];
  if (present) await media.remove(file.key);
  return [file];
}

/** Files go first and rows in one transaction, so a restore that is cut short can simply be run again. */
async function load(archive: Db, folder: string, settings: Settings): Promise<number> {
  const { db } = await openDatabase(settings);
  try {
    await requireEmpty(db);
    const [copies, media] = [diskStore(join(folder, 'media')), openMedia(settings)];
    const { photoCount } = await readMedia(archive, copies, async (files) => {
      const lacking = await settleAll(files.map((file) => stillToWrite(media, file)));
      await media.put(lacking.flat());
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
  // Opening migrates an older format, so a copy is opened and the backup stays as it is.
  const scratch = join(settings.DATA_DIR, 'restoring');
  // One that was killed has left its copy, with every story in it.
  await rm(scratch, { recursive: true, force: true });
  await mkdir(scratch, { recursive: true, mode: 0o700 });
  try {
    await copyFile(join(folder, SQLITE_FILE), join(scratch, SQLITE_FILE));
    await chmod(join(scratch, SQLITE_FILE), 0o600);
    const archive = (await openDatabase({ DATA_DIR: scratch })).db;
    return await load(archive, folder, settings).finally(() => archive.destroy());
  } finally {
    await rm(scratch, { recursive: true });
  }
}
