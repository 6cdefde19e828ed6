/** Real photos and names, which are not ours to ship. These run when SAMPLES_DIR names their folder. */

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { dateInName } from '../dates/date-in-name';
import { readFileFacts } from './read-file-facts';

const folder = process.env.SAMPLES_DIR;
const TODAY = '2026-06-15';
const rows = (path) => (folder ? JSON.parse(readFileSync(join(folder, path), 'utf8')) : []);

describe.runIf(folder)('the samples', () => {
  it.each(rows('cases/file-names.json'))(
    '$name',
    ({ name, takenOn, precision, meaning, origin }) => {
      const source = /screenshot/i.test(origin)
        ? 'received'
        : meaning?.replace(/captured|typed/, 'name');
      expect(dateInName(name, TODAY)).toEqual(
        takenOn && expect.objectContaining({ date: takenOn, precision, source }),
      );
    },
  );

  it.each(rows('photos/expected.json'))('$file', (row) => {
    const whole = readFileSync(join(folder, 'photos', row.file));
    const bytes = row.format === 'jpeg' ? whole.subarray(0, 256 * 1024) : whole;
    const { fileDate, caption } = readFileFacts({
      bytes,
      fileName: row.file,
      libraryTime: null,
      today: TODAY,
    });
    expect(fileDate?.date ?? null).toBe(row.takenOn);
    expect(fileDate?.time ?? null).toBe(row.takenTime);
    expect(fileDate?.source === 'camera').toBe(/Original|DateCreated/.test(row.dateTag));
    expect(caption).toBe(row.caption?.replaceAll('\r', '\n') ?? null);
  });
});
