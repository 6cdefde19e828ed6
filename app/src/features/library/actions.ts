/** What other features can do to the open library. Each resolves to whether the device stored it. */

import { today } from '@/lib/today';
import type { ShrunkImage } from '@/platform/staged-files';

import type { Transition } from './library';
import { currentLibrary } from './open-library';
import { followTwin, moveWork } from './outbox/departures';
import * as edits from './outbox/edits';
import * as uploads from './outbox/uploads';
import { drop, putDraft } from './store/tables';
import type { Draft, LibraryPhoto, PickedPhoto, StoryBase, Upload } from './types';

async function change(transition: Transition): Promise<boolean> {
  return (await currentLibrary()?.change(transition)) ?? false;
}

export async function refreshLibrary(): Promise<void> {
  await currentLibrary()?.refresh();
}

export const setDates = (settings: readonly edits.DateSetting[]): Promise<boolean> =>
  change((tables, stamp) => edits.setDates(tables, stamp, settings));

/** "These are old prints": those that no person has dated then need a date. */
export const doubtDates = (photoIds: readonly string[]): Promise<boolean> =>
  change((tables, stamp) => edits.doubtDates(tables, stamp, photoIds));

/** Accepts the other device's date, or keeps a photo whose delete was refused. */
export const dismissRefusal = (photoId: string, kind: 'date' | 'deletion'): Promise<boolean> =>
  change((tables) => edits.dismissRefusal(tables, photoId, kind));

export const deletePhotos = (photoIds: readonly string[]): Promise<boolean> =>
  change((tables, stamp) => edits.deletePhotos(tables, stamp, photoIds));

/** Take it from the photo whose story filled the editor, not from the photo at the time of saving. */
export const storyBaseOf = (photo: LibraryPhoto): StoryBase => ({
  story: photo.story,
  revision: photo.storyRevision,
});

/** `replacesIds` are the drafts that this one took over. */
export const keepDraft = (
  draft: Omit<Draft, 'order'>,
  replacesIds: readonly string[] = [],
): Promise<boolean> =>
  change((tables, stamp) => [
    putDraft({ ...followTwin(tables, draft), order: stamp().order }),
    ...replacesIds.map((id) => drop('drafts', id)),
  ]);

export const discardDrafts = (draftIds: readonly string[]): Promise<boolean> =>
  change(() => draftIds.map((id) => drop('drafts', id)));

export const saveStory = (save: edits.StorySave): Promise<boolean> =>
  change((tables, stamp) => edits.saveStory(tables, stamp, save));

export const currentUpload = (photoId: string): Upload | undefined =>
  currentLibrary()?.upload(photoId);

export const addUploads = (picked: readonly PickedPhoto[]): Promise<boolean> =>
  change((_, stamp) =>
    uploads.addUploads(stamp, picked, { addedAt: new Date().toISOString(), addedOn: today() }),
  );

/** `{ parked: reason }` fails an upload, and `{ parked: undefined }` retries it. */
export const updateUploads = (
  steps: readonly (uploads.UploadProgress & { photoId: string })[],
): Promise<boolean> =>
  change((tables) =>
    steps.flatMap(({ photoId, ...progress }) => uploads.updateUpload(tables, photoId, progress)),
  );

/** Keeps the shrunk file and puts it in line. Rejects when the device cannot keep it. */
export async function stageUpload(
  photoId: string,
  image: ShrunkImage,
  size: { width: number; height: number },
): Promise<boolean> {
  const library = currentLibrary();
  await library?.staged.keep(photoId, image);
  return (
    (await library?.progress((tables) =>
      uploads.updateUpload(tables, photoId, { staged: size }),
    )) ?? false
  );
}

/** Ends uploads as "already here", and moves what was typed for each to its twin. */
export const finishAsDuplicates = (twinIdById: ReadonlyMap<string, string>): Promise<boolean> =>
  change((tables) =>
    [...twinIdById].flatMap(([photoId, twinId]) => uploads.finishUpload(tables, photoId, twinId)),
  );

/** Failed uploads were picked again: each new pick takes over the date and story. */
export const replaceUploads = (newIdByFailedId: ReadonlyMap<string, string>): Promise<boolean> =>
  change((tables) =>
    [...newIdByFailedId].flatMap(([failedId, newId]) => moveWork(tables, failedId, newId)),
  );

export const discardUploads = (photoIds: readonly string[]): Promise<boolean> =>
  change((tables, stamp) => uploads.discardUploads(tables, stamp, photoIds));

export const clearReceipts = (): Promise<boolean> =>
  change((tables) => [...tables.receipts.keys()].map((key) => drop('receipts', key)));

/** Images wait until this is called with true, so that "Wi-Fi only" holds from launch. */
export function allowUploads(uploadsAllowed: boolean): void {
  currentLibrary()?.permit({ uploadsAllowed });
}
