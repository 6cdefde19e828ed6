// Builds the server into dist/cli.js and the browser app into dist/web, each only if it changed.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { expo } from './lib/expo';
import { writeServiceWorker } from './lib/service-worker';
import { writeWebFonts } from './lib/web-fonts';
import { whenChanged } from './lib/when-changed';

const sharedInputs = ['core', 'package-lock.json', 'scripts/build.ts'];

async function buildServer(): Promise<void> {
  const { build } = await import('tsdown');
  await build({
    config: false,
    entry: { cli: 'server/src/cli/main.ts' },
    platform: 'node',
    target: 'node20.19',
    fixedExtension: false,
    clean: ['dist/*.js'],
    dts: false,
    deps: { onlyBundle: false },
    logLevel: 'warn',
  });
}

/** Browsers ask for Brotli only over HTTPS, so a home server needs the gzip copies too. */
async function precompress(file: string, isInFirstLoad: boolean): Promise<void> {
  const bytes = await readFile(file);
  // The best setting is slow, so it is kept for what a first visit waits for.
  const quality = isInFirstLoad ? 11 : 9;
  const [brotli, gzipped] = await Promise.all([
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
    promisify(gzip)(bytes, { level: 9 }),
  ]);
  await writeFile(`${file}.br`, brotli);
  await writeFile(`${file}.gz`, gzipped);
}

async function buildWeb(): Promise<void> {
  const folder = resolve('dist/web');
  // The browser app talks to the server that served it, whatever address phones are given.
  await expo('web', ['export', '--platform', 'web', '--output-dir', folder], {
    EXPO_PUBLIC_SERVER_URL: undefined,
    EXPO_NO_DOTENV: '1',
    WEB_BASE_URL: '/app',
    WEB_FONTS_DIR: await writeWebFonts(),
  });
  const names = await readdir(folder, { recursive: true });
  const compressible = names.filter((name) => /\.(js|css|html|json|svg|ico|wasm)$/.test(name));
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  await writeServiceWorker(folder, names, page);
  await Promise.all(
    compressible.map((name) => precompress(join(folder, name), page.includes(basename(name)))),
  );
}

await whenChanged('dist/cli.js', ['server', ...sharedInputs], buildServer);
await whenChanged('dist/web', ['app', 'scripts/lib', ...sharedInputs], buildWeb);
