export interface Row {
  table: string;
  key: string;
  /** Any JSON value. Null removes the row. */
  value: unknown;
}

/** Small JSON rows in named tables, kept on the device. */
export interface Records {
  read<Value>(table: string): Promise<Map<string, Value>>;
  /** A kill can keep the rows of the first tables given, and lose the later ones. */
  write(rows: readonly Row[]): Promise<void>;
  erase(): Promise<void>;
  /** Reports the rows that another browser tab wrote. */
  watch(listener: (rows: Row[]) => void): () => void;
}
