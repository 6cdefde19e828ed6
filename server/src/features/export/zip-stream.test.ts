import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { zipStream } from './zip-stream';

it('asks for no more entries than its reader has room for', async () => {
  let asked = 0;
  async function* entries() {
    while (asked < 50)
      yield { path: `${asked++}.jpg`, content: [Buffer.alloc(300_000)], compress: false };
  }
  const zip = zipStream(entries());
  await setTimeout(100);
  expect(asked).toBeLessThan(5);
  expect(Object.keys(unzipSync(await buffer(zip)))).toHaveLength(50);
});

it('fails, and does not end as if whole, when an entry cannot be read', async () => {
  async function* content() {
    yield 'half';
    throw new Error('The database is gone.');
  }
  async function* entries() {
    yield { path: 'photos.json', content: content(), compress: true };
  }
  await expect(buffer(zipStream(entries()))).rejects.toThrow('The database is gone.');
});
