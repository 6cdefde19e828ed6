import { z } from 'zod';

import { precisions } from '../dates/partial-date';
import { fileDateSources } from '../dates/photo-date';
import { limits } from '../limits';
import { isTooLong } from '../text/length';
import { storableText } from '../text/storable';
import { checkedBy, day, errorBody, id, instant } from './fields';

const precision = z.enum(precisions);
const story = checkedBy((text) => (isTooLong(text, limits.storyLength) ? 'text_too_long' : null));
const name = z.string().overwrite(storableText).max(limits.fileNameLength);
const count = z.number().int().nonnegative();
const takenAt = z.object({ takenAt: day.nullable(), takenAtPrecision: precision.nullable() });

const fileDate = z.object({
  date: day,
  precision,
  time: z.iso.time({ precision: 0 }).optional(),
  source: z.enum(fileDateSources),
});

export const photo = z.object({
  id,
  ownerId: id,
  /** The owner's change counter at this photo's last write: the higher of two copies is the newer. */
  version: count,
  storageFileId: z.string(),
  url: z.string(),
  thumbUrl: z.string(),
  width: count,
  height: count,
  ...takenAt.shape,
  addedAt: instant,
  /** The local day on the device that added it, so that every device shows the same month. */
  addedOn: day,
  /** Rises in the order that photos were picked, and breaks ties between equal dates. */
  pickOrder: count,
  story: z.string().nullable(),
  storyRevision: count,
  /** Texts refused as clashes, kept until a person settles them. */
  storyConflicts: z.array(z.object({ id, text: z.string() })),
  uploadState: z.literal('done'),
  fileDate: fileDate.nullable(),
  needsDate: z.boolean(),
  fileDateDoubted: z.boolean(),
  fileName: z.string().nullable(),
  albumName: z.string().nullable(),
  sourceHash: z.string(),
  /** Base64. */
  thumbhash: z.string(),
});
export type Photo = z.infer<typeof photo>;

/** A refusal caused by a change made elsewhere carries the photo as it is stored. */
export const photoErrorBody = errorBody.extend({ photo: photo.optional() });

/** The `meta` field of `POST /photos`. */
export const uploadMeta = z.object({
  id,
  sourceHash: z.hex().length(64).toLowerCase(),
  addedAt: instant.optional(),
  addedOn: day.optional(),
  pickOrder: count.optional(),
  fileName: name.nullish(),
  albumName: name.nullish(),
  fileDate: fileDate.nullish(),
  /** Whether the file's date is in doubt. By default it is, unless its source is trusted. */
  needsDate: z.boolean().optional(),
  ...takenAt.partial().shape,
  story: story.nullish(),
});
export type UploadMeta = z.input<typeof uploadMeta>;

export const feedQuery = z.object({
  since: z.string().max(100).optional(),
  limit: z.coerce.number().int().min(1).max(2000).default(500),
});

export const feedPage = z.object({
  photos: z.array(photo),
  deletedIds: z.array(id),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor was from before a restore, so this page is the first of a whole new listing. */
  restarted: z.boolean(),
});
export type FeedPage = z.infer<typeof feedPage>;

const dateEdit = z
  .object({ ...takenAt.shape, needsDate: z.boolean(), replaces: takenAt })
  .partial();

/** `PATCH /photos/:id`. Only the fields sent change. */
export const photoEdit = dateEdit
  .extend({
    story: story.nullable().optional(),
    /**
     * The revision that was edited. Null says that the text was written without sight of the
     * stored story: it fills an empty one, and clashes with a different one.
     */
    storyRevision: count.nullable().optional(),
    /** Conflicts that this save settles. Their texts join the earlier versions. */
    settles: z.array(id).max(100).optional(),
  })
  .refine((edit) => edit.story === undefined || edit.storyRevision !== undefined, {
    path: ['storyRevision'],
    message: 'is required with story',
  });
export type PhotoEdit = z.input<typeof photoEdit>;

/** `POST /photos/dates`. Each edit is applied or refused by itself. */
export const dateEdits = z.object({
  edits: z.array(dateEdit.extend({ id })).max(limits.photosPerCall),
});

/** One result for each edit or deletion, in order. `photo` is absent only when the photo is gone. */
export const batchResults = z.object({
  results: z.array(
    z.object({ id, refusal: errorBody.shape.code.nullable(), photo: photo.optional() }),
  ),
});
export type BatchResult = z.infer<typeof batchResults>['results'][number];

/** `DELETE /photos/:id`: what the person saw. Text that arrived since gives `story_changed`. */
export const deleteQuery = z.object({
  storyRevision: z.coerce.number().int().nonnegative().optional(),
  conflictCount: z.coerce.number().int().nonnegative().optional(),
});

/** `POST /photos/deletions`. Each is carried out or refused by itself. */
export const photoDeletions = z.object({
  deletions: z.array(deleteQuery.extend({ id })).max(limits.photosPerCall),
});
export type PhotoDeletion = z.infer<typeof photoDeletions>['deletions'][number];

/** `GET /photos/:id/story-versions`: earlier texts, newest first, without the current one. */
export const storyVersions = z.object({
  versions: z.array(z.object({ id, text: z.string(), savedAt: instant })),
});
export type StoryVersion = z.infer<typeof storyVersions>['versions'][number];
