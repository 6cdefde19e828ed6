import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import subsetFont from 'subset-font';

const fromApp = createRequire(resolve('app/package.json'));
const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

async function quotedWords(folder: string): Promise<Set<string>> {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.tsx?$/.test(name));
  const sources = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  return new Set(sources.join().match(/(?<=['"`])[a-z-]+(?=['"`])/g));
}

/** Cuts Ionicons down to the icons that the app's source names, and their outlines. Returns the folder. */
export async function writeUsedIcons(): Promise<string> {
  const words = await quotedWords('app/src');
  const glyphs: Record<string, number> = fromApp(`${ICON_SETS}/glyphmaps/Ionicons.json`);
  const used = Object.entries(glyphs).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
  );
  const font = await subsetFont(
    await readFile(fromApp.resolve(`${ICON_SETS}/Fonts/Ionicons.ttf`)),
    String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
    { targetFormat: 'woff2' },
  );

  const folder = resolve('app/dist');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'icons.woff2'), font);
  await writeFile(join(folder, 'icons.json'), JSON.stringify(Object.fromEntries(used)));
  return folder;
}
