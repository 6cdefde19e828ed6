import { readFile } from 'node:fs/promises';

import type { Photo } from '@family/core/contract';
import { unzipSync } from 'fflate';

import { createAccount, expect, makeJpeg, pickPhotos, signIn, test } from './support';

const remembered = (photos: Photo[]) =>
  photos
    .map(({ story, takenAt, takenAtPrecision, fileDate, needsDate }) => ({
      story,
      takenAt,
      takenAtPrecision,
      fileDate,
      needsDate,
    }))
    .sort((one, other) => String(one.story).localeCompare(String(other.story)));

test('exported photos give a new account every story and date', async ({
  page,
  account,
  api,
  server,
  openBrowser,
}) => {
  await api.addPhoto({
    story: 'মুক্তিযুদ্ধের স্মৃতি\n\n<b>চাঁদপুর</b> & "after"',
    takenAt: '1970-01-01',
    takenAtPrecision: 'year',
  });
  await api.addPhoto({ story: 'A wedding', takenAt: '1985-06-01', takenAtPrecision: 'month' });
  await api.addPhoto({
    story: 'Only a guess',
    fileDate: { date: '2019-04-02', precision: 'day', source: 'received' },
  });
  await api.addPhoto({
    fileDate: { date: '2004-08-09', precision: 'day', time: '10:11:12', source: 'camera' },
  });
  await signIn(page, account);
  await page.goto('/app/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export').click(),
  ]);
  const files = Object.entries(unzipSync(await readFile(await download.path())))
    .filter(([path]) => path.endsWith('.jpg'))
    .map(([path, bytes]) => ({
      name: path.split('/').at(-1)!,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(bytes),
    }));
  expect((await fetch(download.url())).ok, 'the ticket is spent').toBe(false);

  const heir = await createAccount(server.url);
  const device = await openBrowser();
  await signIn(device, heir);
  await pickPhotos(device, files);
  await expect
    .poll(async () => remembered(await heir.api.photos()))
    .toEqual(remembered(await api.photos()));
});

test('the printed album keeps each year on the page of its photo', async ({
  page,
  api,
  server,
}) => {
  for (const year of [1970, 1971, 1972, 1973, 1974, 1975])
    await api.addPhoto({ takenAt: `${year}-01-01`, takenAtPrecision: 'year' });
  const { url } = await api.call<{ url: string }>('POST', '/export/tickets', { language: 'en' });
  const files = unzipSync(new Uint8Array(await (await fetch(server.url + url)).arrayBuffer()));
  const [, album] = Object.entries(files).find(([path]) => path.endsWith('.html'))!;
  await page.route('**/album', (route) =>
    route.fulfill({ contentType: 'text/html', body: Buffer.from(album) }),
  );
  await page.route('**/*.jpg', async (route) => route.fulfill({ body: await makeJpeg() }));
  await page.goto('/album');

  // Columns the size of an A4 page's printed area break as its pages do.
  await page.emulateMedia({ media: 'print' });
  await page.addStyleTag({
    content: 'main { width: 174mm; height: 261mm; columns: 174mm; column-fill: auto }',
  });
  const sheetsOf = (selector: string) =>
    page.locator(selector).evaluateAll((all) => all.map((one) => one.getBoundingClientRect().x));
  const sheets = await sheetsOf('img');
  expect(new Set(sheets).size).toBe(3);
  expect(await sheetsOf('h2')).toEqual(sheets);
  expect(await sheetsOf('figcaption')).toEqual(sheets);
});

test('export warns first that a draft is left out', async ({ page, account, api }) => {
  const { id } = await api.addPhoto();
  await signIn(page, account);
  await page.getByTestId(`photo-tile-${id}`).click();
  await page.getByTestId('story-input').fill('Not saved yet');
  await page.getByTestId('back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByTestId('export').click();
  await expect(page.getByText('Some work is not in the export yet')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('confirm-action').click(),
  ]);
  expect(download.suggestedFilename()).toBe('family-photos.zip');
});
