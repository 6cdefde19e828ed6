/** What becomes of a person's work when its photo goes away, or turns out to be another one. */

import {
  changesOf,
  draftsOf,
  drop,
  putChange,
  putDraft,
  type Tables,
  type Write,
} from '../store/tables';
import type { Change } from '../types';

/** Saved texts become drafts. A draft whose photo is gone can still be read and copied. */
export function strandTexts(changes: readonly Change[]): Write[] {
  return changes.flatMap((change) => {
    if (change.kind !== 'story' || change.story === null) return [];
    const { id, photoId, story, base, order } = change;
    return [putDraft({ id, photoId, text: story, base, order })];
  });
}

export function photoGone(tables: Tables, photoId: string): Write[] {
  const changes = changesOf(tables, photoId);
  const wasDeletedHere = changes.some((change) => change.kind === 'deletion' && !change.parked);
  return [
    ...(wasDeletedHere ? [] : strandTexts(changes)),
    ...changes.map(({ id }) => drop('changes', id)),
    drop('photos', photoId),
  ];
}

/** Moves drafts and waiting edits to the twin. A deletion never moves: it meant the local copy. */
export function moveWork(tables: Tables, fromId: string, toId: string): Write[] {
  const unseen = { revision: null };
  return [
    ...draftsOf(tables, fromId).map((draft) =>
      putDraft({ ...draft, photoId: toId, base: { ...draft.base, ...unseen } }),
    ),
    ...changesOf(tables, fromId).map((change) => {
      if (change.kind === 'date') return putChange({ ...change, photoId: toId });
      if (change.kind === 'story')
        return putChange({ ...change, photoId: toId, base: { ...change.base, ...unseen } });
      return drop('changes', change.id);
    }),
  ];
}

/** A screen can still name a picked photo just after it turned out to be another one. */
export function followTwin<Edit extends { photoId: string }>(tables: Tables, edit: Edit): Edit {
  return { ...edit, photoId: tables.receipts.get(edit.photoId)?.photoId ?? edit.photoId };
}
