import { createStore, promisifyRequest } from 'idb-keyval';

import type * as Phone from './records';
import type { Row } from './records.types';

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);
const inStore = createStore('records', 'rows');

export const openRecords: typeof Phone.openRecords = (namespace) => {
  const otherTabs = new BroadcastChannel(`records/${namespace}`);
  return {
    read: <Value>(table: string) =>
      inStore('readonly', async (store) => {
        const rows: string[] = await promisifyRequest(
          store.getAll(startingWith(`${namespace}/${table}/`)),
        );
        return new Map(rows.map((row) => JSON.parse(row) as [string, Value]));
      }),
    async write(rows) {
      await inStore('readwrite', (store) => {
        for (const { table, key, value } of rows) {
          const path = `${namespace}/${table}/${key}`;
          if (value === null) store.delete(path);
          else store.put(JSON.stringify([key, value]), path);
        }
        // Without this, a tab that closes now would roll the write back.
        store.transaction.commit();
        return promisifyRequest(store.transaction);
      });
      otherTabs.postMessage(rows);
    },
    erase: () =>
      inStore('readwrite', (store) => {
        store.delete(startingWith(`${namespace}/`));
        return promisifyRequest<void>(store.transaction);
      }),
    watch(listener) {
      const onMessage = (event: MessageEvent<Row[]>): void => listener(event.data);
      otherTabs.addEventListener('message', onMessage);
      return () => otherTabs.removeEventListener('message', onMessage);
    },
  };
};

export const awaitSoleTurn: typeof Phone.awaitSoleTurn = (name, onTurn) => {
  const release = new AbortController();
  // A plain-http address has no locks. Every tab then sends, and the server takes repeats.
  if (!window.isSecureContext) onTurn();
  else {
    void navigator.locks.request(name, async () => {
      if (release.signal.aborted) return;
      const released = new Promise((resolve) => release.signal.addEventListener('abort', resolve));
      onTurn();
      await released;
    });
  }
  return () => release.abort();
};
