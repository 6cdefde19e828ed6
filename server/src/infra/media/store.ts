export interface MediaStore {
  /** Resolves once the bytes would survive a power cut. A key is written only once. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  read(key: string): Promise<Buffer | null>;
  /** Removing a missing file succeeds. */
  remove(key: string): Promise<void>;
}
