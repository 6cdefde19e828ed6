/** Runs imports for whichever account's library is open. */

import { allowUploads, clearReceipts, useLibrary } from '@/features/library';
import { useConnectivity } from '@/lib/connectivity';
import { openOriginals } from '@/platform/originals';
import { takeLatePick } from '@/platform/picker';
import type { Picked } from '@/platform/picking.types';
import { prepareShrinking } from '@/platform/shrink';
import { loadTagReader } from '@/platform/tag-reader';

import { startImporter, type Importer } from './pipeline/importer';
import { restorePreferences, setPaused, useImport } from './store/import-state';
import { rememberAssets } from './store/imported-assets';

let running: { accountId: string; importer: Importer } | undefined;

/** Ends the summary of what has been imported so far. */
export async function clearSummary(): Promise<void> {
  useImport.setState({ skippedCount: 0 });
  // The marks in the album grid are a convenience: the hash is what prevents duplicates.
  const remembered = rememberAssets().catch(() => undefined);
  await Promise.all([remembered, clearReceipts()]);
}

/** Joins the import that is under way, or else starts a new one with its own summary. */
export async function importPicked(picked: readonly Picked[]): Promise<void> {
  if (picked.length === 0) return;
  const { uploads, receipts } = useLibrary.getState();
  if (uploads.every(({ parked }) => parked)) {
    setPaused(false);
    if (receipts.length > 0 || useImport.getState().skippedCount > 0) void clearSummary();
  }
  await running?.importer.add(picked);
}

function stopRunning(): void {
  running?.importer.stop();
  running = undefined;
  useImport.setState({ isPaused: false, skippedCount: 0 });
}

function applyPermit(): void {
  const { hasPreferences, isPaused, wifiOnly } = useImport.getState();
  allowUploads(hasPreferences && !isPaused && (!wifiOnly || useConnectivity.getState().onWifi));
}

function followAccount(): void {
  const { accountId } = useLibrary.getState();
  if (running?.accountId === accountId) return;
  stopRunning();
  if (!accountId) return;
  running = { accountId, importer: startImporter(openOriginals(accountId)) };
}

/** The library can take picks and permits from here on. */
function onLibraryOpen(): void {
  applyPermit();
  takeLatePick().then(importPicked, () => undefined);
  // Fetched ahead, so that a browser that then goes offline still gives tiles.
  loadTagReader().catch(() => undefined);
  prepareShrinking();
}

/** Call once, at the app's root. Returns what stops it. */
export function runImports(): () => void {
  const subscriptions = [
    useLibrary.subscribe(({ accountId, status }, before) => {
      if (accountId !== before.accountId) followAccount();
      if (status === 'open' && before.status !== 'open') onLibraryOpen();
    }),
    useImport.subscribe(applyPermit),
    useConnectivity.subscribe(applyPermit),
  ];
  followAccount();
  if (useLibrary.getState().status === 'open') onLibraryOpen();
  void restorePreferences();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopRunning();
  };
}
