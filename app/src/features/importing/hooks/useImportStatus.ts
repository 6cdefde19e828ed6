import { useMemo } from 'react';

import { useLibrary, type Upload } from '@/features/library';
import { useConnectivity } from '@/lib/connectivity';

import { useImport } from '../store/import-state';

/** Why nothing is being sent, when that is so. */
export type Hold = 'paused' | 'offline' | 'wifi' | 'serverFull' | 'retrying';

export interface ImportStatus {
  waiting: Upload[];
  failed: Upload[];
  doneCount: number;
  /** Done and waiting. Failures are counted apart. */
  total: number;
  hold: Hold | null;
}

export function useImportStatus(): ImportStatus {
  const uploads = useLibrary((state) => state.uploads);
  const doneCount = useLibrary((state) => state.receipts.length);
  const stall = useLibrary((state) => state.stall);
  const { isPaused, wifiOnly } = useImport();
  const { online, onWifi } = useConnectivity();
  const holds: [Hold, boolean][] = [
    ['paused', isPaused],
    ['offline', !online],
    ['wifi', wifiOnly && !onWifi],
    ['serverFull', stall === 'storage_full'],
    ['retrying', stall !== null],
  ];
  const hold = holds.find(([, applies]) => applies)?.[0] ?? null;
  return useMemo(() => {
    const waiting = uploads.filter(({ parked }) => !parked);
    const failed = uploads.filter(({ parked }) => parked);
    return { waiting, failed, doneCount, total: doneCount + waiting.length, hold };
  }, [uploads, doneCount, hold]);
}
