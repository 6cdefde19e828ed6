// Installs the dependencies unless they are current. Plain JavaScript, as it runs before tsx exists.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const stampFile = 'node_modules/.installed.json';
const wanted = {
  lockfile: createHash('sha256').update(readFileSync('package-lock.json')).digest('hex'),
  addonVersion: process.versions.modules,
};
const found = existsSync(stampFile) ? JSON.parse(readFileSync(stampFile, 'utf8')) : {};

if (found.lockfile !== wanted.lockfile || found.addonVersion !== wanted.addonVersion) {
  // Native addons built for another Node.js do not load, so those need a clean install.
  const isOtherNode = found.addonVersion && found.addonVersion !== wanted.addonVersion;
  const command = existsSync('node_modules') && !isOtherNode ? 'install --no-save' : 'ci';
  console.log('Installing dependencies…');
  const { status } = spawnSync(
    `npm ${command} --include=dev --no-audit --no-fund --loglevel=error`,
    {
      stdio: 'inherit',
      shell: true,
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stampFile, JSON.stringify(wanted));
}
