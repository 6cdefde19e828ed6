/** The ways in: which one a press leads to, given what the person has allowed. */

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { photoAccess, pickFolder, pickPhotos } from '@/platform/picker';

import { importPicked } from '../imports';

/** Why our own grid is shown. The system's picker cannot be narrowed to the allowed photos. */
export type GridReason = 'chosen' | 'limited' | 'pickerFailed';

interface AddPhotos {
  shown: GridReason | 'denied' | null;
  /** The system is asking, or copying the picked photos. */
  isBusy: boolean;
  addPhotos(): Promise<void>;
  /** An album on a phone, a folder in a browser. */
  addCollection(): Promise<void>;
  close(): void;
}

export function useAddPhotos(): AddPhotos {
  const [shown, setShown] = useState<AddPhotos['shown']>(null);
  const [isBusy, setBusy] = useState(false);

  useEffect(() => {
    if (shown !== 'denied') return;
    const backFromSettings = AppState.addEventListener('change', () => {
      void photoAccess('check').then((access) => access !== 'denied' && setShown(null));
    });
    return () => backFromSettings.remove();
  }, [shown]);

  async function withAccess(proceed: () => Promise<void> | void): Promise<void> {
    const access = await photoAccess('ask').catch(() => 'denied' as const);
    if (access === 'all') await proceed();
    else setShown(access);
  }

  async function pickWithSystem(): Promise<void> {
    // A browser's chooser returns at once, and not every browser reports its cancelling.
    setBusy(!pickFolder);
    const picked = await pickPhotos().catch(() => null);
    setBusy(false);
    if (picked) await importPicked(picked);
    else setShown('pickerFailed');
  }

  return {
    shown,
    isBusy,
    addPhotos: () => withAccess(pickWithSystem),
    addCollection: () =>
      pickFolder ? pickFolder().then(importPicked) : withAccess(() => setShown('chosen')),
    close: () => setShown(null),
  };
}
