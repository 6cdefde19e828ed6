import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';

const notAnInput = /^(\..*|node_modules|android|ios|dist|test|.*\.test\.tsx?)$/;

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !notAnInput.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** Builds `output` unless it was last built, to the end, from inputs with these same contents. */
export async function whenChanged(
  output: string,
  inputs: string[],
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) hash.update(`${file}\0`).update(readFileSync(file));
  const fingerprint = hash.digest('hex');

  const stamp = join('.cache/built', basename(output));
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
    return;

  rmSync(stamp, { force: true });
  await build();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
