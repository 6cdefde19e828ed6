export interface Row {
  table: string;
  key: string;
  /** Any JSON value. Null removes the row. */
  value: unknown;
}

/** Small JSON rows in named tables, kept on the device. */
export interface Records {
  read<Value>(table: string): Promise<Map<string, Value>>;
  /** Tables are written in the order given: a kill can keep the first and lose the later ones. */
  write(rows: readonly Row[]): Promise<void>;
  erase(): Promise<void>;
  /** Reports the rows that another browser tab wrote. */
  watch(listener: (rows: Row[]) => void): () => void;
}
