/** What the server's answers write. Pure. */

import { asTakenAt, isSameDate, takenDate, type ErrorCode } from '@family/core';
import type { FeedPage, Photo } from '@family/core/contract';

import {
  drop,
  putChange,
  putDraft,
  putPhoto,
  type Stamp,
  type Tables,
  type Write,
} from '../store/tables';
import type { Change, Upload } from '../types';
import { photoGone, strandTexts } from './departures';
import { finishUpload } from './uploads';

/** Marks a record from before a restore, until the new listing confirms or drops it. */
const UNCONFIRMED = -1;

/** Answers can overtake each other, so an older copy never replaces a newer. */
function learn(tables: Tables, photo: Photo): Write[] {
  const known = tables.photos.get(photo.id);
  if (known && (known.version >= photo.version || known.version === UNCONFIRMED)) return [];
  // The photo proves that its upload landed, even if that upload's own answer was lost.
  return [putPhoto(photo), ...finishUpload(tables, photo.id, photo.id)];
}

/** A late answer must not bring back a photo that has gone since. */
function learnIfKept(tables: Tables, photo: Photo | undefined): Write[] {
  return photo && tables.photos.has(photo.id) ? learn(tables, photo) : [];
}

export function uploadLanded(tables: Tables, { photoId }: Upload, photo: Photo): Write[] {
  if (!tables.changes.has(photoId)) return [];
  return [...learn(tables, photo), ...finishUpload(tables, photoId, photo.id)];
}

export function editLanded(tables: Tables, change: Change, photo: Photo | undefined): Write[] {
  return [...learnIfKept(tables, photo), drop('changes', change.id)];
}

export function refused(tables: Tables, sent: Change, code: ErrorCode, photo?: Photo): Write[] {
  const change = tables.changes.get(sent.id);
  if (!change) return learnIfKept(tables, photo);
  if (code === 'photo_deleted' || (code === 'not_found' && change.kind === 'deletion'))
    return photoGone(tables, change.photoId);
  if (change.kind === 'story') {
    // The server keeps the text of a clash. Any other refusal leaves it here, as a draft.
    return [
      ...(code === 'story_conflict' ? [] : strandTexts([change])),
      ...editLanded(tables, change, photo),
    ];
  }
  const isMootDoubt = change.kind === 'date' && change.edit.takenAt === undefined;
  if (isMootDoubt) return editLanded(tables, change, photo);
  return [...learnIfKept(tables, photo), putChange({ ...change, parked: code })];
}

/** After a restore, what this device knew may be newer than the server's copy, and is offered back. */
function offerBack(stamp: Stamp, known: Photo, restored: Photo): Write[] {
  const photoId = known.id;
  const texts = [known.story, ...known.storyConflicts.map(({ text }) => text)];
  const held = [null, restored.story, ...restored.storyConflicts.map(({ text }) => text)];
  // Order 0 puts them ahead of the edits that were made on top of them.
  const writes = texts
    .filter((story) => !held.includes(story))
    .map((story) =>
      putChange({
        id: stamp().id,
        order: 0,
        kind: 'story',
        photoId,
        story,
        base: { story: null, revision: null },
        settles: [],
      }),
    );
  const date = takenDate(known);
  if (date && !isSameDate(date, takenDate(restored))) {
    writes.push(
      putChange({
        id: stamp().id,
        order: 0,
        kind: 'date',
        photoId,
        edit: { ...asTakenAt(date), replaces: asTakenAt(null) },
      }),
    );
  }
  return writes;
}

export function feedRestarted(tables: Tables): Write[] {
  return [...tables.photos.values()].map((photo) => putPhoto({ ...photo, version: UNCONFIRMED }));
}

export function feedPageArrived(tables: Tables, stamp: Stamp, page: FeedPage): Write[] {
  const arrivals = page.photos.flatMap((photo) => {
    const known = tables.photos.get(photo.id);
    return known?.version === UNCONFIRMED
      ? [...offerBack(stamp, known, photo), putPhoto(photo)]
      : learn(tables, photo);
  });
  const isKnown = (id: string): boolean => tables.photos.has(id) || tables.changes.has(id);
  const departures = page.deletedIds.filter(isKnown).flatMap((id) => photoGone(tables, id));
  const hasMoved = page.cursor !== tables.marks.get('cursor');
  return [
    ...departures,
    ...arrivals,
    ...(hasMoved ? [{ table: 'marks', key: 'cursor', value: page.cursor } as const] : []),
  ];
}

/** Photos that a restored server no longer has leave their stories behind, as drafts. */
export function feedCaughtUp(tables: Tables, stamp: Stamp): Write[] {
  const lost = [...tables.photos.values()].filter((photo) => photo.version === UNCONFIRMED);
  return lost.flatMap(({ id: photoId, story, storyConflicts }) => [
    ...[story, ...storyConflicts.map(({ text }) => text)].flatMap((text) =>
      text ? [putDraft({ ...stamp(), photoId, text, base: { story: null, revision: null } })] : [],
    ),
    ...photoGone(tables, photoId),
  ]);
}
