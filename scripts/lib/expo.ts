import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { run } from './run';

/** Runs Expo's command line in the app's folder, offline and with no telemetry. */
export async function expo(
  target: 'web' | 'phones',
  args: string[],
  settings: NodeJS.ProcessEnv = {},
): Promise<void> {
  // Metro caches in the temporary folder under relative paths, with settings inlined. A folder for
  // each checkout and target keeps one build's output out of another's.
  const cache = resolve('.cache/metro', target);
  mkdirSync(cache, { recursive: true });
  const cli = createRequire(resolve('app/package.json')).resolve('expo/bin/cli');
  await run(process.execPath, [cli, ...args], {
    cwd: 'app',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      TMPDIR: cache,
      TEMP: cache,
      ...settings,
    },
  });
}
