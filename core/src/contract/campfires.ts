import { z } from 'zod';

import { limits } from '../limits';
import { readInviteCode } from '../text/invite-code';
import { entryKinds, subjectTypes } from '../vocabulary';
import { id, instant, requiredText } from './fields';

const count = z.number().int().nonnegative();
const title = requiredText(limits.campfireTitleLength);
const subjectType = z.enum(subjectTypes);
const role = z.enum(['host', 'participant']);
const kind = z.enum(entryKinds);
const text = requiredText(limits.entryLength);
const position = z.coerce.number().int().nonnegative();

export const campfire = z.object({
  id,
  hostId: id,
  title: z.string(),
  subjectType,
  /** For the host only. */
  inviteCode: z.string().optional(),
  state: z.enum(['lit', 'closed']),
  createdAt: instant,
  lastEntryAt: instant.nullable(),
  memberCount: count,
  /** The caller's. */
  role,
});
export type Campfire = z.infer<typeof campfire>;

/** The most recently active first. */
export const campfireList = z.object({ campfires: z.array(campfire) });

export const newCampfire = z.object({ title, subjectType });
export type NewCampfire = z.input<typeof newCampfire>;

export const campfireEdit = z.object({ title });

export const joinBody = z.object({ code: z.string().max(1000).overwrite(readInviteCode) });

export const memberList = z.object({
  members: z.array(z.object({ userId: id, displayName: z.string(), role, joinedAt: instant })),
});
export type Member = z.infer<typeof memberList>['members'][number];

export const memberParams = z.object({ id, userId: id });

export const entry = z.object({
  id,
  campfireId: id,
  /** Rises with each entry of the campfire. */
  position: count,
  authorId: id,
  authorName: z.string(),
  kind,
  text: z.string(),
  /** All that members learn of a photo. */
  photo: z
    .object({
      url: z.string(),
      thumbUrl: z.string(),
      width: count,
      height: count,
      thumbhash: z.string(),
    })
    .nullable(),
  photoRemoved: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Entry = z.infer<typeof entry>;

/** `before` pages backwards. `from` reads again as far back as a reader has got. */
export const entryQuery = z.object({ before: position.optional(), from: position.optional() });
export type EntryQuery = z.infer<typeof entryQuery>;

/** The newest entries that match, oldest first. `more` says that older ones exist. */
export const entryPage = z.object({ entries: z.array(entry), more: z.boolean() });
export type EntryPage = z.infer<typeof entryPage>;

/** Sending an `id` again answers with the entry that it made the first time. */
export const newEntry = z.object({
  id: id.optional(),
  campfireId: id,
  kind,
  text,
  photoId: id.nullish(),
});
export type NewEntry = z.input<typeof newEntry>;

/** Only the fields sent change. A null `photoId` takes the photo off. */
export const entryEdit = z.object({ kind, text, photoId: id.nullable() }).partial();
export type EntryEdit = z.input<typeof entryEdit>;

/** `GET /me/campfire-stake`: what others lose when the caller deletes a photo or the account. */
export const campfireStake = z.object({
  hostedCount: count,
  othersEntryCount: count,
  shownPhotoIds: z.array(id),
});
export type CampfireStake = z.infer<typeof campfireStake>;
