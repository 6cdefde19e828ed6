/** Small copies of the app's font files for browsers. app/metro.config.js swaps them in. */

import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';

import subsetFont from 'subset-font';

const fromApp = createRequire(resolve('app/package.json'));
const folder = resolve('app/dist');
const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
/** Latin, Bengali, punctuation and the dotted circle that stands in for a missing letter. */
const TEXT_CODE_POINTS = Array.from({ length: 0x2600 }, (_, codePoint) => codePoint);

async function quotedWords(): Promise<Set<string>> {
  const names = (await readdir('app/src', { recursive: true })).filter((name) =>
    /\.tsx?$/.test(name),
  );
  const sources = await Promise.all(names.map((name) => readFile(join('app/src', name), 'utf8')));
  return new Set(sources.join().match(/(?<=['"`])[\w@/.-]+(?=['"`])/g));
}

async function writeWoff2(ttf: string, codePoints: number[]): Promise<void> {
  const font = await subsetFont(
    await readFile(fromApp.resolve(ttf)),
    String.fromCodePoint(...codePoints),
    { targetFormat: 'woff2' },
  );
  await writeFile(join(folder, `${basename(ttf, '.ttf')}.woff2`), font);
}

/** Ionicons keeps only the icons that the app's source names, and their outlines. */
async function writeIcons(words: Set<string>): Promise<void> {
  const glyphs: Record<string, number> = fromApp(`${ICON_SETS}/glyphmaps/Ionicons.json`);
  const used = Object.entries(glyphs).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
  );
  await writeWoff2(
    `${ICON_SETS}/Fonts/Ionicons.ttf`,
    used.map(([, codePoint]) => codePoint),
  );
  await writeFile(join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(used)));
}

/**
 * Returns the folder. A face stays one file for both scripts: split in two, Bangla text changes
 * file at every space, and a long story takes five times as long to lay out.
 */
export async function writeWebFonts(): Promise<string> {
  const words = await quotedWords();
  await mkdir(folder, { recursive: true });
  await writeIcons(words);
  for (const word of words) if (word.endsWith('.ttf')) await writeWoff2(word, TEXT_CODE_POINTS);
  return folder;
}
