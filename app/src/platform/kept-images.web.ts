/** The images that a browser keeps. A page can empty this store, and cannot empty the HTTP cache. */

import { promisifyRequest } from 'idb-keyval';

/** The oldest go first. A browser that ran short of room would drop drafts along with them. */
const MOST_KEPT = { thumb: 10_000, full: 200 };

type Size = keyof typeof MOST_KEPT;

const sizes = Object.keys(MOST_KEPT);
let opened: Promise<IDBDatabase> | undefined;

function open(): Promise<IDBDatabase> {
  const request = indexedDB.open('images');
  request.onupgradeneeded = () => {
    for (const size of sizes) {
      request.result.createObjectStore(size, { autoIncrement: true }).createIndex('path', 'path');
    }
  };
  return promisifyRequest(request);
}

async function storeOf(size: string, mode: IDBTransactionMode): Promise<IDBObjectStore> {
  const database = await (opened ??= open());
  return database.transaction(size, mode, { durability: 'relaxed' }).objectStore(size);
}

export async function readKept(size: Size, path: string): Promise<Blob | undefined> {
  const store = await storeOf(size, 'readonly');
  return (await promisifyRequest<{ image: Blob } | undefined>(store.index('path').get(path)))
    ?.image;
}

export async function keep(size: Size, path: string, image: Blob): Promise<void> {
  const store = await storeOf(size, 'readwrite');
  const serial = Number(await promisifyRequest(store.add({ path, image })));
  store.delete(IDBKeyRange.upperBound(serial - MOST_KEPT[size]));
}

export async function clearKept(): Promise<void> {
  for (const size of sizes) {
    const store = await storeOf(size, 'readwrite');
    store.clear();
    await promisifyRequest(store.transaction);
  }
}
