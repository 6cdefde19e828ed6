import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { unzipSync } from 'fflate';
import { expect, it, vi } from 'vitest';

import { zipStream } from './zip-stream';

it('asks for no more entries than its reader has room for', async () => {
  let asked = 0;
  async function* entries() {
    while (asked < 50) yield { path: `${asked++}.jpg`, content: Buffer.alloc(300_000) };
  }
  const zip = zipStream(entries());
  await setTimeout(100);
  expect(asked).toBeLessThan(5);
  expect(Object.keys(unzipSync(await buffer(zip)))).toHaveLength(50);
});

it('holds more entries than a ZIP without its 64-bit form can list', async () => {
  async function* entries() {
    for (let count = 0; count < 66_000; count++)
      yield { path: `ছবি ${count}`, content: Buffer.from('x') };
  }
  const names = Object.keys(unzipSync(await buffer(zipStream(entries()))));
  expect([names.length, names.at(-1)]).toEqual([66_000, 'ছবি 65999']);
});

it('marks its entries as made on Unix, so that unzip reads their names as UTF-8', async () => {
  async function* entries() {
    yield { path: 'বিয়ে.jpg', content: Buffer.from('x') };
  }
  const zip = await buffer(zipStream(entries()));
  const listed = zip.indexOf('PK\x01\x02');
  expect({ system: zip[listed + 5], isUtf8: zip[listed + 9] & 8 }).toEqual({
    system: 3,
    isUtf8: 8,
  });
});

it('stops asking for entries when its reader has gone', async () => {
  let [asked, hasEnded] = [0, false];
  async function* entries() {
    try {
      while (asked < 50) {
        if (++asked === 3) zip.destroy();
        yield { path: `${asked}.jpg`, content: Buffer.from('x') };
      }
    } finally {
      hasEnded = true;
    }
  }
  const zip = zipStream(entries());
  await vi.waitUntil(() => hasEnded, { timeout: 20_000 });
  expect(asked).toBe(3);
});

it('fails, and does not end as if whole, when an entry cannot be read', async () => {
  async function* content() {
    yield 'half';
    throw new Error('The database is gone.');
  }
  async function* entries() {
    yield { path: 'photos.json', content: content() };
  }
  await expect(buffer(zipStream(entries()))).rejects.toThrow('The database is gone.');
});
