/** Keeps the drafts on the device as they are typed, and alike in every browser tab. */

import type { Records } from '@/platform/records.types';

import { useDrafts, type Draft } from './drafts';

const TABLE = 'drafts';

/** Resolves once the stored drafts are back, with the function that puts them away again. */
export async function openDrafts(records: Records): Promise<() => Promise<void>> {
  const stored = await records.read<Draft>(TABLE).catch(console.warn);
  useDrafts.setState(Object.fromEntries(stored ?? []));
  let lastWrite = Promise.resolve();
  let isFromOtherTab = false;

  const stopStoring = useDrafts.subscribe((drafts, before) => {
    if (isFromOtherTab) return;
    const rows = Object.entries(drafts)
      .filter(([key, draft]) => draft !== before[key])
      .map(([key, draft]) => ({ table: TABLE, key, value: draft ?? null }));
    lastWrite = records.write(rows).catch(console.warn);
  });
  const stopWatching = records.watch((rows) => {
    isFromOtherTab = true;
    for (const { table, key, value } of rows) {
      if (table === TABLE) useDrafts.setState({ [key]: (value as Draft | null) ?? undefined });
    }
    isFromOtherTab = false;
  });

  return () => {
    stopStoring();
    stopWatching();
    useDrafts.setState({}, true);
    return lastWrite;
  };
}
