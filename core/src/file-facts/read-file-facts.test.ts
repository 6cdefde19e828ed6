import { deflateSync } from 'node:zlib';

import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { isoDate } from '../dates/partial-date';
import { readFileFacts } from './read-file-facts';

const TODAY = '2026-06-15';

function picture({ original, created, main, xmp, format = 'jpeg' } = {}) {
  const image = sharp({
    create: { width: 8, height: 8, channels: 3, background: 'teal' },
  }).withExif({
    IFD0: { ...main },
    IFD2: {
      ...(original && { DateTimeOriginal: original }),
      ...(created && { DateTimeDigitized: created }),
    },
  });
  if (xmp) {
    image.withXmp(
      '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
        '<rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">' +
        `${xmp}</rdf:Description></rdf:RDF></x:xmpmeta>`,
    );
  }
  return image.toFormat(format).toBuffer();
}

const xmpDate = (value) => `<photoshop:DateCreated>${value}</photoshop:DateCreated>`;
const xmpCaption = (value) =>
  `<dc:description><rdf:Alt><rdf:li xml:lang="x-default">${value}</rdf:li></rdf:Alt></dc:description>`;

async function facts({ fileName = 'image.jpg', libraryTime = null, ...tags }) {
  return readFileFacts({ bytes: await picture(tags), fileName, libraryTime, today: TODAY });
}

async function summary(file) {
  const { fileDate, needsDate } = await facts(file);
  return [fileDate && isoDate(fileDate), fileDate?.source, needsDate && 'needs a date']
    .filter(Boolean)
    .join(', ');
}

describe.each([
  ['America/Toronto', '2019-05-03'],
  ['Asia/Dhaka', '2019-05-04'],
  ['UTC', '2019-05-04'],
])('the date of a file, in %s', (zone, dayAtOneUtc) => {
  beforeAll(() => vi.stubEnv('TZ', zone));
  afterAll(() => vi.unstubAllEnvs());

  it.each(['jpeg', 'png', 'webp'])('keeps the wall clock of a %s as written', async (format) => {
    const expected = { date: '2024-04-01', precision: 'day', time: '00:30:00', source: 'camera' };
    expect((await facts({ format, original: '2024:04:01 00:30:00' })).fileDate).toEqual(expected);
  });

  it('puts a library instant on the local day', async () => {
    expect(await summary({ libraryTime: Date.UTC(2019, 4, 4, 1) })).toBe(
      `${dayAtOneUtc}, library, needs a date`,
    );
  });

  const in2022 = Date.UTC(2022, 5, 5, 12);
  const original = '2022:11:28 15:02:13';

  it.each([
    [{ xmp: xmpDate('2024-04-01T00:30:00+06:00') }, '2024-04-01, camera'],
    [{ original: '1952:02:21 10:00:00' }, '1952-02-21, camera'],
    [
      { original, xmp: xmpDate('2001-02-03'), fileName: 'IMG-20230101-WA0001.jpg' },
      '2022-11-28, camera',
    ],
    [{ xmp: xmpDate('1970') }, '1970, camera'],
    [{ xmp: xmpDate('1985-06') }, '1985-06, camera'],
    [{ original: '1985:06:00 00:00:00' }, '1985-06, camera'],
    [{ original: '1985:  :     :  :  ' }, '1985, camera'],
    [{ original: '0000:00:00 00:00:00', xmp: xmpDate('2001-02-03') }, '2001-02-03, camera'],
    [{ original: '0000:00:00 00:00:00' }, 'needs a date'],
    [{ original: '2019:02:30 10:00:00', fileName: 'বিয়ে ১৯৭২.jpg' }, '1972, name'],
    [{ original: '2019:13:01 10:00:00' }, 'needs a date'],
    [
      { original: '2038:05:05 01:29:24', created: '2008:05:05 01:29:24' },
      '2008-05-05, edited, needs a date',
    ],
    [{ original: '1849:12:31 10:00:00', libraryTime: in2022 }, '2022-06-05, library, needs a date'],
    [{ created: original, fileName: 'June 1985.jpg' }, '1985-06, name'],
    [{ main: { DateTime: original }, libraryTime: in2022 }, '2022-11-28, edited, needs a date'],
    [
      { fileName: 'IMG-20201018-WA0007.jpg', libraryTime: in2022 },
      '2020-10-18, received, needs a date',
    ],
    [
      { fileName: 'WhatsApp Image 2024-08-31 at 15.41.14 (1).jpeg' },
      '2024-08-31, received, needs a date',
    ],
    [{ fileName: 'FB_IMG_1600000000000.jpg' }, '2020-09-13, received, needs a date'],
    [{ fileName: 'received_1729261867138930.jpeg' }, 'needs a date'],
    [{ fileName: null, libraryTime: 0 }, 'needs a date'],
    [{ libraryTime: 1_691_000_000 }, 'needs a date'],
    [{ libraryTime: 1_691_000_000_000_000 }, 'needs a date'],
    [{ libraryTime: NaN }, 'needs a date'],
    [{ original: 'Mon Mar 04 05:06:07 GMT+06:00 2019' }, '2019-03-04, camera'],
    [{ original: '1970:01:18 05:06:07' }, '1970-01-18, camera, needs a date'],
    [{ original, fileName: 'IMG_20221128_0001.jpg' }, '2022-11-28, scanned, needs a date'],
    [{ original: '1998:01:01 00:00:00' }, '1998-01-01, camera, needs a date'],
    [{ original: '1970:01:01 06:12:40' }, '1970-01-01, camera, needs a date'],
    [{ original: '2019:01:01 00:15:00' }, '2019-01-01, camera'],
    [{ original, main: { Model: 'CanoScan 9000F' } }, '2022-11-28, scanned, needs a date'],
    [
      { original, fileName: 'CamScanner 11-28-2022 15.02.jpg' },
      '2022-11-28, scanned, needs a date',
    ],
    [{ xmp: xmpDate('1964-05-03'), main: { Model: 'CanoScan 9000F' } }, '1964-05-03, camera'],
    [{ original, fileName: 'Abba 1971.jpg' }, '2022-11-28, camera, needs a date'],
    [{ original, fileName: 'Picnic 2022.jpg' }, '2022-11-28, camera'],
    [
      { original: '2022:11:28 03:00:00', fileName: 'PXL_20221127_210000123.jpg' },
      '2022-11-28, camera',
    ],
  ])('reads %j as %s', async (file, expected) => {
    expect(await summary(file)).toBe(expected);
  });
});

describe('the caption of a file', () => {
  it.each([
    'OLYMPUS DIGITAL CAMERA',
    'SONY DSC',
    '000007',
    'cof',
    'IMG_0042',
    'DCIM\\100GOPRO',
    'Created with GIMP',
    'Pentax',
    'fptbty',
    'Back Camera',
    'Processed With Darkroom',
    'FBMD01000a9c0d0000',
    '   ',
  ])('is not %j', async (ImageDescription) => {
    expect((await facts({ main: { ImageDescription, Make: 'PENTAX' } })).caption).toBeNull();
  });

  it.each([
    'নানুর বাড়ি, সিলেট',
    'Abba',
    'amma',
    'My first digital camera',
    'Dada: Karim; Dadi: Amina; Abba',
    'Eid 1994',
  ])('is %j', async (caption) => {
    const main = { ImageDescription: 'SONY DSC' };
    expect((await facts({ main, xmp: xmpCaption(caption) })).caption).toBe(caption);
  });

  it('is not the mode that a phone wrote', async () => {
    expect(
      (await facts({ main: { ImageDescription: 'vivi', Make: 'HUAWEI' } })).caption,
    ).toBeNull();
  });

  it('is found behind boilerplate in another tag', async () => {
    const file = { main: { ImageDescription: 'At the ghat' }, xmp: xmpCaption('SONY DSC') };
    expect((await facts(file)).caption).toBe('At the ghat');
  });
});

it('reads the compressed texts of a PNG', async () => {
  const png = await picture({ format: 'png' });
  const data = Buffer.concat([
    Buffer.from('Creation Time\0\0'),
    deflateSync('Tue, 13 Feb 2007 06:34:38 GMT'),
  ]);
  const chunk = Buffer.concat([
    Buffer.from([0, 0, 0, data.length]),
    Buffer.from('zTXt'),
    data,
    Buffer.alloc(4),
  ]);
  const bytes = Buffer.concat([png.subarray(0, -12), chunk, png.subarray(-12)]);
  const { fileDate } = readFileFacts({ bytes, fileName: null, libraryTime: null, today: TODAY });
  expect(fileDate).toEqual({
    date: '2007-02-13',
    precision: 'day',
    time: '06:34:38',
    source: 'edited',
  });
});

describe('a damaged file', () => {
  it('still gives a date, from its tags or its name, wherever it is cut or changed', async () => {
    const whole = await picture({ original: '2015:07:03 10:04:43', xmp: xmpCaption('Eid') });
    const position = fc.nat(whole.length - 1);
    fc.assert(
      fc.property(position, fc.array(fc.tuple(position, fc.nat(255))), (length, changes) => {
        const bytes = Uint8Array.from(whole);
        for (const [at, value] of changes) bytes[at] = value;
        const file = {
          bytes: bytes.subarray(0, length),
          fileName: 'Abba 1971.jpg',
          libraryTime: null,
          today: TODAY,
        };
        expect(readFileFacts(file).fileDate).not.toBeNull();
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});
