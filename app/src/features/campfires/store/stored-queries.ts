/** Keeps each campfire query on the device, in a table of its own, for reading offline. */

import type { EntryPage } from '@family/core/contract';
import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/lib/query-client';
import type { Records } from '@/platform/records.types';

/** A feed has a row for each entry, since a whole one can outgrow a stored value. */
type Data = Partial<EntryPage>;

const HEAD = 'head';
const ENTRIES_KEPT = 500;

let records: Records | undefined;
let stopListening: (() => void) | undefined;
let writes = Promise.resolve();
const alreadyStored = new WeakSet<Data>();

const tableOf = (queryKey: QueryKey): string => queryKey.join('.');

function rowsOf(data: Data | null): Map<string, unknown> {
  if (!data?.entries) return new Map([[HEAD, data]]);
  const head = { entries: [], more: data.more || data.entries.length > ENTRIES_KEPT };
  const kept = data.entries.slice(-ENTRIES_KEPT).map((entry) => [entry.id, entry] as const);
  return new Map<string, unknown>([...kept, [HEAD, head]]);
}

function dataOf(rows: Map<string, unknown>): Data | undefined {
  const head = rows.get(HEAD) as Data | undefined;
  if (!head?.entries) return head;
  rows.delete(HEAD);
  const entries = [...rows.values()] as EntryPage['entries'];
  return { ...head, entries: entries.sort((a, b) => a.position - b.position) };
}

async function store(into: Records, table: string, data: Data | null): Promise<void> {
  const rows = rowsOf(data);
  const keys = new Set([...rows.keys(), ...(await into.read(table)).keys()]);
  await into.write([...keys].map((key) => ({ table, key, value: rows.get(key) ?? null })));
}

/** From now on, data that reaches a campfire query is stored, and null erases what was. */
export function startStoring(opened: Records): void {
  records = opened;
  stopListening = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, state } = event.query;
    const data = state.data as Data | null;
    if (queryKey[0] !== 'campfires' || (data && alreadyStored.has(data))) return;
    writes = writes
      .then(() => store(opened, tableOf(queryKey), data))
      .then(() => void (data && alreadyStored.add(data)), console.warn);
  });
}

export function stopStoring(): Promise<void> {
  stopListening?.();
  records = undefined;
  return writes;
}

/** Shows the stored copy of a query that has no data yet. A failed fetch then leaves it in place. */
export async function restore(queryKey: QueryKey): Promise<void> {
  const opened = records;
  const isWanted = (): boolean =>
    records === opened && queryClient.getQueryData(queryKey) === undefined;
  if (!isWanted()) return;
  const rows = await opened?.read(tableOf(queryKey)).catch(console.warn);
  const data = rows && dataOf(rows);
  if (!data || !isWanted()) return;
  alreadyStored.add(data);
  queryClient.setQueryData(queryKey, data);
}
