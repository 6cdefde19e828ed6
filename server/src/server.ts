/** Opens the server's parts and joins the features to them. */

import { access, constants, mkdir } from 'node:fs/promises';

import { accountRoutes } from './features/accounts/routes';
import { requireSignIn } from './features/accounts/sessions';
import { campfireRoutes } from './features/campfires/routes';
import { eraseAccount } from './features/erasure/erase';
import { erasureRoutes } from './features/erasure/routes';
import { exportRoutes } from './features/export/routes';
import { removeFiles } from './features/photos/files';
import { photoRoutes } from './features/photos/routes';
import { reflectionRoutes } from './features/reflections/routes';
import type { Api } from './http/api';
import { createApi, type LogStream } from './http/create-api';
import { serveWebApp } from './http/web-app';
import { openDatabase } from './infra/database/open';
import { startJobRunner } from './infra/jobs';
import { createMailer } from './infra/mail';
import { openMedia } from './infra/media/open';
import type { Services } from './infra/services';
import type { Settings } from './infra/settings';

export interface ServerOptions {
  settings: Settings;
  /** The folder that holds the browser build. */
  webRoot: string;
  now?: () => number;
  logStream?: LogStream;
}

async function prepareDataFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(`${folder} cannot be written (${code}). Set DATA_DIR to another folder.`, {
      cause,
    });
  }
}

/** Closing `api` finishes the requests in flight, then closes everything else. */
export async function openServer({
  settings,
  webRoot,
  now = Date.now,
  logStream,
}: ServerOptions): Promise<{ api: Api; services: Services }> {
  await prepareDataFolder(settings.DATA_DIR);
  const api = await createApi(settings, logStream);
  const { db, scrub } = await openDatabase(settings);
  const media = openMedia(settings);
  const mail = createMailer(settings, (line) => api.log.warn(line));
  const parts = { settings, db, scrub, media, mail, now };
  const jobs = startJobRunner({
    db,
    now,
    handlers: {
      remove_files: (storageFileId) => removeFiles(media, storageFileId),
      erase_account: (userId) => eraseAccount(parts, userId),
    },
    onError: (err) => api.log.error({ err }, 'A background job failed and will be tried again.'),
  });
  const services = { ...parts, jobs };
  api.addHook('onClose', async () => {
    await jobs.stop();
    await db.destroy();
  });

  requireSignIn(api, db);
  accountRoutes(api, services);
  photoRoutes(api, services);
  campfireRoutes(api, services);
  reflectionRoutes(api, services);
  exportRoutes(api, services);
  erasureRoutes(api, services);

  const open = { config: { isPublic: true } };
  api.get('/health', open, () => ({ status: 'ok' }));
  api.get('/openapi.json', open, () => api.swagger());
  await serveWebApp(api, webRoot);
  return { api, services };
}
