import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { writeServiceWorker } from '../scripts/lib/service-worker';
import { createAccount, expect, jpegFile, pickPhotos, signIn, test } from './support';
import { tiles } from './support/importing';
import { appIsKept } from './support/screens';
import { startServer } from './support/server';

test('an app that opened with no connection takes photos, and sends them later', async ({
  page,
  context,
  account,
  api,
}) => {
  await signIn(page, account);
  await appIsKept(page);
  await context.setOffline(true);
  await page.reload();
  await pickPhotos(page, [await jpegFile('Eid 1974.jpg')]);
  await expect(tiles(page).locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 640);

  await context.setOffline(false);
  await expect.poll(api.photos).toMatchObject([{ fileDate: { date: '1974-01-01' } }]);
});

test('a new release takes the kept one’s place', async ({ openBrowser }) => {
  const release = test.info().outputPath('release');
  await cp('dist', release, { recursive: true });
  const server = await startServer({}, join(release, 'cli.js'));
  try {
    const page = await openBrowser({ baseURL: server.url });
    await signIn(page, await createAccount(server.url));
    await appIsKept(page);

    const web = join(release, 'web');
    const index = join(web, 'index.html');
    const newPage = (await readFile(index, 'utf8')).replace('<body', '<body id="new"');
    await writeFile(index, newPage);
    for (const ending of ['.br', '.gz']) await rm(index + ending);
    await writeServiceWorker(web, await readdir(web, { recursive: true }), newPage);
    await expect(async () => {
      await page.reload();
      await expect(page.locator('#new').getByTestId('add-photos')).toBeVisible({ timeout: 5000 });
    }).toPass();
  } finally {
    await server.dispose();
  }
});
