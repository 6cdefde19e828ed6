import type { Page } from '@playwright/test';

/** Sets the browser's own font size, as a reader would. Call it before the app loads. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
