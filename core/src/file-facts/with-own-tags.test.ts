import { createHash } from 'node:crypto';

import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { partialDate } from '../dates/partial-date';
import { asTakenAt, fileDateSources } from '../dates/photo-date';
import { storableStory } from '../text/storable';
import { readFileFacts, withOwnTags } from '.';

const jpeg = await sharp({ create: { width: 16, height: 8, channels: 3, background: 'teal' } })
  .withExif({
    IFD0: { ImageDescription: 'An older caption' },
    IFD2: { DateTimeOriginal: '2020:02:02 02:02:02' },
  })
  .jpeg()
  .toBuffer();

const undated = { ...asTakenAt(null), fileDate: null, fileDateDoubted: true, story: null };
const md5 = (bytes) => createHash('md5').update(bytes).digest('hex');
const tagged = (photo) => Buffer.concat(withOwnTags(jpeg, { ...undated, ...photo }, md5));
const read = (bytes) =>
  readFileFacts({
    bytes: bytes.subarray(0, 256 * 1024),
    fileName: 'Eid 1999.jpg',
    libraryTime: Date.UTC(2025, 1),
    today: '2026-06-15',
  });

it('gives back any story, and any date with its precision and standing', () => {
  const date = fc
    .tuple(
      fc.integer({ min: 1850, max: 2025 }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 1, max: 28 }),
      fc.nat(2),
    )
    .map(([year, month, day, depth]) =>
      partialDate([{ year }, { year, month }, { year, month, day }][depth]),
    );
  const fileDate = fc
    .tuple(date, fc.constantFrom(...fileDateSources), fc.boolean())
    .map(([value, source, hasTime]) => ({
      ...value,
      source,
      ...(hasTime && { time: '23:59:01' }),
    }));
  const awkward = fc.constantFrom(
    ...'<>&"\' \r\n\t\u000b\u0085\u2028\u2029\ufeff\uffff\u200d',
    'মা',
    ']]>',
    '&amp;',
    '<?xpacket begin',
  );
  const story = fc
    .oneof(fc.string({ unit: 'binary' }), fc.string({ unit: awkward }), fc.constant('SONY DSC'))
    .map(storableStory);
  fc.assert(
    fc.property(
      fc.option(date),
      fc.option(fileDate),
      fc.boolean(),
      story,
      (taken, fileDate, doubted, story) => {
        const dates = { ...asTakenAt(taken), fileDate };
        expect(read(tagged({ ...dates, fileDateDoubted: doubted, story }))).toEqual({
          ...dates,
          needsDate: doubted,
          caption: story,
        });
      },
    ),
    { seed: 5, numRuns: 400 },
  );
});

it('holds a story too long for one JPEG segment', () => {
  const story = 'ক্ষ্মী'.repeat(5000);
  expect(Buffer.byteLength(story)).toBeGreaterThan(65_536);
  expect(read(tagged({ story, takenAt: '1970-01-01', takenAtPrecision: 'year' }))).toMatchObject({
    caption: story,
    takenAtPrecision: 'year',
  });
});

it('leaves the pixels as they were', async () => {
  const pixels = (bytes) => sharp(bytes).raw().toBuffer();
  expect(await pixels(tagged({ story: 'Eid', takenAt: '1971-12-16' }))).toEqual(await pixels(jpeg));
});

it('gives way to a date changed in another program', () => {
  const bytes = tagged({ takenAt: '1971-12-16', takenAtPrecision: 'day' });
  bytes.write('1972', bytes.indexOf('1971:12:16'));
  expect(read(bytes)).toMatchObject({
    takenAt: null,
    fileDate: { date: '1972-12-16', source: 'camera' },
  });
});

it('ignores a record that makes no sense', () => {
  const bytes = tagged({ fileDate: { date: '1971-12-16', precision: 'day', source: 'rumour' } });
  expect(read(bytes).fileDate.source).toBe('camera');
});
