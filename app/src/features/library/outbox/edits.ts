/** What a person's edits write. Pure: each takes the tables and returns rows. */

import {
  asTakenAt,
  isSameDate,
  storableStory,
  takenDate,
  type DateEdit,
  type PartialDate,
} from '@family/core';

import { overlay } from '../store/overlay';
import {
  changesByPhoto,
  changesOf,
  draftsOf,
  drop,
  putChange,
  type Stamp,
  type Tables,
  type Write,
} from '../store/tables';
import type { Change, LibraryPhoto, StoryBase } from '../types';
import { followTwin, strandTexts } from './departures';

export interface DateSetting {
  photoId: string;
  /** Null clears the date, back to the file's. */
  date: PartialDate | null;
  /** The date that the person saw, when that was earlier than now, as for an Undo. */
  replaces?: PartialDate | null;
}

export interface StorySave {
  photoId: string;
  text: string;
  base: StoryBase;
  /** Conflicts that this text settles. */
  settles?: string[];
  /** Drafts that this text comes from. */
  draftIds?: string[];
}

const dropAll = (changes: readonly Change[]): Write[] =>
  changes.map(({ id }) => drop('changes', id));
const parked = (changes: readonly Change[], kind: Change['kind']): Change[] =>
  changes.filter((change) => change.kind === kind && change.parked);

function forEachShown<Item extends { photoId: string }>(
  tables: Tables,
  items: readonly Item[],
  writesFor: (photo: LibraryPhoto, changes: Change[], item: Item) => Write[],
): Write[] {
  const grouped = changesByPhoto(tables);
  return items.flatMap((item) => {
    const changes = grouped.get(item.photoId) ?? [];
    const photo = overlay(tables.photos.get(item.photoId), changes);
    return photo ? writesFor(photo, changes, item) : [];
  });
}

function dateChange(
  stamp: Stamp,
  photoId: string,
  edit: DateEdit,
  replaces: PartialDate | null,
): Write {
  return putChange({
    ...stamp(),
    kind: 'date',
    photoId,
    edit: { ...edit, replaces: asTakenAt(replaces) },
  });
}

export function setDates(tables: Tables, stamp: Stamp, settings: readonly DateSetting[]): Write[] {
  return forEachShown(
    tables,
    settings.map((setting) => followTwin(tables, setting)),
    (photo, changes, { date, replaces = takenDate(photo) }) => [
      ...(isSameDate(date, takenDate(photo))
        ? []
        : [dateChange(stamp, photo.id, asTakenAt(date), replaces)]),
      ...dropAll(parked(changes, 'date')),
    ],
  );
}

export function doubtDates(tables: Tables, stamp: Stamp, photoIds: readonly string[]): Write[] {
  return forEachShown(
    tables,
    photoIds.map((photoId) => ({ photoId })),
    (photo) =>
      photo.takenAt || photo.needsDate
        ? []
        : [dateChange(stamp, photo.id, { needsDate: true }, null)],
  );
}

export function dismissRefusal(
  tables: Tables,
  photoId: string,
  kind: 'date' | 'deletion',
): Write[] {
  return dropAll(parked(changesOf(tables, photoId), kind));
}

export function saveStory(tables: Tables, stamp: Stamp, save: StorySave): Write[] {
  const { photoId, text, base, settles = [], draftIds = [] } = followTwin(tables, save);
  const change: Change = {
    ...stamp(),
    kind: 'story',
    photoId,
    story: storableStory(text),
    base,
    settles,
  };
  const isShown = overlay(tables.photos.get(photoId), changesOf(tables, photoId));
  return [
    ...(isShown ? [putChange(change)] : strandTexts([change])),
    ...draftIds.map((id) => drop('drafts', id)),
  ];
}

export function deletePhotos(tables: Tables, stamp: Stamp, photoIds: readonly string[]): Write[] {
  return forEachShown(
    tables,
    photoIds.map((photoId) => ({ photoId })),
    (photo, changes) => {
      const isStored = tables.photos.has(photo.id);
      const mayBeStored =
        isStored || changes.some((change) => change.kind === 'upload' && change.attempted);
      const deletion: Change = {
        ...stamp(),
        kind: 'deletion',
        photoId: photo.id,
        seenStory: photo.story,
        seenConflictCount: photo.storyConflicts.length,
      };
      return [
        ...(mayBeStored ? [putChange(deletion)] : []),
        // A stored photo's edits still go first: the delete may be refused, and they must then stand.
        ...dropAll(changes.filter((change) => !isStored || change.parked)),
        ...draftsOf(tables, photo.id).map(({ id }) => drop('drafts', id)),
      ];
    },
  );
}
