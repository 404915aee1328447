import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};
const MAX_HEIGHT = 3200;
/** Long enough for a sheet or the tab bar to finish moving after a resize. */
const SETTLE_MS = 400;

/** Returns how much taller the viewport must be for the visible scroll views to show everything. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          view => view.scrollHeight > view.clientHeight && !view.closest('[aria-hidden=true]'),
        )
        .filter(view => getComputedStyle(view).overflowY === 'auto')
        .map(view => view.scrollHeight - view.clientHeight),
    ),
  );
}

async function expectNoSeriousViolation(page: Page, name: string): Promise<void> {
  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
}

/**
 * Saves the page at full height as `<name>-<width>-<scheme>.png`, at both phone widths in light and
 * dark, and fails the test on a serious accessibility violation.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const {width, height} of [SMALL_PHONE, PHONE]) {
    await page.setViewportSize({width, height});
    await page.waitForTimeout(SETTLE_MS);
    const fullHeight = Math.min(MAX_HEIGHT, height + (await measureOverflow(page)));
    await page.setViewportSize({width, height: fullHeight});
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}-${width}-${colorScheme}.png`});
      if (width === PHONE.width) {
        await expectNoSeriousViolation(page, `${name} (${colorScheme})`);
      }
    }
  }
  await page.setViewportSize(PHONE);
}
