/** One trip to the server for each kind of change. A passing failure is thrown, for the caller to repeat. */

import { limits } from '@family/core';
import type { BatchResult, Photo } from '@family/core/contract';

import { failureOf } from '@/lib/http';

import { editLanded, refused, uploadLanded } from '../outbox/answers';
import { photoGone } from '../outbox/departures';
import { editedRevision } from '../outbox/next';
import { updateUpload, uploadOf } from '../outbox/uploads';
import type { Tables, Write } from '../store/tables';
import type { Change, DateChange, Deletion, StoryChange, Upload } from '../types';
import type { SyncPorts } from './ports';

const PASSING_STATUSES = [401, 408, 429];

async function sendUpload(
  { tables, api, staged, commit }: SyncPorts,
  upload: Upload,
): Promise<Write[]> {
  const { photoId, addedAt, addedOn, sourceHash, facts } = upload;
  const file = await staged.formPart(photoId);
  // With `staged` unset, a retry shrinks the source again.
  if (!file || !sourceHash)
    return updateUpload(tables, photoId, { parked: 'source_gone', staged: undefined });
  if (!upload.attempted) await commit(updateUpload(tables, photoId, { attempted: true }));
  if (!uploadOf(tables, photoId)) return [];
  const { caption, ...dates } = facts ?? {};
  const [fileName, albumName] = [upload.fileName, upload.albumName].map((name) =>
    name?.slice(0, limits.fileNameLength),
  );
  const meta = {
    id: photoId,
    sourceHash,
    addedAt,
    addedOn,
    pickOrder: upload.order,
    fileName,
    albumName,
    story: caption,
    ...dates,
  };
  return uploadLanded(tables, upload, await api.upload(meta, file));
}

async function sendStory({ tables, api }: SyncPorts, change: StoryChange): Promise<Write[]> {
  const storyRevision = editedRevision(change, tables.photos.get(change.photoId));
  const photo = await api.edit(change.photoId, {
    story: change.story,
    storyRevision,
    settles: change.settles,
  });
  return editLanded(tables, change, photo);
}

function batchAnswered(
  tables: Tables,
  changes: readonly Change[],
  results: readonly BatchResult[],
  landed: (change: Change, photo?: Photo) => Write[],
): Write[] {
  return changes.flatMap((change, index) => {
    const result = results[index];
    if (!result) throw new Error('The server answered for fewer photos than were sent');
    return result.refusal
      ? refused(tables, change, result.refusal, result.photo)
      : landed(change, result.photo);
  });
}

async function sendDeletions({ tables, api }: SyncPorts, deletions: Deletion[]): Promise<Write[]> {
  const overtaken = deletions.filter(({ photoId, seenStory }) => {
    const stored = tables.photos.get(photoId);
    return stored && stored.storyRevision > 0 && stored.story !== seenStory;
  });
  // The others go with the next trip.
  if (overtaken.length > 0)
    return overtaken.flatMap((deletion) => refused(tables, deletion, 'story_changed'));
  const results = await api.remove(
    deletions.map(({ photoId, seenConflictCount }) => ({
      id: photoId,
      storyRevision: tables.photos.get(photoId)?.storyRevision ?? 0,
      conflictCount: seenConflictCount,
    })),
  );
  return batchAnswered(tables, deletions, results, ({ photoId }) => photoGone(tables, photoId));
}

async function sendDates({ tables, api }: SyncPorts, changes: DateChange[]): Promise<Write[]> {
  const results = await api.editDates(
    changes.map(({ photoId, edit }) => ({ id: photoId, ...edit })),
  );
  return batchAnswered(tables, changes, results, (change, photo) =>
    editLanded(tables, change, photo),
  );
}

/** `changes` is one change, several dates or several deletions. */
export async function send(ports: SyncPorts, changes: [Change, ...Change[]]): Promise<Write[]> {
  const [first] = changes;
  try {
    switch (first.kind) {
      case 'upload':
        return await sendUpload(ports, first);
      case 'story':
        return await sendStory(ports, first);
      case 'deletion':
        return await sendDeletions(
          ports,
          changes.filter((change) => change.kind === 'deletion'),
        );
      case 'date':
        return await sendDates(
          ports,
          changes.filter((change) => change.kind === 'date'),
        );
    }
  } catch (error) {
    const { code, status, photo } = failureOf(error);
    if (code === 'unreachable' || status >= 500 || PASSING_STATUSES.includes(status)) throw error;
    return changes.flatMap((change) => refused(ports.tables, change, code, photo));
  }
}
