import { limits } from '@family/core';

import { JPEG_QUALITY } from './jpeg-quality';
import { PartUnreachable } from './part-unreachable';
import type * as Phone from './shrink';
import { loadTagReader } from './tag-reader';
import type { ShrinkJob } from './workers/draw-jpeg';
import { createWorkerPool } from './workers/worker-pool';

export const SHRINKS_AT_ONCE: typeof Phone.SHRINKS_AT_ONCE = 2;

/** libheif's memory never shrinks while its worker lives. */
const IDLE_HEIC_WORKER_MS = 10_000;
const WEBP_FLAGS_AT = 20;
const WEBP_HAS_EXIF = 0x08;

// Metro bundles a worker only where it sees this exact form.
const workers = createWorkerPool(
  () => new Worker(new URL('./workers/shrink.worker', window.location.href)),
);
const heicWorkers = createWorkerPool(
  () => new Worker(new URL('./workers/heic.worker', window.location.href)),
  IDLE_HEIC_WORKER_MS,
);

/** Chromium ignores a WebP's orientation. Hiding the tags makes every browser do so, and it is applied by hand. */
async function withOrientationApart(webp: Blob): Promise<Pick<ShrinkJob, 'file' | 'orientation'>> {
  const { readOrientation } = await loadTagReader().catch(() => {
    throw new PartUnreachable();
  });
  const bytes = new Uint8Array(await webp.arrayBuffer());
  const orientation = readOrientation(bytes);
  if (orientation > 1) bytes[WEBP_FLAGS_AT]! &= ~WEBP_HAS_EXIF;
  return { file: new Blob([bytes]), orientation };
}

export const prepareShrinking: typeof Phone.prepareShrinking = () => workers.fill(SHRINKS_AT_ONCE);

export const shrink: typeof Phone.shrink = async (image, format) => {
  const job = { file: image as Blob, edge: limits.uploadEdgePixels, quality: JPEG_QUALITY };
  // A reload just after staging leaves the shrunk JPEG, a bare Blob, in the original's place.
  const isOriginal = image instanceof File;
  if (isOriginal && format === 'heic') return heicWorkers.run(job);
  if (isOriginal && format === 'webp')
    return workers.run({ ...job, ...(await withOrientationApart(image)) });
  return workers.run(job);
};
