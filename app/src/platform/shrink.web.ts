import { limits } from '@family/core';

import { JPEG_QUALITY } from './jpeg-quality';
import { PartUnreachable } from './part-unreachable';
import type { Shrunk } from './picking.types';
import type * as Phone from './shrink';
import { loadTagReader } from './tag-reader';
import { drawJpeg, type ShrinkJob } from './workers/draw-jpeg';

/** The browser decodes and encodes off the page's thread, so two photos overlap. */
export const SHRINKS_AT_ONCE: typeof Phone.SHRINKS_AT_ONCE = 2;

const IDLE_WORKER_MS = 10_000;
const WEBP_FLAGS_AT = 20;
const WEBP_HAS_EXIF = 0x08;

/** Each with the timer that ends it. libheif's memory never shrinks while its worker lives. */
const idleWorkers = new Map<Worker, ReturnType<typeof setTimeout>>();

function takeWorker(): Worker {
  for (const [worker, timer] of idleWorkers) {
    clearTimeout(timer);
    idleWorkers.delete(worker);
    return worker;
  }
  // Metro bundles a worker only where it sees this exact form.
  return new Worker(new URL('./workers/heic.worker', window.location.href));
}

function rest(worker: Worker): void {
  const retire = (): void => {
    idleWorkers.delete(worker);
    worker.terminate();
  };
  idleWorkers.set(worker, setTimeout(retire, IDLE_WORKER_MS));
}

function shrinkHeic(job: ShrinkJob): Promise<Shrunk> {
  return new Promise((resolve, reject) => {
    const worker = takeWorker();
    worker.onmessage = ({ data }: MessageEvent<Shrunk | null>) => {
      rest(worker);
      if (data) resolve(data);
      else reject(new Error('The image could not be decoded'));
    };
    worker.onerror = (event) => {
      worker.terminate();
      // A script that could not be fetched gives a bare event, and one that threw an ErrorEvent.
      reject(event instanceof ErrorEvent ? new Error(event.message) : new PartUnreachable());
    };
    worker.postMessage(job);
  });
}

/** Chromium ignores a WebP's orientation. Hiding the tags makes every browser do so, and it is applied here. */
async function shrinkWebp(job: ShrinkJob): Promise<Shrunk> {
  const { readOrientation } = await loadTagReader().catch(() => {
    throw new PartUnreachable();
  });
  const bytes = new Uint8Array(await job.file.arrayBuffer());
  const orientation = readOrientation(bytes);
  if (orientation > 1) bytes[WEBP_FLAGS_AT]! &= ~WEBP_HAS_EXIF;
  return drawJpeg(await createImageBitmap(new Blob([bytes])), job, orientation);
}

export const shrink: typeof Phone.shrink = async (image, format) => {
  const job = { file: image as Blob, edge: limits.uploadEdgePixels, quality: JPEG_QUALITY };
  // A reload just after staging leaves the shrunk JPEG, a bare Blob, in the original's place.
  const isOriginal = image instanceof File;
  if (isOriginal && format === 'heic') return shrinkHeic(job);
  if (isOriginal && format === 'webp') return shrinkWebp(job);
  return drawJpeg(await createImageBitmap(job.file), job);
};
