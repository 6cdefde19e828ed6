/** The grid as one flat list of rows, which is what the list recycles. */

import type { Section } from '@family/core';

export type GridRow<Photo> =
  | { kind: 'top'; key: string }
  | { kind: 'header' | 'tiles'; key: string; section: Section<Photo>; start: number };

export interface Grid<Photo> {
  rows: GridRow<Photo>[];
  /** The row of each section's header. */
  headerRows: number[];
}

const PHONE_COLUMNS = 3;
const WIDEST_TILE = 180;
const MOST_COLUMNS = 8;

export function columnsFor(width: number): number {
  return Math.min(MOST_COLUMNS, Math.max(PHONE_COLUMNS, Math.ceil(width / WIDEST_TILE)));
}

/** The list holds its first visible row still. A lasting `top` row lets new photos show at the top. */
export function gridOf<Photo>(sections: readonly Section<Photo>[], columns: number): Grid<Photo> {
  const rows: GridRow<Photo>[] = [{ kind: 'top', key: 'top' }];
  const headerRows: number[] = [];
  for (const section of sections) {
    headerRows.push(rows.length);
    rows.push({ kind: 'header', key: section.key, section, start: 0 });
    for (let start = 0; start < section.photos.length; start += columns)
      rows.push({ kind: 'tiles', key: `${section.key}/${start}`, section, start });
  }
  return { rows, headerRows };
}

/**
 * The row that now holds the photo which began `before`, when photos of its own month have pushed
 * it to another. Null when it has not moved, or was itself re-dated: the view must not follow it.
 */
export function displacedRow<Photo extends { id: string }>(
  before: GridRow<Photo> | undefined,
  { rows, headerRows }: Grid<Photo>,
  columns: number,
): number | null {
  if (before?.kind !== 'tiles') return null;
  const headerRow = headerRows.find((index) => rows[index]?.key === before.section.key);
  const header = rows[headerRow ?? 0];
  if (headerRow === undefined || header?.kind !== 'header') return null;
  const anchorId = before.section.photos[before.start]?.id;
  const position = header.section.photos.findIndex(({ id }) => id === anchorId);
  const row = headerRow + 1 + Math.floor(position / columns);
  return position < 0 || rows[row]?.key === before.key ? null : row;
}
