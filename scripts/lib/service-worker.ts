import { createHash } from 'node:crypto';
import { sep } from 'node:path';

/** libheif is as large as the app, and few people need it. */
const NEEDED_OFFLINE = /^(?!.*heic-).*\.(html|js|woff2)$/;

/** `names` are the files of the browser build in `folder`, and `page` is the text of its index.html. */
export async function writeServiceWorker(
  folder: string,
  names: string[],
  page: string,
): Promise<void> {
  const files = names
    .filter((name) => NEEDED_OFFLINE.test(name))
    .map((name) => ({
      url: name.replaceAll(sep, '/'),
      // The other names hold a hash already, so the browser need not fetch those files again.
      revision: name === 'index.html' ? createHash('sha256').update(page).digest('hex') : null,
    }));
  const { build } = await import('tsdown');
  await build({
    config: false,
    entry: 'app/src/platform/workers/app-files.worker.ts',
    platform: 'browser',
    target: 'es2020',
    format: 'iife',
    outDir: folder,
    outputOptions: { entryFileNames: 'service-worker.js' },
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
    minify: true,
    clean: false,
    dts: false,
    deps: { onlyBundle: false },
    logLevel: 'warn',
  });
}
