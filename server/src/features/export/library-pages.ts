/** A library in time order, a page at a time: its stories are never all in memory. */

import { placeOf, shownDate, type FileDate, type ShownDate } from '@family/core';
import type { Photo } from '@family/core/contract';

import type { Db } from '../../infra/database/tables';
import { asPhoto } from '../photos/records';

const PAGE_SIZE = 100;

export interface ExportedPhoto extends Photo {
  /** Null for a photo that has only the day it was added. */
  date: ShownDate | null;
  /** Where its JPEG is in the archive. Null when the server has lost the file. */
  file: string | null;
}

/** The ids, oldest photo first, with undated ones last. */
export async function idsInTimeOrder(db: Db, ownerId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('photos')
    .select(['id', 'takenAt', 'takenAtPrecision', 'fileDate', 'addedOn'])
    .where('ownerId', '=', ownerId)
    .orderBy('pickOrder')
    .orderBy('addedAt')
    .execute();
  return rows
    .map((row) => {
      const shown = shownDate({
        ...row,
        fileDate: JSON.parse(row.fileDate ?? 'null') as FileDate | null,
      });
      return { id: row.id, place: shown.source === 'added' ? 'undated' : placeOf(shown) };
    })
    .sort(
      (first, second) => Number(first.place > second.place) - Number(first.place < second.place),
    )
    .map(({ id }) => id);
}

/** A photo that has been deleted since the export began is left out. */
export async function* photoPages(
  db: Db,
  ownerId: string,
  ids: string[],
  files: ReadonlyMap<string, string>,
): AsyncGenerator<ExportedPhoto[]> {
  for (let start = 0; start < ids.length; start += PAGE_SIZE) {
    const pageIds = ids.slice(start, start + PAGE_SIZE);
    const rows = await db
      .selectFrom('photos')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .where('id', 'in', pageIds)
      .execute();
    const photos = new Map(rows.map((row) => [row.id, asPhoto(row)]));
    yield pageIds.flatMap((id) => {
      const photo = photos.get(id);
      if (!photo) return [];
      const shown = shownDate(photo);
      return {
        ...photo,
        date: shown.source === 'added' ? null : shown,
        file: files.get(id) ?? null,
      };
    });
  }
}
