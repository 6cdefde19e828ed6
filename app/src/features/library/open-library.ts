/** Connects the signed-in account's library to the device and the server. */

import { AppState } from 'react-native';

import { useConnectivity } from '@/lib/connectivity';
import { newId } from '@/lib/ids';
import { awaitSoleTurn, openRecords } from '@/platform/records';
import { openStagedFiles } from '@/platform/staged-files';

import { photosApi } from './api/photos-api';
import { createLibrary, type Library } from './library';
import { closedState, useLibrary } from './store/library-state';

let current: { library: Library; disconnect(): void } | undefined;

const namespaceOf = (accountId: string): string => `library-${accountId}`;

export function currentLibrary(): Library | undefined {
  return current?.library;
}

export function openLibrary(accountId: string): void {
  void closeLibrary();
  useLibrary.setState({ accountId });
  const calls = new AbortController();
  const library = createLibrary({
    records: openRecords(namespaceOf(accountId)),
    staged: openStagedFiles(accountId),
    api: photosApi(calls.signal),
    now: Date.now,
    newId,
    publish: useLibrary.setState,
  });
  library.permit({ online: useConnectivity.getState().online });
  const endTurn = awaitSoleTurn(namespaceOf(accountId), () => library.permit({ isSender: true }));
  const ignoreNetwork = useConnectivity.subscribe(({ online }, before) => {
    library.permit({ online });
    if (online && !before.online) void library.refresh();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void library.refresh();
  });
  current = {
    library,
    disconnect() {
      calls.abort();
      endTurn();
      ignoreNetwork();
      foreground.remove();
    },
  };
  void library.refresh();
}

/** Stops all syncing, and keeps drafts and waiting work for the account's next sign-in. */
export async function closeLibrary(): Promise<void> {
  const closed = current?.library.close();
  current?.disconnect();
  current = undefined;
  useLibrary.setState(closedState());
  await closed;
}

export async function wipeLibrary(accountId: string): Promise<void> {
  if (useLibrary.getState().accountId === accountId) await closeLibrary();
  const staged = openStagedFiles(accountId);
  await openRecords(namespaceOf(accountId)).erase();
  await staged.remove(await staged.names());
}
