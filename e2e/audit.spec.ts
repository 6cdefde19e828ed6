import { expect, test } from '@playwright/test';

import { accessFaults } from './support/audit';

const button = (style: string, label = 'Save') =>
  `<button style="width: 44px; height: 44px; ${style}">${label}</button>`;
const wide = '<p style="width: 500px">A long line</p>';

const cases = [
  [button(''), []],
  [button('', ''), ['button-name']],
  ['<p style="color: #999">Pale words</p>', ['color-contrast']],
  [button('height: 43px'), ['small-target']],
  [button('height: 43px; visibility: hidden'), []],
  ['<div style="width: 500px; height: 1px"></div>', ['overflow']],
  [`<div style="overflow: hidden">${wide}</div>`, ['overflow']],
  ['<p style="width: 20px">Unbreakable</p>', ['overflow']],
  [`<div tabindex="0" style="overflow-x: auto">${wide}</div>`, []],
] as const;

test('the audit of screens finds each kind of fault, and none in a sound page', async ({
  page,
}) => {
  for (const [body, rules] of cases) {
    await page.setContent(`<!doctype html><html lang="en"><title>Sample</title>${body}`);
    const found = (await accessFaults(page)).map((fault) => fault.split(':')[0]);
    expect(found, body).toEqual(rules);
  }
});
