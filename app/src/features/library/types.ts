import type {
  DateEdit,
  DateStanding,
  ErrorCode,
  FileDate,
  PartialDate,
  Placed,
  TakenAt,
} from '@family/core';
import type { Photo } from '@family/core/contract';

/** Why a change was parked: the server's refusal, or what went wrong on this device. */
export type ParkReason =
  | ErrorCode
  | 'source_gone'
  | 'not_a_photo'
  | 'unreadable'
  | 'file_too_large'
  | 'too_many_pixels'
  | 'device_full';

/** What a picked file says about itself. */
export interface UploadFacts extends TakenAt {
  fileDate: FileDate | null;
  needsDate: boolean;
  caption: string | null;
}

export interface PickedPhoto {
  photoId: string;
  batchId: string;
  fileName: string | null;
  albumName: string | null;
  /** Whatever the importer needs to find the file again, as JSON. */
  source: unknown;
}

interface Queued {
  id: string;
  photoId: string;
  /** Rises with every change made on this device. */
  order: number;
  parked?: ParkReason;
}

/** Its `id` is its `photoId`. It has a tile once it has `facts`, and is sent once `staged`. */
export interface Upload extends Queued, PickedPhoto {
  kind: 'upload';
  addedAt: string;
  addedOn: string;
  facts?: UploadFacts;
  sourceHash?: string;
  staged?: { width: number; height: number };
  /** Set before the first send: from then on the server may hold it. */
  attempted?: boolean;
}

export interface DateChange extends Queued {
  kind: 'date';
  edit: DateEdit & { replaces: TakenAt };
}

/** The story that a text was written over. `revision` is null before the photo is stored. */
export interface StoryBase {
  story: string | null;
  revision: number | null;
}

export interface StoryChange extends Queued {
  kind: 'story';
  story: string | null;
  base: StoryBase;
  settles: string[];
}

export interface Deletion extends Queued {
  kind: 'deletion';
  seenStory: string | null;
  seenConflictCount: number;
}

export type Change = Upload | DateChange | StoryChange | Deletion;

/** Each editor writes under its own id, so two tabs never overwrite each other's text. */
export interface Draft {
  id: string;
  photoId: string;
  text: string;
  base: StoryBase;
  order: number;
}

/** How a picked photo ended, kept until the import's summary is dismissed. */
export interface Receipt {
  batchId: string;
  /** The photo that the library now has for it. */
  photoId: string;
  outcome: 'added' | 'already_here';
  source: unknown;
}

/** What screens show: the server's record with the waiting changes laid over it. */
export interface LibraryPhoto extends Placed, DateStanding {
  addedAt: string;
  addedOn: string;
  fileDate: FileDate | null;
  fileName: string | null;
  albumName: string | null;
  sourceHash: string | null;
  /** 0 until the photo has been shrunk. */
  width: number;
  height: number;
  /** Null until the photo is stored. */
  remote: Pick<Photo, 'url' | 'thumbUrl' | 'thumbhash'> | null;
  uploadState: 'pending' | 'uploading' | 'done' | 'failed';
  uploadFailure: ParkReason | null;
  story: string | null;
  storyRevision: number | null;
  /** The story is saved on this device and not yet on the server. */
  storyUnsent: boolean;
  storyConflicts: Photo['storyConflicts'];
  /** A date set here that lost to one set elsewhere. `mine` is null when it was cleared here. */
  dateConflict: { mine: PartialDate | null } | null;
  /** A delete was refused because the story changed elsewhere, so the person is asked again. */
  deleteRefused: boolean;
}
