import type { Database } from './database/open';
import type { JobRunner } from './jobs';
import type { Mailer } from './mail';
import type { MediaStore } from './media/store';
import type { Settings } from './settings';

/** What a feature is given to do its work. */
export interface Services extends Database {
  settings: Settings;
  media: MediaStore;
  mail: Mailer;
  jobs: JobRunner;
  now(): number;
}
