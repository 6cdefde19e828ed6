import { Readable } from 'node:stream';
import { promisify } from 'node:util';

import ZipStream from 'zip-stream';

export interface ZipEntry {
  path: string;
  /** Bytes are stored as they are, and text is compressed. */
  content: Buffer | AsyncIterable<string>;
}

/** Asks for an entry only when the reader has nearly caught up, so that few are in memory. */
export function zipStream(entries: AsyncIterable<ZipEntry>): ZipStream {
  const zip = new ZipStream({ forceLocalTime: true });
  const add = promisify(zip.entry.bind(zip));

  async function write(): Promise<void> {
    for await (const { path, content } of entries) {
      if (zip.destroyed) return;
      const store = Buffer.isBuffer(content);
      const source = store ? content : Readable.from(content, { objectMode: false });
      // Without a Unix mode, unzip takes the name for DOS text, and garbles Bangla.
      await add(source, { name: path, store, mode: 0o644 });
      if (zip.writableNeedDrain) await new Promise((resolve) => zip.once('drain', resolve));
    }
    zip.finalize();
  }
  // The connection breaks, so that nobody takes part of an archive for the whole.
  write().catch((error: Error) => zip.destroy(error));
  return zip;
}
