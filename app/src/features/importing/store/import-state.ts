/** What a person has chosen for imports on this device, and the little that the outbox does not know. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

interface Preferences {
  wifiOnly: boolean;
  /** The note that originals are not backed up has been shown with a summary, and dismissed. */
  knowsAboutOriginals: boolean;
}

interface ImportState extends Preferences {
  /** No image is sent before "Wi-Fi only" is known. */
  hasPreferences: boolean;
  isPaused: boolean;
  /** Picked files that were not photos. */
  skippedCount: number;
}

const STORAGE_KEY = 'import-preferences';

export const useImport = create<ImportState>(() => ({
  wifiOnly: false,
  knowsAboutOriginals: false,
  hasPreferences: false,
  isPaused: false,
  skippedCount: 0,
}));

export async function restorePreferences(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useImport.setState({ ...(JSON.parse(stored ?? '{}') as Preferences), hasPreferences: true });
}

export function prefer(changed: Partial<Preferences>): void {
  useImport.setState(changed);
  const { wifiOnly, knowsAboutOriginals } = useImport.getState();
  // On a full disk the choice still holds until the app closes.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ wifiOnly, knowsAboutOriginals })).catch(
    () => undefined,
  );
}

export function setPaused(isPaused: boolean): void {
  useImport.setState({ isPaused });
}

export function countSkipped(count: number): void {
  if (count > 0) useImport.setState(({ skippedCount }) => ({ skippedCount: skippedCount + count }));
}
