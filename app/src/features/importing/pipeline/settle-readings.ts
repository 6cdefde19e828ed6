/** Writes a group of readings to the outbox. A duplicate ends here, before it ever has a tile. */

import {
  discardUploads,
  finishAsDuplicates,
  replaceUploads,
  updateUploads,
  useLibrary,
  type Upload,
} from '@/features/library';

import { countSkipped } from '../store/import-state';
import { sourceOf, type Reading } from './read-pick';

type PhotoReading = Extract<Reading, { kind: 'photo' }>;

export interface ReadUpload {
  upload: Upload;
  reading: Reading;
}

/** One that failed before it was hashed is known by its place in the library, or its name and size. */
function isEarlierTry(failed: Upload, { fileName }: Upload, now: PhotoReading): boolean {
  if (failed.sourceHash) return failed.sourceHash === now.sourceHash;
  const { assetId, byteCount } = sourceOf(failed);
  if (assetId) return assetId === now.source.assetId;
  return failed.fileName === fileName && byteCount === now.source.byteCount;
}

export async function settleReadings(group: readonly ReadUpload[]): Promise<void> {
  const { photos, uploads } = useLibrary.getState();
  const waitingIds = new Set(uploads.map(({ photoId }) => photoId));
  const failed = uploads.filter(({ parked }) => parked);
  const hashes = new Set(group.map(({ reading }) => 'facts' in reading && reading.sourceHash));
  const idByHash = new Map<string, string>();
  for (const { id, sourceHash, uploadState } of photos)
    if (sourceHash && uploadState !== 'failed' && hashes.has(sourceHash))
      idByHash.set(sourceHash, id);

  const steps: Parameters<typeof updateUploads>[0][number][] = [];
  const skippedIds: string[] = [];
  const twinIdById = new Map<string, string>();
  const newIdByFailedId = new Map<string, string>();
  for (const { upload, reading } of group) {
    const { photoId } = upload;
    if (!waitingIds.has(photoId)) continue;
    if (reading.kind === 'skipped') skippedIds.push(photoId);
    else if (reading.kind === 'failed')
      steps.push({ photoId, parked: reading.reason, source: reading.source });
    else {
      const { sourceHash, facts, source } = reading;
      const keptId = idByHash.get(sourceHash) ?? photoId;
      idByHash.set(sourceHash, keptId);
      if (keptId === photoId) steps.push({ photoId, sourceHash, facts, source });
      else twinIdById.set(photoId, keptId);
      for (const earlier of failed.filter((each) => isEarlierTry(each, upload, reading)))
        newIdByFailedId.set(earlier.photoId, keptId);
    }
  }
  countSkipped(skippedIds.length);
  await Promise.all([
    updateUploads(steps),
    skippedIds.length > 0 && discardUploads(skippedIds),
    twinIdById.size > 0 && finishAsDuplicates(twinIdById),
    newIdByFailedId.size > 0 && replaceUploads(newIdByFailedId),
  ]);
}
