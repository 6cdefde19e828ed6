/**
 * Takes one account's picked files as far as the outbox's sender. The outbox alone says what is
 * left to do, so a restart at any step carries on from there.
 */

import {
  addUploads,
  awaitedPhotoIds,
  currentUpload,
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

type Step = 'read' | 'shrink';

function stepOf({ parked, staged, facts }: Upload): Step | null {
  if (parked || staged) return null;
  return facts ? 'shrink' : 'read';
}

export function startImporter(originals: Originals): Importer {
  /** `arriving` ones are still being moved in, and `elsewhere` ones may belong to another tab. */
  const claims = new Map<string, 'arriving' | 'elsewhere' | 'abandoned' | 'mine'>();
  const busyIds = new Set<string>();
  let isReading = false;
  let isPickNew = false;
  let freeShrinkers = SHRINKS_AT_ONCE;
  let isStopped = false;

  const isWaiting = (photoId: string): boolean => !isStopped && !!currentUpload(photoId);

  /** The upload as it is now, if this tab is to take it through `step`. */
  function dueFor(step: Step, photoId: string): Upload | undefined {
    const upload = currentUpload(photoId);
    if (isStopped || !upload || stepOf(upload) !== step || busyIds.has(photoId)) return undefined;
    const claim = claims.get(photoId);
    const isOurs = claim === 'mine' || (claim === 'abandoned' && useLibrary.getState().isSender);
    return isOurs ? upload : undefined;
  }

  /** In the order picked. Lazy, since a queue can hold thousands and mostly the first is wanted. */
  function* queuedFor(step: Step): Generator<Upload, undefined> {
    for (const listed of useLibrary.getState().uploads) {
      const upload = stepOf(listed) === step && dueFor(step, listed.photoId);
      if (upload) yield upload;
    }
  }

  /** What a person is looking at comes first: a large pick takes many minutes to shrink. */
  function nextToShrink(): Upload | undefined {
    const [awaited] = awaitedPhotoIds().flatMap((photoId) => dueFor('shrink', photoId) ?? []);
    return awaited ?? queuedFor('shrink').next().value;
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
    const unread = isReading ? [] : [...queuedFor('read')];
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
