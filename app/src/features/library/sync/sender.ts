/** Drains the outbox in two lanes, so that text never waits behind an image. */

import { limits } from '@family/core';

import { failureOf, type Failure } from '@/lib/http';

import { readyEdits, readyUploads } from '../outbox/next';
import type { Change } from '../types';
import type { SyncPorts } from './ports';
import { send } from './send';

export interface SenderControls {
  maySend(lane: 'text' | 'images'): boolean;
  /** A photo started or stopped travelling. */
  onTravel(photoId: string): void;
  /** The reason for backing off, or null once a call gets through. */
  onStall(reason: Failure['code'] | null): void;
}

export interface Sender {
  readonly busyPhotoIds: ReadonlySet<string>;
  pump(): void;
  /** Ends any back-off. */
  wake(): void;
  stop(): void;
}

interface Lane {
  name: 'text' | 'images';
  freeSlots: number;
  failuresInARow: number;
  pause?: ReturnType<typeof setTimeout>;
}

/** Enough to keep a link busy while the server works on one. */
const UPLOADS_AT_ONCE = 3;
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 30_000;

const readyIn = { text: readyEdits, images: readyUploads };

export function createSender(ports: SyncPorts, controls: SenderControls): Sender {
  const lanes: Lane[] = [
    { name: 'text', freeSlots: 1, failuresInARow: 0 },
    { name: 'images', freeSlots: UPLOADS_AT_ONCE, failuresInARow: 0 },
  ];
  const busyPhotoIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const failuresOf = (change: Change): number => failureCounts.get(change.id) ?? 0;
  let isStopped = false;

  function nextTrip(lane: Lane): [Change, ...Change[]] | undefined {
    // What failed goes to the back, so one bad item never holds up the rest.
    const [first, ...rest] = readyIn[lane.name](ports.tables)
      .filter(({ photoId }) => !busyPhotoIds.has(photoId))
      .sort((one, other) => failuresOf(one) - failuresOf(other));
    if (first?.kind !== 'date' && first?.kind !== 'deletion') return first && [first];
    return [
      first,
      ...rest.filter(({ kind }) => kind === first.kind).slice(0, limits.photosPerCall - 1),
    ];
  }

  function endPause(lane: Lane): void {
    clearTimeout(lane.pause);
    lane.pause = undefined;
  }

  function backOff(lane: Lane): void {
    if (lane.pause || isStopped) return;
    const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** lane.failuresInARow++, LONGEST_PAUSE_MS);
    lane.pause = setTimeout(() => {
      endPause(lane);
      pump();
    }, pauseMs);
  }

  async function travel(lane: Lane, changes: [Change, ...Change[]]): Promise<void> {
    lane.freeSlots--;
    for (const { photoId } of changes) busyPhotoIds.add(photoId);
    if (lane.name === 'images') controls.onTravel(changes[0].photoId);
    try {
      void ports.commit(await send(ports, changes));
      lane.failuresInARow = 0;
      controls.onStall(null);
    } catch (error) {
      for (const change of changes) failureCounts.set(change.id, failuresOf(change) + 1);
      backOff(lane);
      controls.onStall(failureOf(error).code);
    }
    for (const { photoId } of changes) busyPhotoIds.delete(photoId);
    if (lane.name === 'images') controls.onTravel(changes[0].photoId);
    lane.freeSlots++;
    pump();
  }

  function pump(): void {
    for (const lane of lanes) {
      while (!isStopped && lane.freeSlots > 0 && !lane.pause && controls.maySend(lane.name)) {
        const trip = nextTrip(lane);
        if (!trip) break;
        void travel(lane, trip);
      }
    }
  }

  return {
    busyPhotoIds,
    pump,
    wake() {
      lanes.forEach(endPause);
      pump();
    },
    stop() {
      isStopped = true;
      lanes.forEach(endPause);
    },
  };
}
