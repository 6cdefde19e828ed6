import { backUp } from '../features/backup/backup';
import { restore } from '../features/backup/restore';
import type { Settings } from '../infra/settings';

export async function runBackup(settings: Settings, folder: string): Promise<void> {
  const { photoCount, missingKeys } = await backUp(settings, folder);
  if (missingKeys.length > 0) {
    throw new Error(
      `The backup in ${folder} lacks ${missingKeys.length} files that the store does not have, such as ${missingKeys[0]}.`,
    );
  }
  console.log(`Backed up to ${folder}. Photos: ${photoCount}`);
}

export async function runRestore(settings: Settings, folder: string): Promise<void> {
  console.log(`Restored from ${folder}. Photos: ${await restore(settings, folder)}`);
}
