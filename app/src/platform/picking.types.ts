/** How to find a picked file again. It is stored with the upload, so it is JSON and holds no absolute path. */
export interface Source {
  /** The system picker's copy, by its name in the cache. */
  copyName?: string;
  /** The photo in the phone's library. */
  assetId?: string;
  /** The browser tab that holds the file, and when it was picked there. */
  tab?: { id: string; pickedAt: number };
  byteCount?: number;
}

export interface Picked {
  source: Source;
  fileName: string | null;
  albumName: string | null;
  /** In a browser. */
  file?: File;
}

export type PhotoAccess = 'all' | 'limited' | 'denied';

/** A picked file, opened. Any call may reject when the file cannot be read. */
export interface Original {
  byteCount: number;
  /** What the shrinker takes: a URI on a phone, a Blob in a browser. */
  image: string | Blob;
  read(): Promise<{ bytes: Uint8Array; sha256: string }>;
  /** Milliseconds since 1970, as the phone's library gives them. */
  libraryTime(): Promise<number | null>;
}

/**
 * One account's picked files. A copy waits among the staged files under its photo's id, where
 * the shrunk image replaces it, so it is swept and wiped with them.
 */
export interface Originals {
  hold(picks: readonly (Picked & { photoId: string })[]): Promise<void>;
  /** Resolves once no other copy of the app is working on this file. */
  whenAbandoned(source: Source): Promise<void>;
  /** Null when the file is gone. */
  open(photoId: string, source: Source, step: 'read' | 'shrink'): Promise<Original | null>;
  /** The file is no longer needed. */
  release(photoId: string): void;
  /** Deletes a shrunk image that will not be staged. */
  discard(image: string | Blob): void;
}

export interface Shrunk {
  image: string | Blob;
  width: number;
  height: number;
}

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heic';

export interface PhoneAlbum {
  /** Null for the whole library. */
  id: string | null;
  title: string | null;
  count: number;
  coverId: string;
}

export interface AlbumPhoto {
  /** Also the URI that draws it. */
  assetId: string;
  fileName: string | null;
}
