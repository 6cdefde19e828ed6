/** The export: tagged JPEGs in folders by year and month, then the album and the JSON that list them. */

import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import type { Language } from '@family/core';
import { withOwnTags } from '@family/core/with-own-tags';

import type { Services } from '../../infra/services';
import { mediaKey } from '../photos/files';
import { albumPage } from './album-page';
import { libraryJson } from './library-json';
import { archivePath, idsInTimeOrder, photoPages, type ExportedPhoto } from './library-pages';
import { zipStream, type ZipEntry } from './zip-stream';

const FILES_READ_AHEAD = 4;

const md5 = (bytes: Uint8Array): string => createHash('md5').update(bytes).digest('hex');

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

export async function openArchive(
  services: Services,
  ownerId: string,
  language: Language,
): Promise<NodeJS.ReadableStream> {
  const ids = await idsInTimeOrder(services.db, ownerId);
  return zipStream(entriesOf(services, ownerId, ids, language));
}
