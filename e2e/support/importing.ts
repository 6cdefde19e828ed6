import type { Locator, Page } from '@playwright/test';

import { jpegFile, type PickedFile } from './jpeg';

export const tiles = (page: Page): Locator => page.getByTestId(/^photo-tile-/);
export const summary = (page: Page): Locator =>
  page.getByTestId('import-summary').getByRole('status');
export const isUpload = (url: URL): boolean => url.pathname === '/photos' && !url.search;
export const batch = (count: number): Promise<PickedFile[]> =>
  Promise.all(Array.from({ length: count }, (_, index) => jpegFile(`print-${index}.jpg`)));
