/** Which of the phone's photos an account has imported, so that the album grid can mark them. */

import { useLibrary, type Receipt } from '@/features/library';
import { openRecords } from '@/platform/records';
import type { Records } from '@/platform/records.types';

import { sourceOf } from '../pipeline/read-pick';

const TABLE = 'assets';

const recordsOf = (accountId: string): Records => openRecords(`imports-${accountId}`);

const assetsOf = (receipts: readonly Receipt[]): [assetId: string, photoId: string][] =>
  receipts.flatMap((receipt) => {
    const { assetId } = sourceOf(receipt);
    return assetId ? [[assetId, receipt.photoId]] : [];
  });

/** Call before the receipts are cleared. */
export async function rememberAssets(): Promise<void> {
  const { accountId, receipts } = useLibrary.getState();
  const rows = assetsOf(receipts).map(([key, value]) => ({ table: TABLE, key, value }));
  if (accountId && rows.length > 0) await recordsOf(accountId).write(rows);
}

/** Those on their way count too. One whose photo was deleted does not. */
export async function importedAssetIds(): Promise<Set<string>> {
  const { accountId, receipts, uploads, byId } = useLibrary.getState();
  const remembered = accountId ? await recordsOf(accountId).read<string>(TABLE) : [];
  const stored = [...remembered, ...assetsOf(receipts)].filter(([, id]) => byId.has(id));
  const onTheWay = uploads.flatMap((upload) => (!upload.parked && sourceOf(upload).assetId) || []);
  return new Set([...stored.map(([assetId]) => assetId), ...onTheWay]);
}

export const wipeImports = (accountId: string): Promise<void> => recordsOf(accountId).erase();
