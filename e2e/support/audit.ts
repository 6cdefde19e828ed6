import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { inFront } from './screens';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function wcagViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, WCAG_AA);
}

/** Runs in the page. The app's views clip what overflows, so the page's own width proves little. */
function layoutFaults(): string[] {
  const TOUCH_TARGET = 44;
  const ROUNDING = 0.5;
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem'];
  const controls = ['a[href], button, input, select, textarea']
    .concat(roles.map((role) => `[role="${role}"]`))
    .join();
  const pageWidth = document.documentElement.clientWidth;
  const faults = document.documentElement.scrollWidth > pageWidth ? ['overflow: the page'] : [];

  for (const element of document.body.querySelectorAll('*')) {
    const isControl = element.matches(controls);
    const isText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
    if (!isControl && !isText) continue;
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    if (element.closest('[aria-hidden="true"], [inert]')) continue;

    const { left, right, width, height } = element.getBoundingClientRect();
    const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
    if (isControl && Math.min(width, height) < TOUCH_TARGET - ROUNDING) {
      faults.push(`small-target: "${name}" is ${Math.round(width)}×${Math.round(height)}`);
    }

    let isInSideScroller = false;
    for (let above = element.parentElement; above; above = above.parentElement) {
      isInSideScroller ||= ['auto', 'scroll'].includes(getComputedStyle(above).overflowX);
    }
    const isPastEdge = !isInSideScroller && (left < -ROUNDING || right > pageWidth + ROUNDING);
    const spillsOut =
      isText &&
      getComputedStyle(element).overflowX === 'visible' &&
      element.scrollWidth > element.clientWidth + 2;
    if (isPastEdge || spillsOut) faults.push(`overflow: "${name}"`);
  }
  return faults;
}

/** WCAG AA violations, controls under 44×44 and sideways overflow, each as `rule: where`. */
export async function accessFaults(page: Page): Promise<string[]> {
  return [...(await wcagViolations(page)), ...(await page.evaluate(layoutFaults))];
}

/** Expects no fault in the page as it stands. Polls, since a screen may still be fading in. */
export async function audit(page: Page, screen: string): Promise<void> {
  await expect.poll(() => accessFaults(page), { message: screen }).toEqual([]);
}

/** Taps each control in turn, waits for `shown`, and audits the page. */
export async function visit(page: Page, taps: string[], shown: string): Promise<void> {
  for (const testId of taps) await inFront(page, testId).click();
  await inFront(page, shown).waitFor();
  await audit(page, shown);
}
