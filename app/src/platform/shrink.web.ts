import { limits } from '@family/core';

import { JPEG_QUALITY } from './jpeg-quality';
import { PartUnreachable } from './on-demand';
import type { Shrunk } from './picking.types';
import type * as Phone from './shrink';
import { drawJpeg, type ShrinkJob } from './workers/draw-jpeg';

/** The browser decodes and encodes off the page's thread, so two photos overlap. */
export const SHRINKS_AT_ONCE: typeof Phone.SHRINKS_AT_ONCE = 2;

const IDLE_WORKER_MS = 10_000;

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

export const shrink: typeof Phone.shrink = async (image, format) => {
  const job = { file: image as Blob, edge: limits.uploadEdgePixels, quality: JPEG_QUALITY };
  if (format === 'heic') return shrinkHeic(job);
  return drawJpeg(await createImageBitmap(job.file), job);
};
