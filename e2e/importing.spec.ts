import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, jpegFile, makeJpeg, pickPhotos, signIn, test } from './support';
import { batch, isUpload, summary, tiles } from './support/importing';

const plainFile = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: 'image/jpeg' });

function countUploads(page: Page) {
  const sent = { count: 0 };
  page.on('request', (request) => {
    if (request.method() === 'POST' && isUpload(new URL(request.url()))) sent.count++;
  });
  return sent;
}

test.describe('west of the photos', () => {
  test.use({ timezoneId: 'America/Toronto' });

  test('dates come from tags, then names, and old prints can be doubted', async ({
    page,
    account,
    api,
  }) => {
    await signIn(page, account);
    await pickPhotos(page, [
      await jpegFile('midnight.jpg', { taken: '2024-04-01 00:30:00' }),
      await jpegFile('early.jpg', { taken: '1952-02-21 10:00:00' }),
      await jpegFile('IMG-20201018-WA0007.jpg', { taken: '0000-00-00 00:00:00' }),
      await jpegFile('বিয়ে ১৯৭২.jpg'),
      await jpegFile('received_1729261867138930.jpeg'),
    ]);
    await expect(summary(page)).toHaveText('5 added, 2 need a date');
    await expect(page.getByText('it is not a backup of them')).toBeVisible();
    const dates = (await api.photos()).map(({ fileName, fileDate }) => [
      fileName,
      fileDate && `${fileDate.date} ${fileDate.precision} ${fileDate.source}`,
    ]);
    expect(Object.fromEntries(dates)).toEqual({
      'midnight.jpg': '2024-04-01 day camera',
      'early.jpg': '1952-02-21 day camera',
      'IMG-20201018-WA0007.jpg': '2020-10-18 day received',
      'বিয়ে ১৯৭২.jpg': '1972-01-01 year name',
      'received_1729261867138930.jpeg': null,
    });

    await page.getByRole('button', { name: 'These are old prints' }).click();
    await expect(summary(page)).toHaveText('5 added, 5 need a date');
    await expect.poll(async () => (await api.photos()).every((one) => one.needsDate)).toBe(true);
  });
});

test('every kind of picture is stored upright, on white, without tags and never enlarged', async ({
  page,
  account,
  api,
}) => {
  // Dark in its top left quarter only, so each of the eight turns and flips differs.
  const marked = Buffer.from(
    '<svg width="120" height="80"><rect width="120" height="80" fill="#fff"/><rect width="60" height="40"/></svg>',
  );
  const clear = Buffer.from('<svg width="120" height="80"><rect width="60" height="40"/></svg>');
  const located = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '23/1 48/1 0/1' } };
  const sources = {
    'large.jpg': sharp(marked).resize(4000, 3000).withExif(located).jpeg(),
    'clear-png-misnamed.jpg': sharp(clear).png(),
    'picture.webp': sharp(marked).webp(),
    'grey.jpg': sharp(marked).toColourspace('b-w').jpeg(),
    'cmyk.jpg': sharp(marked).toColourspace('cmyk').jpeg(),
    ...Object.fromEntries(
      [1, 2, 3, 4, 5, 6, 7, 8].flatMap((orientation) => [
        [`turned-${orientation}.jpg`, sharp(marked).withMetadata({ orientation }).jpeg()],
        [`turned-${orientation}.webp`, sharp(marked).withMetadata({ orientation }).webp()],
      ]),
    ),
  };
  const files = await Promise.all(
    Object.entries(sources).map(async ([name, image]) => plainFile(name, await image.toBuffer())),
  );
  await signIn(page, account);
  await pickPhotos(page, files);
  await expect(summary(page)).toContainText(`${files.length} added`);

  async function look(image: Buffer) {
    const upright = sharp(image).autoOrient().flatten({ background: '#fff' });
    const quarters = await upright.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
    return [...quarters].map((value) => (value > 128 ? 'light' : 'dark'));
  }
  for (const { fileName, url, width, height } of await api.photos()) {
    const stored = Buffer.from(await (await api.request('GET', url)).arrayBuffer());
    const source = files.find(({ name }) => name === fileName)!.buffer;
    const size = (await sharp(source).metadata()).autoOrient;
    expect({ width, height }).toEqual(size.width > 2048 ? { width: 2048, height: 1536 } : size);
    expect(await look(stored), fileName!).toEqual(await look(source));
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  }
});

test('the same photos again send no image, and a deleted one can come back', async ({
  page,
  account,
  api,
}) => {
  const files = await batch(4);
  await signIn(page, account);
  await pickPhotos(page, [...files, { ...files[0]!, name: 'copy.jpg' }]);
  await expect(summary(page)).toContainText('4 added, 1 already here');
  const before = await api.photos();

  const sent = countUploads(page);
  await pickPhotos(page, files);
  await expect(summary(page)).toHaveText('4 already here');
  expect(sent.count).toBe(0);
  expect(await api.photos()).toEqual(before);

  await api.call('DELETE', `/photos/${before[0]!.id}`);
  await page.reload();
  await expect(tiles(page)).toHaveCount(3);
  await pickPhotos(page, files);
  await expect(summary(page)).toContainText('1 added, 3 already here');
});

test('bad files fail by name with their reason, and stop no other', async ({ page, account }) => {
  const vast = await makeJpeg();
  vast.writeUInt32BE(0x7530_7530, vast.indexOf(Buffer.from([0xff, 0xc0, 0, 17])) + 5);
  await signIn(page, account);
  await pickPhotos(page, [
    plainFile('empty.jpg', Buffer.alloc(0)),
    plainFile('cut.jpg', (await makeJpeg()).subarray(0, 4000)),
    plainFile('vast.jpg', vast),
    plainFile('cut.heic', Buffer.from('\0\0\0\x10ftypheic\0\0\0\0 and no more')),
    ...(await batch(2)),
  ]);
  await expect(summary(page)).toContainText('2 added, 4 failed');
  await page.getByRole('button', { name: "4 photos couldn't be added" }).click();
  await expect(page.getByTestId('failed-upload')).toContainText([
    /empty.jpg.*isn't a JPEG, PNG, WebP or HEIC/,
    /cut.jpg.*may be damaged/,
    /vast.jpg.*over 200 megapixels/,
    /cut.heic.*may be damaged/,
  ]);
  await page.getByRole('button', { name: 'Remove all' }).click();
  await expect(tiles(page)).toHaveCount(2);
  await expect(page.getByTestId('import-sheet')).toBeHidden();
});

test('a folder and a drop add their photos, and count the other files', async ({
  page,
  account,
  api,
}, { outputDir }) => {
  const folder = join(outputDir, 'Scans');
  const contents = {
    'Village/one.jpg': await makeJpeg(),
    'Village/._one.jpg': 'a Mac keeps these',
    'no-extension': await makeJpeg(),
    'notes.txt': 'notes',
  };
  for (const [path, content] of Object.entries(contents)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), content);
  }
  await signIn(page, account);
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('add-collection').click();
  await (await chooser).setFiles(folder);
  await expect(summary(page)).toHaveText('2 added, 2 need a date, 2 other files skipped');
  expect((await api.photos()).map(({ albumName }) => albumName).sort()).toEqual([
    'Scans',
    'Village',
  ]);

  await writeFile(join(folder, 'Village/two.jpg'), await makeJpeg());
  const browser = await page.context().newCDPSession(page);
  const data = { items: [], files: [folder], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
    await browser.send('Input.dispatchDragEvent', { type, data, x: 200, y: 400 });
  await expect(summary(page)).toContainText('1 added, 2 already here');
});

test('a plain-http address, with no crypto.subtle and no locks, imports too', async ({
  page,
  account,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'isSecureContext', { value: false });
    Reflect.deleteProperty(Crypto.prototype, 'subtle');
    for (const name of ['locks', 'wakeLock']) Reflect.deleteProperty(Navigator.prototype, name);
  });
  const [known, fresh] = await batch(2);
  await account.api.addPhoto({}, known!.buffer);
  await signIn(page, account);
  await pickPhotos(page, [known!, fresh!]);
  await expect(summary(page)).toContainText('1 added, 1 already here');
});
