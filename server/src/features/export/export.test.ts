import { execFileSync, spawnSync } from 'node:child_process';

import { latestDayOnEarth } from '@family/core';
import { readFileFacts } from '@family/core/file-facts';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { refusal, useServer } from '../../../test/harness';
import { mediaKey } from '../photos/files';

const server = useServer();
const hasExiftool = spawnSync('exiftool', ['-ver']).status === 0;

const MARKUP = '</p><script>alert("ঈদ")</script> & <img src=x>\r\nsecond line';
const LONGEST = 'ক্ষ্মী'.repeat(5000);
const camera = { date: '2015-07-03', precision: 'day', time: '10:04:43', source: 'camera' };
const received = { date: '2020-10-18', precision: 'day', source: 'received' };

/** By where each belongs in the archive. */
const library = {
  'undated/6 CON.jpg': { fileName: '../..\\CON?.png' },
  '2020/10/5 IMG-20201018-WA0007.jpg': { fileDate: received, fileName: 'IMG-20201018-WA0007.jpg' },
  '2015/07/4.jpg': { fileDate: camera, needsDate: true, story: MARKUP },
  '1985/06/3.jpg': { takenAt: '1985-06-01', takenAtPrecision: 'month', story: LONGEST },
  '1971/12/2 বিজয়.jpg': {
    takenAt: '1971-12-16',
    takenAtPrecision: 'day',
    fileDate: received,
    fileName: 'বিজয়.jpg',
  },
  '1970/1.jpg': {
    takenAt: '1970-01-01',
    takenAtPrecision: 'year',
    fileDate: camera,
    story: 'নানুর বাড়ি, সিলেট',
  },
};

async function exported(account, query = '') {
  const { status, bytes } = await account.call('GET', `/export${query}`);
  expect(status).toBe(200);
  const files = unzipSync(bytes);
  return {
    files,
    album: strFromU8(files['album.html']),
    photos: JSON.parse(strFromU8(files['photos.json'])).photos,
  };
}

describe('the archive', () => {
  const stored = {};
  let owner, archive;

  beforeAll(async () => {
    await (await server.signUp()).addPhoto({ story: 'Not theirs' });
    owner = await server.signUp();
    for (const [path, meta] of Object.entries(library)) stored[path] = await owner.addPhoto(meta);
    archive = await exported(owner);
  });

  it('holds the owner’s photos by year and month, oldest first, and lists them', () => {
    const paths = Object.keys(library).reverse();
    expect(Object.keys(archive.files)).toEqual([...paths, 'album.html', 'photos.json']);
    expect(archive.photos.map(({ file, story }) => [file, story])).toEqual(
      paths.map((path) => [path, stored[path].story]),
    );
    expect(
      [...archive.album.matchAll(/<img src="(.*?)"/g)].map(([, src]) => decodeURI(src)),
    ).toEqual(paths);
  });

  it('leaves the pixels untouched', async () => {
    const pixels = (bytes) => sharp(bytes).raw().toBuffer();
    for (const [path, photo] of Object.entries(stored)) {
      const { bytes } = await owner.call('GET', photo.url);
      expect((await pixels(archive.files[path])).equals(await pixels(bytes))).toBe(true);
    }
  });

  it('gives a new account every story, and every date with its precision and standing', async () => {
    const heir = await server.signUp();
    const kept = ({ story, takenAt, takenAtPrecision, fileDate, needsDate, fileDateDoubted }) => ({
      story,
      takenAt,
      takenAtPrecision,
      fileDate,
      needsDate,
      fileDateDoubted,
    });
    for (const [path, photo] of Object.entries(stored)) {
      const bytes = archive.files[path];
      const { caption, ...dates } = readFileFacts({
        bytes,
        fileName: path,
        libraryTime: Date.now(),
        today: latestDayOnEarth(Date.now()),
      });
      expect(kept(await heir.addPhoto({ ...dates, story: caption }, bytes))).toEqual(kept(photo));
    }
  });

  it.runIf(hasExiftool).each([
    ['1970/1.jpg', { DateCreated: 1970, Description: 'নানুর বাড়ি, সিলেট' }],
    ['1971/12/2 বিজয়.jpg', { DateCreated: '1971:12:16', DateTimeOriginal: '1971:12:16 12:00:00' }],
    ['1985/06/3.jpg', { DateCreated: '1985:06', Description: LONGEST }],
    [
      '2015/07/4.jpg',
      {
        DateCreated: '2015:07:03 10:04:43',
        DateTimeOriginal: '2015:07:03 10:04:43',
        Description: MARKUP,
      },
    ],
    ['undated/6 CON.jpg', {}],
  ])('tells exiftool the same of %s', (path, expected) => {
    const tags = ['-DateCreated', '-DateTimeOriginal', '-Description', '-Warning'];
    const printed = execFileSync('exiftool', ['-json', ...tags, '-'], {
      input: archive.files[path],
    });
    expect(JSON.parse(printed.toString())).toEqual([{ SourceFile: '-', ...expected }]);
  });

  it('keeps a story as text in the album', () => {
    expect(archive.album).not.toMatch(/<script|<img src=x/);
    expect(archive.album).toContain('&#60;script&#62;alert(&#34;ঈদ&#34;)');
  });

  it('writes each date as exactly as it is known, in either language', async () => {
    const captions = (album) => [...album.matchAll(/<figcaption>(.*?)</g)].map(([, text]) => text);
    expect(captions(archive.album)).toEqual([
      '1970',
      '16 December 1971',
      'June 1985',
      '3 July 2015 · date not confirmed',
      '18 October 2020 · date not confirmed',
      'No date yet',
    ]);
    const { album } = await exported(owner, '?language=bn');
    expect(captions(album).slice(0, 3)).toEqual(['১৯৭০', '১৬ ডিসেম্বর, ১৯৭১', 'জুন ১৯৮৫']);
  });
});

it('exports an empty library', async () => {
  const { photos, album } = await exported(await server.signUp());
  expect(photos).toEqual([]);
  expect(album).toContain('No photos yet');
});

it('exports a library of several pages, each photo once', async () => {
  const owner = await server.signUp();
  const ids = [];
  for (let pickOrder = 0; pickOrder < 105; pickOrder++)
    ids.push((await owner.addPhoto({ pickOrder, fileName: 'image.jpg' })).id);
  const { photos, files } = await exported(owner);
  expect(photos.map(({ id }) => id)).toEqual(ids);
  expect(Object.keys(files)).toHaveLength(107);
});

it('includes earlier versions and unsettled conflicts', async () => {
  const owner = await server.signUp();
  const { id, storyRevision } = await owner.addPhoto({ story: 'First' });
  await owner.edit(id, { story: 'Second', storyRevision });
  await owner.edit(id, { story: 'From the other phone', storyRevision });
  const { photos, album } = await exported(owner);
  expect(photos).toMatchObject([
    {
      story: 'Second',
      earlierStories: [{ text: 'First' }],
      storyConflicts: ['From the other phone'],
    },
  ]);
  expect(album).toContain('From the other phone');
});

it('keeps the story of a photo whose file is lost, and says so', async () => {
  const owner = await server.signUp();
  const lost = await owner.addPhoto({ story: 'Still here', pickOrder: 1 });
  await owner.addPhoto({ pickOrder: 2 });
  await server.services.media.remove(mediaKey(lost.storageFileId, 'full'));
  const { photos, album } = await exported(owner);
  expect(photos).toMatchObject([{ file: null, story: 'Still here' }, { file: 'undated/1.jpg' }]);
  expect(album).toContain('could not be found');
});

it('gives no archive when the store fails', async () => {
  const owner = await server.signUp();
  await owner.addPhoto();
  const read = vi
    .spyOn(server.services.media, 'read')
    .mockRejectedValue(new Error('The disk failed.'));
  expect(await owner.call('GET', '/export')).toMatchObject(refusal(500, 'internal'));
  read.mockRestore();
});

describe('a ticket', () => {
  const anyone = server.client();
  const refused = refusal(401, 'unauthorized');
  const ticketOf = async (owner, body) =>
    (await owner.call('POST', '/export/tickets', body)).body.url;

  it('is needed by anyone without a token', async () => {
    expect(await anyone('GET', '/export')).toMatchObject(refused);
    expect(await anyone('POST', '/export/tickets', {})).toMatchObject(refused);
    expect(await anyone('GET', '/export/tickets/made-up')).toMatchObject(refused);
  });

  it('gives the archive once, in its language, and stays out of the log', async () => {
    const url = await ticketOf(await server.signUp(), { language: 'bn' });
    await anyone('HEAD', url).catch(() => undefined);
    const answers = await Promise.all([anyone('GET', url), anyone('GET', url)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    const { bytes, headers } = answers.find(({ status }) => status === 200);
    expect(headers.get('content-disposition')).toBe('attachment; filename="family-photos.zip"');
    expect(strFromU8(unzipSync(bytes)['album.html'])).toContain('<html lang="bn">');
    expect(server.log).not.toContain(/tickets\/([\w-]+)/.exec(url)[1]);
  });

  it("says about how large the archive will be, from its owner's images alone", async () => {
    const { addPhoto, call } = await server.signUp();
    const aboutBytes = async () => (await call('POST', '/export/tickets', {})).body.aboutBytes;
    expect(await aboutBytes()).toBe(0);
    const [{ url }] = [await addPhoto(), await addPhoto()];
    expect(await aboutBytes()).toBe(2 * (await call('GET', url)).bytes.length);
  });

  it('expires', async () => {
    const url = await ticketOf(await server.signUp());
    server.clockOffsetMs += 5 * 60_000;
    expect(await anyone('GET', url)).toMatchObject(refused);
  });

  it('ends with its session', async () => {
    const owner = await server.signUp();
    const url = await ticketOf(owner);
    await owner.call('POST', '/auth/logout');
    expect(await anyone('GET', url)).toMatchObject(refused);
  });
});
