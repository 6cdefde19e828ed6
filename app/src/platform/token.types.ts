export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** Reports a sign-in or sign-out in another browser tab. */
  watch?(listener: () => void): void;
}
