/** Everything that the device keeps for one account, and the rows by which it changes. */

import type { Section } from '@family/core';
import type { Photo } from '@family/core/contract';

import type { Change, Draft, LibraryPhoto, Receipt, Upload } from '../types';

export const RECORDS_FORMAT = 1;

export interface Values {
  photos: Photo;
  changes: Change;
  drafts: Draft;
  receipts: Receipt;
  /** `format` and `cursor`. */
  marks: string | number;
  /** The top of the grid, so that a large library shows before all of it is read. */
  firstScreen: Section<LibraryPhoto>[];
}

export type Tables = { [Name in keyof Values]: Map<string, Values[Name]> };

export type Write = {
  [Name in keyof Values]: { table: Name; key: string; value: Values[Name] | null };
}[keyof Values];

/** A fresh id and place in line, from the clock. */
export type Stamp = () => { id: string; order: number };

export const putPhoto = (photo: Photo): Write => ({ table: 'photos', key: photo.id, value: photo });
export const putChange = (change: Change): Write => ({
  table: 'changes',
  key: change.id,
  value: change,
});
export const putDraft = (draft: Draft): Write => ({ table: 'drafts', key: draft.id, value: draft });
export const drop = (table: keyof Values, key: string): Write => ({ table, key, value: null });

export function emptyTables(): Tables {
  return {
    photos: new Map(),
    changes: new Map(),
    drafts: new Map(),
    receipts: new Map(),
    marks: new Map(),
    firstScreen: new Map(),
  };
}

export function applyWrites(tables: Tables, writes: readonly Write[]): void {
  for (const { table, key, value } of writes) {
    const rows: Map<string, unknown> = tables[table];
    if (value === null) rows.delete(key);
    else rows.set(key, value);
  }
}

export const byOrder = (first: { order: number }, second: { order: number }): number =>
  first.order - second.order;

export function changesByPhoto(tables: Tables): Map<string, Change[]> {
  const grouped = new Map<string, Change[]>();
  for (const change of [...tables.changes.values()].sort(byOrder)) {
    const changes = grouped.get(change.photoId);
    if (changes) changes.push(change);
    else grouped.set(change.photoId, [change]);
  }
  return grouped;
}

export function uploadsOf(tables: Tables): Upload[] {
  return [...tables.changes.values()].filter((change) => change.kind === 'upload').sort(byOrder);
}

export function changesOf(tables: Tables, photoId: string): Change[] {
  return [...tables.changes.values()].filter((change) => change.photoId === photoId).sort(byOrder);
}

export function draftsOf(tables: Tables, photoId: string): Draft[] {
  return [...tables.drafts.values()].filter((draft) => draft.photoId === photoId);
}
