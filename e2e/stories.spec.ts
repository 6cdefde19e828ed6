import type { Page } from '@playwright/test';

import { expect, jpegFile, pickPhotos, signIn, test, type Api } from './support';
import { enlargeText } from './support/text-size';

const field = (page: Page) => page.getByTestId('story-input');
const status = (page: Page) => page.getByTestId('story-status');
const storedStory = async (api: Api) => (await api.photos())[0]?.story;

async function openPhoto(page: Page, photoId: string) {
  await page.getByTestId(`photo-tile-${photoId}`).click();
  await field(page).waitFor();
}

async function reopenPhoto(page: Page, photoId: string) {
  await page.goto('/app/');
  await openPhoto(page, photoId);
}

async function save(page: Page, text: string, expected = 'Saved') {
  await field(page).fill(text);
  await page.getByTestId('save-photo').click();
  await expect(status(page)).toHaveText(expected);
}

test('a story that the server fails to take outlives a restart and is sent later', async ({
  page,
  account,
  api,
}) => {
  const { id } = await api.addPhoto();
  await signIn(page, account);
  await page.route(`**/photos/${id}`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Failed' } }),
  );
  await openPhoto(page, id);
  await save(page, 'নানির উঠান', 'Saved on this phone');

  await reopenPhoto(page, id);
  await expect(field(page)).toHaveValue('নানির উঠান');
  await expect(status(page)).toHaveText('Saved on this phone');
  expect(await storedStory(api)).toBeNull();

  await page.unrouteAll();
  await reopenPhoto(page, id);
  await expect(status(page)).toHaveText('Saved');
  expect(await storedStory(api)).toBe('নানির উঠান');
});

test('a draft outlives the date sheet and a restart', async ({ page, account, api }) => {
  const { id } = await api.addPhoto();
  const text = 'We crossed the river at dawn. '.repeat(30);
  await signIn(page, account);
  await openPhoto(page, id);
  const question = await page.getByTestId('story-prompt').innerText();
  await page.getByTestId('another-prompt').click();
  await expect(page.getByTestId('story-prompt')).not.toHaveText(question);

  await field(page).fill(text.slice(0, -10));
  await field(page).pressSequentially(text.slice(-10));
  await page.getByTestId('date-field').click();
  await page.getByTestId('date-text').waitFor();
  await reopenPhoto(page, id);
  await expect(field(page)).toHaveValue(text);
  await expect(status(page)).toHaveText('Draft');
  expect(await storedStory(api)).toBeNull();
});

test('a word that the keyboard is still composing is left alone', async ({
  page,
  account,
  api,
}) => {
  const { id } = await api.addPhoto();
  await signIn(page, account);
  await openPhoto(page, id);
  await field(page).focus();
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['ম', 'মু', 'মুক', 'মুক্তি']) {
    const caret = { selectionStart: text.length, selectionEnd: text.length };
    await keyboard.send('Input.imeSetComposition', { text, ...caret });
    await expect(status(page)).toHaveText('Draft');
  }
  await keyboard.send('Input.insertText', { text: 'মুক্তিযুদ্ধ' });
  await expect(field(page)).toHaveValue('মুক্তিযুদ্ধ');
});

test('a story is saved offline, before its photo has uploaded', async ({ page, account, api }) => {
  await signIn(page, account);
  await page.route('**/photos', (route) => route.abort());
  await pickPhotos(page, [await jpegFile('ferry.jpg', { taken: '1998-03-14' })]);
  await page.getByTestId(/^photo-tile-/).click();
  await save(page, 'On the ferry', 'Saved on this phone');
  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => storedStory(api)).toBe('On the ferry');
});

test('two devices that wrote the same story keep both texts', async ({
  page,
  account,
  api,
  openBrowser,
}) => {
  const { id } = await api.addPhoto();
  const abroad = await openBrowser();
  for (const device of [page, abroad]) {
    await signIn(device, account);
    await openPhoto(device, id);
  }
  await abroad.context().setOffline(true);
  await save(abroad, 'Written in London', 'Saved on this phone');
  await save(page, 'Written in Dhaka');
  await abroad.context().setOffline(false);

  await expect(abroad.getByTestId('story-conflict')).toContainText(/in Dhaka.*in London/);
  await abroad.getByTestId('keep-both').click();
  const both = 'Written in Dhaka\n\nWritten in London';
  await expect(field(abroad)).toHaveValue(both);
  await expect.poll(() => api.photos()).toMatchObject([{ story: both, storyConflicts: [] }]);
});

test('"Keep both" past the limit becomes a draft', async ({ page, account, api }) => {
  const [first, second] = ['a'.repeat(3000), 'b'.repeat(3000)];
  const { id } = await api.addPhoto({ story: first });
  await api.request('PATCH', `/photos/${id}`, { story: second, storyRevision: null });
  await signIn(page, account);
  await openPhoto(page, id);
  await page.getByTestId('keep-both').click();
  await expect.poll(() => api.photos()).toMatchObject([{ story: first, storyConflicts: [] }]);

  await reopenPhoto(page, id);
  await expect(field(page)).toHaveValue(`${first}\n\n${second}`);
  await expect(page.getByText('1,002 over the limit')).toBeVisible();
});

test('two tabs keep each other’s drafts and saves', async ({ page, account, api }) => {
  const { id } = await api.addPhoto();
  await signIn(page, account);
  await openPhoto(page, id);
  const tab = await page.context().newPage();
  await reopenPhoto(tab, id);

  await field(page).fill('From the first tab');
  await field(tab).fill('From the second tab');
  await expect(page.getByTestId('other-draft')).toContainText('From the second tab');
  await page.getByTestId('save-photo').click();
  await expect(status(page)).toHaveText('Saved');
  await expect(field(tab)).toHaveValue('From the second tab');

  await tab.getByTestId('save-photo').click();
  await expect(tab.getByTestId('story-conflict')).toContainText(/first tab.*second tab/);
});

test('text written for a photo that was deleted elsewhere can be copied', async ({
  page,
  account,
  api,
}) => {
  const { id } = await api.addPhoto();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, account);
  await openPhoto(page, id);
  await field(page).fill('The only record');
  await api.call('DELETE', `/photos/${id}`);
  await page.getByTestId('save-photo').click();
  await expect(page.getByTestId('stranded-text')).toContainText('The only record');

  await page.goto('/app/');
  await page.getByTestId('show-stories').click();
  await page.getByTestId('stranded-text').getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe('The only record');
});

test('an earlier version can be read and restored', async ({ page, account, api }) => {
  const { id } = await api.addPhoto({ story: 'First telling' });
  await signIn(page, account);
  await openPhoto(page, id);
  await save(page, 'Second telling');
  await page.getByTestId('story-versions').click();
  await expect(page.getByTestId('story-version')).toContainText('First telling');
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(field(page)).toHaveValue('First telling');
  await expect.poll(() => storedStory(api)).toBe('First telling');
});

test('stories read in time order, and are found offline in either script', async ({
  page,
  account,
  api,
}) => {
  const stories = {
    '1985-06-01': 'বৃষ্টি ছিল। আমরা সিলেটের বাড়িতে যাই। তখন ১৯৭১ সালের গল্প শুনি।',
    '1990-02-01': 'মে দিবসের ছুটি',
    '1962-03-01': 'মা রান্না করছেন',
  };
  for (const [takenAt, story] of Object.entries(stories))
    await api.addPhoto({ takenAt, takenAtPrecision: 'month', story });
  await signIn(page, account);
  await page.getByTestId('show-stories').click();
  await expect(page.getByTestId('story-page').first()).toContainText('March 1962মা রান্না করছেন');

  await page.context().setOffline(true);
  const found = {
    সিলেট: 'June 1985আমরা সিলেটের বাড়িতে যাই।',
    মা: 'March 1962মা রান্না করছেন',
    1971: 'June 1985তখন ১৯৭১ সালের গল্প শুনি।',
    'february 1990': 'February 1990মে দিবসের ছুটি',
  };
  for (const [query, result] of Object.entries(found)) {
    await page.getByTestId('search-input').fill(query);
    await expect(page.getByTestId('search-result')).toHaveText([result]);
  }
  await page.getByTestId('search-result').click();
  await expect(field(page)).toHaveValue('মে দিবসের ছুটি');
});

test('Bangla is not clipped at twice the size', async ({ page, account, api }) => {
  const story = 'মুক্তিযুদ্ধের স্মৃতি, চাঁদপুর';
  const { id } = await api.addPhoto({ story });
  await enlargeText(page, 2);
  await signIn(page, account);
  await openPhoto(page, id);

  const fit = async (element: HTMLElement) => {
    const { fontSize, fontFamily, lineHeight } = getComputedStyle(element);
    const pen = document.createElement('canvas').getContext('2d')!;
    pen.font = `${fontSize} ${fontFamily}`;
    const text = element instanceof HTMLTextAreaElement ? element.value : element.innerText;
    await document.fonts.load(pen.font, text);
    const ink = pen.measureText(text);
    return {
      fontSize,
      marksFitLine:
        ink.actualBoundingBoxAscent + ink.actualBoundingBoxDescent <= parseFloat(lineHeight),
      linesFitBox: element.scrollHeight <= element.clientHeight,
      boxFitsScreen: element.getBoundingClientRect().right <= innerWidth,
    };
  };
  const whole = { fontSize: '38px', marksFitLine: true, linesFitBox: true, boxFitsScreen: true };
  await expect.poll(() => field(page).evaluate(fit)).toEqual(whole);
  await page.getByTestId('back').click();
  await page.getByTestId('show-stories').click();
  const printed = page.getByTestId('story-page').getByText(story);
  await expect.poll(() => printed.evaluate(fit)).toEqual(whole);
});

test('a draft is marked in the grid, and counted before a delete', async ({
  page,
  account,
  api,
}) => {
  const [{ id }] = [await api.addPhoto(), await api.addPhoto()];
  const tile = page.getByTestId(`photo-tile-${id}`);
  await signIn(page, account);
  await openPhoto(page, id);
  await field(page).fill('Half a memory');
  await page.getByTestId('back').click();
  await expect(tile).toHaveAccessibleName(/has a draft/);

  for (const step of ['select-photos', 'select-all', 'delete-selected'])
    await page.getByTestId(step).click();
  await expect(page.getByText('1 story will be lost.')).toBeVisible();

  for (const step of ['confirm-cancel', 'stop-selecting', 'open-draft', 'save-photo', 'back'])
    await page.getByTestId(step).click();
  await expect(tile).toHaveAccessibleName(/has a story/);
  await expect(page.getByTestId('open-draft')).toBeHidden();
});

test('a failed photo says why, and its story outlives its removal', async ({ page, account }) => {
  const file = await jpegFile('cut.jpg');
  await signIn(page, account);
  await pickPhotos(page, [{ ...file, buffer: file.buffer.subarray(0, 60) }]);
  await page.getByRole('button', { name: /upload failed/ }).click();
  await expect(page.getByTestId('upload-failed')).toContainText('Its file may be damaged.');
  await save(page, 'The only record', 'Saved on this phone');

  await page.getByTestId('back').click();
  await page.getByTestId('import-progress').click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByTestId('show-stranded').click();
  await expect(page.getByTestId('stranded-text')).toContainText('never uploadedThe only record');
});
