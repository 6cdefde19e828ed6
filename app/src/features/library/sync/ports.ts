import type { StagedFiles } from '@/platform/staged-files';

import type { PhotosApi } from '../api/photos-api';
import type { Stamp, Tables, Write } from '../store/tables';

/** What syncing needs from the rest of the library. */
export interface SyncPorts {
  tables: Tables;
  api: PhotosApi;
  staged: StagedFiles;
  stamp: Stamp;
  /** Applies writes at once, and resolves to whether they were stored. */
  commit(writes: readonly Write[]): Promise<boolean>;
}
