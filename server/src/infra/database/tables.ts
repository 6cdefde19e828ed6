/** Only types that SQLite and PostgreSQL treat alike: text, 0/1 flags, and instants in milliseconds. */

import type { EntryKind, Persona, Precision, SubjectType } from '@family/core';
import type { Kysely } from 'kysely';

export type Flag = 0 | 1;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface UserRow {
  id: string;
  authId: string;
  email: string;
  /** Whether a mailed code, or Google, has shown that the address is this person's. */
  emailProved: Flag;
  passwordHash: string | null;
  googleSubject: string | null;
  displayName: string;
  aiConsent: Flag;
  aiConsentAt: number | null;
  createdAt: number;
  deletionState: 'active' | 'deleting';
  changeCount: number;
  photoCount: number;
}

export interface PhotoRow {
  ownerId: string;
  id: string;
  version: number;
  storageFileId: string;
  sourceHash: string;
  width: number;
  height: number;
  /** The size of the stored image. */
  fullBytes: number;
  thumbhash: string;
  takenAt: string | null;
  takenAtPrecision: Precision | null;
  needsDate: Flag;
  fileDateDoubted: Flag;
  /** JSON. */
  fileDate: string | null;
  fileName: string | null;
  albumName: string | null;
  addedAt: number;
  addedOn: string;
  pickOrder: number;
  story: string | null;
  storyRevision: number;
  storySavedAt: number;
  /** JSON. */
  storyConflicts: string;
}

/** A text that is no longer the story, or a refused one that a person has settled. */
export interface StoryVersionRow {
  id: string;
  ownerId: string;
  photoId: string;
  /** Null records that the story was cleared. */
  text: string | null;
  savedAt: number;
  /** The revision that its save named, by which a repeat of that save is recognised. */
  editedRevision: number | null;
  /** The story's revision when this text became a version. */
  retiredAtRevision: number;
}

export interface CampfireRow {
  id: string;
  hostId: string;
  title: string;
  subjectType: SubjectType;
  inviteCode: string;
  state: 'lit' | 'closed';
  createdAt: number;
  changeCount: number;
}

export interface EntryRow {
  id: string;
  campfireId: string;
  position: number;
  authorId: string;
  kind: EntryKind;
  text: string;
  /** One of the author's photos. It outlasts the photo, which is how a removal is known. */
  photoId: string | null;
  createdAt: number;
  editedAt: number | null;
}

export interface ReflectionRow {
  id: string;
  userId: string;
  photoId: string;
  persona: Persona;
  text: string;
  localDate: string;
  createdAt: number;
  isSample: Flag;
}

export type JobKind = 'remove_files' | 'erase_account';

export interface JobRow {
  kind: JobKind;
  subject: string;
  dueAt: number;
  claims: number;
}

export interface Tables {
  installation: { formatVersion: number; epoch: string };
  users: UserRow;
  sessions: { tokenHash: string; userId: string; revoked: Flag; createdAt: number };
  /** Tied to no one: they only let a phone learn that its account is gone. */
  erasedTokens: { tokenHash: string };
  exportTickets: { ticketHash: string; tokenHash: string; expiresAt: number };
  resetCodes: { userId: string; codeHash: string; expiresAt: number };
  /** Devices that have signed in, each of which has its own allowance of wrong guesses. */
  knownDevices: { userId: string; deviceHash: string };
  attempts: { subjectHash: string; scope: string; count: number; resetsAt: number };
  photos: PhotoRow;
  deletedPhotos: { ownerId: string; id: string; version: number };
  storyVersions: StoryVersionRow;
  campfires: CampfireRow;
  memberships: { campfireId: string; userId: string; joinedAt: number };
  entries: EntryRow;
  reflections: ReflectionRow;
  /** One row for each user: the latest day on which they had a reflection. */
  dailyQuotas: { userId: string; localDate: string; used: number };
  jobs: JobRow;
  /** While one has not run out, no job starts. */
  jobHolds: { id: string; expiresAt: number };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
