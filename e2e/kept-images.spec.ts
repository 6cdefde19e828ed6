import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { apiClient, expect, signIn, test } from './support';
import { launchOffline, press } from './support/screens';

async function filesHolding(folder: string, bytes: Buffer): Promise<string[]> {
  const found: string[] = [];
  for (const name of await readdir(folder, { recursive: true })) {
    const content = await readFile(join(folder, name)).catch(() => undefined);
    if (content?.includes(bytes)) found.push(name);
  }
  return found;
}

const endings = {
  async 'a sign-out with no connection'(page: Page) {
    await launchOffline(page);
    await page.reload();
    await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 427);
    await press(page, 'tab-settings');
    await press(page, 'sign-out');
    await press(page, 'confirm-action');
  },
  async 'a sign-in that the server ended'(page: Page, serverUrl: string) {
    const token = await page.evaluate(() => localStorage.getItem('session-token'));
    await apiClient(serverUrl, token!).call('POST', '/auth/logout', {});
    await page.reload();
  },
};

for (const [ending, end] of Object.entries(endings)) {
  test(`a photo kept for reading offline leaves the browser's files after ${ending}`, async ({
    playwright,
    server,
    account,
    api,
  }) => {
    const { thumbUrl } = await api.addPhoto();
    const pixels = Buffer.from(await (await api.request('GET', thumbUrl)).arrayBuffer());
    const profile = test.info().outputPath('profile');
    const copies = () => filesHolding(profile, pixels.subarray(-1000));
    const browser = await playwright.chromium.launchPersistentContext(profile);
    try {
      const page = await browser.newPage();
      await signIn(page, account);
      await expect.poll(copies).not.toEqual([]);

      await end(page, server.url);
      await expect(page.getByTestId('welcome')).toBeVisible();
      // A browser removes the file only once the page has let go of the image.
      await expect.poll(() => page.requestGC().then(copies)).toEqual([]);
    } finally {
      await browser.close();
    }
  });
}
