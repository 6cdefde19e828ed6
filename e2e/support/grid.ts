import type { Photo } from '@family/core/contract';
import type { Locator, Page } from '@playwright/test';

import type { Api } from './api';
import { makeJpeg } from './jpeg';

export const anyTile = '[data-testid^="photo-tile-"]';

export const tile = (page: Page, { id }: { id: string }): Locator =>
  page.getByTestId(`photo-tile-${id}`);

/** Section labels and photo ids from top to bottom. A recycled list's DOM is in no such order. */
export function gridOrder(page: Page): Promise<string[]> {
  return page
    .locator(`[data-testid="month-header"], ${anyTile}`)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .map((element) => ({
          box: element.getBoundingClientRect(),
          name:
            element.querySelector('[role="heading"]')?.textContent ??
            element.getAttribute('data-testid')!.replace('photo-tile-', ''),
        }))
        .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
        .map(({ name }) => name),
    );
}

type Meta = Parameters<Api['addPhoto']>[0];

const UPLOADS_AT_ONCE = 8;

/** Uploads many tiny photos, picked in the order of their index. */
export async function addMany(
  api: Api,
  count: number,
  metaOf: (index: number) => Meta,
): Promise<Photo[]> {
  const photos: Photo[] = [];
  let next = 0;
  async function work(): Promise<void> {
    for (let index = next++; index < count; index = next++) {
      const jpeg = await makeJpeg({ width: 160, height: 120 });
      photos[index] = await api.addPhoto({ pickOrder: index, ...metaOf(index) }, jpeg);
    }
  }
  await Promise.all(Array.from({ length: UPLOADS_AT_ONCE }, work));
  return photos;
}

export async function typeDate(page: Page, text: string): Promise<void> {
  await page.getByTestId('date-field').click();
  await page.getByTestId('date-text').fill(text);
  await page.getByTestId('date-done').click();
}
