import { join } from 'node:path';

import type { Settings } from '../settings';
import { diskStore } from './disk';
import { s3Store } from './s3';
import type { MediaStore } from './store';

export function openMedia(settings: Settings): MediaStore {
  return settings.S3_BUCKET ? s3Store(settings) : diskStore(join(settings.DATA_DIR, 'media'));
}
