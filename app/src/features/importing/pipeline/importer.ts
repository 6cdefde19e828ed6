/**
 * Takes one account's picked files as far as the outbox's sender. The outbox alone says what is
 * left to do, so a restart at any step carries on from there.
 */

import {
  addUploads,
  awaitedPhotoIds,
  currentUploads,
  stageUpload,
  updateUploads,
  useLibrary,
} from '@/features/library';
import type { Upload } from '@/features/library';
import { newId } from '@/lib/ids';
import { PartUnreachable } from '@/platform/part-unreachable';
import type { Originals, Picked } from '@/platform/picking.types';
import { shrink, SHRINKS_AT_ONCE } from '@/platform/shrink';

import { useImport } from '../store/import-state';
import { reasonFor } from './failure';
import { readPick, sourceOf } from './read-pick';
import { settleReadings, type ReadUpload } from './settle-readings';

export interface Importer {
  add(picked: readonly Picked[]): Promise<void>;
  stop(): void;
}

/** Readings reach the grid in groups, so that it is not redrawn for every file. */
const READING_GROUP_MS = 250;
const UNREACHABLE_PAUSE_MS = 3000;

export function startImporter(originals: Originals): Importer {
  /** `arriving` ones are still being moved in, and `elsewhere` ones may belong to another tab. */
  const claims = new Map<string, 'arriving' | 'elsewhere' | 'abandoned' | 'mine'>();
  const busyIds = new Set<string>();
  let isReading = false;
  let isPickNew = false;
  let freeShrinkers = SHRINKS_AT_ONCE;
  let isStopped = false;

  const isWaiting = (photoId: string): boolean =>
    !isStopped && currentUploads().some((upload) => upload.photoId === photoId);

  function dueFor(step: 'read' | 'shrink'): Upload[] {
    const { isSender } = useLibrary.getState();
    if (isStopped) return [];
    return currentUploads().filter(({ photoId, parked, staged, facts }) => {
      if (parked || staged || busyIds.has(photoId) || (facts ? 'shrink' : 'read') !== step)
        return false;
      return claims.get(photoId) === 'mine' || (isSender && claims.get(photoId) === 'abandoned');
    });
  }

  /** What a person is looking at comes first: a large pick takes many minutes to shrink. */
  function nextToShrink(): Upload | undefined {
    const due = dueFor('shrink');
    const dueById = new Map(due.map((upload) => [upload.photoId, upload]));
    return dueById.get(awaitedPhotoIds().find((id) => dueById.has(id)) ?? '') ?? due[0];
  }

  /** Offline is waiting: the upload stays as it is, and comes round again. */
  function setAside(photoId: string): void {
    setTimeout(() => {
      busyIds.delete(photoId);
      pump();
    }, UNREACHABLE_PAUSE_MS);
  }

  async function readGroup(unread: readonly Upload[]): Promise<void> {
    isReading = true;
    const group: ReadUpload[] = [];
    // A pick's first tile waits for no other file.
    const endsAt = isPickNew ? 0 : Date.now() + READING_GROUP_MS;
    isPickNew = false;
    try {
      for (const upload of unread) {
        group.push({ upload, reading: await readPick(upload, originals) });
        if (isStopped || Date.now() >= endsAt) break;
      }
      if (!isStopped) await settleReadings(group);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, UNREACHABLE_PAUSE_MS));
    }
    isReading = false;
    pump();
  }

  async function shrinkAndStage(upload: Upload): Promise<void> {
    const { photoId } = upload;
    const source = sourceOf(upload);
    const original = await originals.open(photoId, source, 'shrink');
    if (!original) return void (await updateUploads([{ photoId, parked: 'source_gone' }]));
    const { image, width, height } = await shrink(original.image, source.format ?? 'jpeg');
    if (!isWaiting(photoId)) return originals.discard(image);
    await stageUpload(photoId, image, { width, height });
    originals.release(photoId);
  }

  async function prepare(upload: Upload): Promise<void> {
    const { photoId } = upload;
    freeShrinkers--;
    busyIds.add(photoId);
    try {
      await shrinkAndStage(upload);
      busyIds.delete(photoId);
    } catch (error) {
      if (error instanceof PartUnreachable) setAside(photoId);
      else {
        await updateUploads([{ photoId, parked: reasonFor(error) }]);
        busyIds.delete(photoId);
      }
    }
    freeShrinkers++;
    pump();
  }

  function pump(): void {
    const unread = isReading ? [] : dueFor('read');
    if (unread.length > 0) void readGroup(unread);
    while (freeShrinkers > 0 && !useImport.getState().isPaused) {
      const unshrunk = nextToShrink();
      if (!unshrunk) break;
      void prepare(unshrunk);
    }
  }

  async function takeUp(picks: Parameters<Originals['hold']>[0]): Promise<void> {
    if (isStopped) return;
    await originals.hold(picks);
    for (const { photoId } of picks) claims.set(photoId, 'mine');
    pump();
  }

  function followOutbox(uploads: readonly Upload[]): void {
    const waitingIds = new Set(uploads.map(({ photoId }) => photoId));
    for (const [photoId, claim] of claims) {
      if (waitingIds.has(photoId) || claim === 'arriving') continue;
      claims.delete(photoId);
      originals.release(photoId);
    }
    const unclaimed = uploads.filter(({ photoId }) => !claims.has(photoId));
    for (const upload of unclaimed) {
      claims.set(upload.photoId, 'elsewhere');
      void originals.whenAbandoned(sourceOf(upload)).then(() => {
        claims.set(upload.photoId, 'abandoned');
        pump();
      });
    }
    pump();
  }

  const subscriptions = [
    useLibrary.subscribe(({ uploads, isSender }, before) => {
      if (uploads !== before.uploads || isSender !== before.isSender) followOutbox(uploads);
    }),
    useImport.subscribe(pump),
  ];
  followOutbox(useLibrary.getState().uploads);

  return {
    async add(picked) {
      isPickNew = true;
      const batchId = newId();
      const picks = picked.map((each) => ({ ...each, batchId, photoId: newId() }));
      for (const { photoId } of picks) claims.set(photoId, 'arriving');
      const stored = addUploads(picks.map(({ file, ...record }) => record));
      // The first tile does not wait until the whole pick is recorded and moved in.
      const early = picks.slice(0, 1).filter(({ photoId }) => isWaiting(photoId));
      await Promise.all([takeUp(early), stored]);
      await takeUp(picks.slice(early.length));
    },
    stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const photoId of claims.keys()) originals.release(photoId);
    },
  };
}
