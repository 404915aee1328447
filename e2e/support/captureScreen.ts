import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};
const MAX_HEIGHT = 3200;
/** Page-structure rules, which are slow and never report more than a moderate impact. */
const DOCUMENT_RULES = ['region', 'landmark-one-main', 'page-has-heading-one', 'heading-order'];

/** Waits for 6 frames without a DOM change. The limit of 40 frames ends a looping animation. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, {subtree: true, childList: true, attributes: true});
    for (let frameIndex = 0; frameIndex < 40 && stableFrameCount < 6; frameIndex++) {
      stableFrameCount++;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

/** Returns how much taller the viewport must be for the open sheet, or else the screen, to show everything. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const dialog = document.querySelector('[role=dialog]');
    const overflows = [...document.querySelectorAll('div')]
      .filter(view => (dialog ? view.contains(dialog) : !view.closest('[aria-hidden=true]')))
      .filter(view => getComputedStyle(view).overflowY === 'auto')
      .map(view => view.scrollHeight - view.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function expectNoSeriousViolation(scanner: AxeBuilder, name: string): Promise<void> {
  const {violations} = await scanner.analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
}

/** Only colors differ between the schemes, so the dark scan checks contrast alone. */
function createScanner(page: Page, colorScheme: 'light' | 'dark'): AxeBuilder {
  // Legacy mode opens no second page, which only cross-origin frames need.
  const scanner = new AxeBuilder({page}).setLegacyMode().options({resultTypes: ['violations']});
  return colorScheme === 'dark'
    ? scanner.withRules('color-contrast')
    : scanner.disableRules(DOCUMENT_RULES);
}

/**
 * Saves the page at full height as `<name>-<width>-<scheme>.png`, at both phone widths in light and
 * dark, and fails the test on a serious accessibility violation.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // Each change of scheme renders the whole app again, so the order needs only two.
  const variants = [
    {size: SMALL_PHONE, colorSchemes: ['light', 'dark']},
    {size: PHONE, colorSchemes: ['dark', 'light']},
  ] as const;
  for (const {size, colorSchemes} of variants) {
    await page.setViewportSize(size);
    await waitForStableLayout(page);
    const height = Math.min(MAX_HEIGHT, size.height + (await measureOverflow(page)));
    await page.setViewportSize({...size, height});
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({colorScheme});
      await waitForStableLayout(page);
      await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}-${size.width}-${colorScheme}.png`});
      if (size === PHONE) {
        await expectNoSeriousViolation(
          createScanner(page, colorScheme),
          `${name} (${colorScheme})`,
        );
      }
    }
  }
  await page.setViewportSize(PHONE);
}
