/**
 * Rows packed a few to a value of a key-value store. One big value fails on Android past 2 MB, and
 * on iOS every small value shares one file that each write rewrites.
 */

import type { Records, Row } from '@/platform/records.types';

export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

interface Page {
  storageKey: string;
  rows: Map<string, unknown>;
}

interface Table {
  prefix: string;
  pages: Page[];
  pageOfRow: Map<string, Page>;
  nextPageNumber: number;
}

/** Twelve rows at the 100 KB text limit still fit one Android value. */
const ROWS_PER_PAGE = 12;

async function loadTable(store: KeyValueStore, prefix: string): Promise<Table> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
  const table: Table = { prefix, pages: [], pageOfRow: new Map(), nextPageNumber: 0 };
  for (const [storageKey, text] of await store.multiGet(keys)) {
    const page: Page = { storageKey, rows: new Map(JSON.parse(text ?? '[]')) };
    table.pages.push(page);
    table.nextPageNumber = Math.max(
      table.nextPageNumber,
      Number(storageKey.slice(prefix.length)) + 1,
    );
    for (const key of page.rows.keys()) table.pageOfRow.set(key, page);
  }
  return table;
}

function pageWithRoom(table: Table): Page {
  const found = table.pages.find((page) => page.rows.size < ROWS_PER_PAGE);
  if (found) return found;
  const page: Page = { storageKey: `${table.prefix}${table.nextPageNumber++}`, rows: new Map() };
  table.pages.unshift(page);
  return page;
}

/** Returns the pages to store, those with new values first, so that a kill never only removes. */
function place(table: Table, rows: readonly Row[]): Set<Page> {
  const filled: Page[] = [];
  const emptied: Page[] = [];
  for (const { key, value } of rows) {
    const page = table.pageOfRow.get(key) ?? (value === null ? undefined : pageWithRoom(table));
    if (!page) continue;
    // A removed key keeps its page, so a removal that failed to store is stored when repeated.
    table.pageOfRow.set(key, page);
    if (value === null) page.rows.delete(key);
    else page.rows.set(key, value);
    (value === null ? emptied : filled).push(page);
  }
  return new Set([...filled, ...emptied]);
}

function runsOfOneTable(rows: readonly Row[]): [table: string, rows: Row[]][] {
  const runs: [string, Row[]][] = [];
  for (const row of rows) {
    const run = runs.at(-1);
    if (run?.[0] === row.table) run[1].push(row);
    else runs.push([row.table, [row]]);
  }
  return runs;
}

export function pagedRecords(store: KeyValueStore, namespace: string): Records {
  const tables = new Map<string, Table>();
  let lastTask: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  async function tableNamed(name: string): Promise<Table> {
    const table = tables.get(name) ?? (await loadTable(store, `${namespace}/${name}/`));
    tables.set(name, table);
    return table;
  }

  return {
    read: <Value>(name: string) =>
      inTurn(async () => {
        const { pages } = await tableNamed(name);
        return new Map(pages.flatMap((page) => [...page.rows])) as Map<string, Value>;
      }),
    write: (rows) =>
      inTurn(async () => {
        for (const [name, run] of runsOfOneTable(rows)) {
          const pages = place(await tableNamed(name), run);
          if (pages.size === 0) continue;
          await store.multiSet(
            [...pages].map((page) => [page.storageKey, JSON.stringify([...page.rows])]),
          );
        }
      }),
    erase: () =>
      inTurn(async () => {
        const keys = (await store.getAllKeys()).filter((key) => key.startsWith(`${namespace}/`));
        if (keys.length > 0) await store.multiRemove(keys);
        tables.clear();
      }),
    watch: () => () => undefined,
  };
}
