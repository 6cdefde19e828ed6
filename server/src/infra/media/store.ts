export interface MediaFile {
  key: string;
  bytes: Uint8Array;
}

export interface MediaStore {
  /**
   * Resolves once the files would survive a power cut, and fails only when no write is running.
   * A key is written only once.
   */
  put(files: MediaFile[]): Promise<void>;
  /** Null when there is no such file. */
  read(key: string): Promise<Buffer | null>;
  /** Removing a missing file succeeds. */
  remove(key: string): Promise<void>;
}
