import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Iterable<Uint8Array> | AsyncIterable<string>;
  compress: boolean;
}

/** Asks for an entry only when the reader has nearly caught up, so that few are in memory. */
export function zipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // The connection breaks, so that nobody takes part of an archive for the whole.
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);

  // The writer keeps each entry's callback to the end, so the callback must not hold the content.
  let waiting: Readable;
  const turnOf = (path: string, compress: boolean): Promise<void> =>
    new Promise((resolve) =>
      zip.addReadStreamLazy(path, { compress }, (begin) => {
        begin(null, waiting);
        resolve();
      }),
    );

  async function write(): Promise<void> {
    for await (const { path, content, compress } of entries) {
      waiting = Readable.from(content, { objectMode: false }).on('error', fail);
      await turnOf(path, compress);
    }
    zip.end();
  }
  write().catch(fail);
  return output;
}
