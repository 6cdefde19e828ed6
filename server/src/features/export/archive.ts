/** The export: tagged JPEGs in folders by year and month, then the album and the JSON that list them. */

import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import { isoDate, type Language } from '@family/core';
import { withOwnTags } from '@family/core/with-own-tags';

import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { mediaKey } from '../photos/files';
import { albumPage } from './album-page';
import { libraryJson } from './library-json';
import { idsInTimeOrder, photoPages, type ExportedPhoto } from './library-pages';
import { zipStream, type ZipEntry } from './zip-stream';

const FILES_READ_AHEAD = 4;
const NAME_CODE_POINTS = 40;

const md5 = (bytes: Uint8Array): string => createHash('md5').update(bytes).digest('hex');

/** `1985/06/007 Eid.jpg`. The number keeps the order, and keeps equal names apart. */
function archivePath({ date, fileName }: ExportedPhoto, number: number, count: number): string {
  const folder = date ? isoDate(date).split('-', 2).join('/') : 'undated';
  const words = (fileName ?? '').replace(/\.\w{3,4}$/, '').replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ');
  const stem = [...words.trim()].slice(0, NAME_CODE_POINTS).join('');
  const position = String(number).padStart(String(count).length, '0');
  return `${folder}/${`${position} ${stem}`.trim()}.jpg`;
}

async function* entriesOf(
  { db, media, now }: Services,
  ownerId: string,
  ids: string[],
  language: Language,
): AsyncGenerator<ZipEntry> {
  const files = new Map<string, string>();
  const pages = (): AsyncIterable<ExportedPhoto[]> => photoPages(db, ownerId, ids, files);
  const withFiles: AsyncIterable<[ExportedPhoto, Buffer | null]> = Readable.from(pages(), {
    highWaterMark: 1,
  })
    .flatMap((page: ExportedPhoto[]) => page)
    .map(
      async (photo: ExportedPhoto) => [
        photo,
        await media.read(mediaKey(photo.storageFileId, 'full')),
      ],
      {
        concurrency: FILES_READ_AHEAD,
      },
    );

  for await (const [photo, jpeg] of withFiles) {
    // One lost file must not hold back the rest. The album and the JSON say that it is missing.
    if (!jpeg) continue;
    const path = archivePath(photo, files.size + 1, ids.length);
    files.set(photo.id, path);
    yield { path, content: Buffer.concat(withOwnTags(jpeg, photo, md5)) };
  }
  yield { path: 'album.html', content: albumPage(pages(), language) };
  yield {
    path: 'photos.json',
    content: libraryJson(db, ownerId, pages(), new Date(now())),
  };
}

export async function imageBytes(db: Db, ownerId: string): Promise<number> {
  const { bytes } = await db
    .selectFrom('photos')
    .select(({ fn }) => fn.sum<number | null>('fullBytes').as('bytes'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}

export async function openArchive(
  services: Services,
  ownerId: string,
  language: Language,
): Promise<NodeJS.ReadableStream> {
  const ids = await idsInTimeOrder(services.db, ownerId);
  return zipStream(entriesOf(services, ownerId, ids, language));
}
