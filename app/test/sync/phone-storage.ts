/** Stands in for AsyncStorage, with Android's limits and a switch that cuts the power. */

const ROW_LIMIT_BYTES = 2 * 1024 * 1024;

export function phoneStorage({ totalLimitBytes = Infinity } = {}) {
  const values = new Map<string, string>();
  const storage = { values, totalLimitBytes, bytesWritten: 0, connect };
  let usedBytes = 0;

  /** One launch's view of it. After `writesLeft` more writes, that launch is dead. */
  function connect() {
    const launch = {
      writesLeft: Infinity,
      getAllKeys: async () => [...values.keys()],
      multiGet: async (keys) =>
        keys.map((key) => {
          if (Buffer.byteLength(values.get(key)) > ROW_LIMIT_BYTES)
            throw new Error('Row too big to fit into CursorWindow');
          return [key, values.get(key)];
        }),
      async multiSet(pairs) {
        if (launch.writesLeft-- <= 0) throw new Error('Killed');
        const bytesOf = (texts) =>
          texts.reduce((sum, text) => sum + Buffer.byteLength(text ?? ''), 0);
        const written = bytesOf(pairs.map(([, text]) => text));
        const growth = written - bytesOf(pairs.map(([key]) => values.get(key)));
        if (usedBytes + growth > storage.totalLimitBytes)
          throw new Error('database or disk is full');
        usedBytes += growth;
        storage.bytesWritten += written;
        for (const [key, text] of pairs) values.set(key, text);
      },
      multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    };
    return launch;
  }

  return storage;
}
