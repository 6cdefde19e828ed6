import type { Db } from '../../infra/database/tables';
import type { ExportedPhoto } from './library-pages';

const FORMAT_VERSION = 1;

async function recordsOf(db: Db, ownerId: string, photos: ExportedPhoto[]): Promise<object[]> {
  if (photos.length === 0) return [];
  const versions = await db
    .selectFrom('storyVersions')
    .select(['photoId', 'text', 'savedAt'])
    .where('ownerId', '=', ownerId)
    .where(
      'photoId',
      'in',
      photos.map(({ id }) => id),
    )
    .where('text', 'is not', null)
    .orderBy('retiredAtRevision', 'desc')
    .execute();
  return photos.map((photo) => ({
    id: photo.id,
    file: photo.file,
    date: photo.date,
    needsDate: photo.needsDate,
    takenAt: photo.takenAt,
    takenAtPrecision: photo.takenAtPrecision,
    fileDate: photo.fileDate,
    story: photo.story,
    storyConflicts: photo.storyConflicts.map(({ text }) => text),
    earlierStories: versions
      .filter(({ photoId }) => photoId === photo.id)
      .map(({ text, savedAt }) => ({ text, savedAt: new Date(savedAt).toISOString() })),
    fileName: photo.fileName,
    albumName: photo.albumName,
    width: photo.width,
    height: photo.height,
    addedAt: photo.addedAt,
  }));
}

/** Everything that is known of each photo, one photo to a line. */
export async function* libraryJson(
  db: Db,
  ownerId: string,
  pages: AsyncIterable<ExportedPhoto[]>,
  exportedAt: Date,
): AsyncGenerator<string> {
  yield `{"version":${FORMAT_VERSION},"exportedAt":"${exportedAt.toISOString()}","photos":[`;
  let separator = '\n';
  for await (const page of pages) {
    const records = await recordsOf(db, ownerId, page);
    if (records.length === 0) continue;
    yield separator + records.map((record) => JSON.stringify(record)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
