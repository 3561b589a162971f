import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../dev/backend/paths';
import { test as base } from '../../e2e/support/fixtures';
import { parseOptions } from './options';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const LARGE_TEXT_SCALE = 1.3;

const options = parseOptions(JSON.parse(process.env.SCREENSHOT_ARGUMENTS ?? '[]'));

/** Runs in the page. A browser has no system font scale, so this does what a phone would. */
function scaleText(scale: number) {
  const textElements = document.querySelectorAll<HTMLElement>('[dir], [dir] > span, input');
  const measurements = [...textElements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Runs in the page. Resolves once fonts and images are drawn and layout callbacks have run. */
async function waitUntilPainted() {
  await document.fonts.ready;
  // A lazy image outside the viewport never loads, so decoding it would never settle.
  const visibleImages = [...document.images].filter((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    return bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
  });
  await Promise.allSettled(visibleImages.map((image) => image.decode()));
  for (let frameIndex = 0; frameIndex < 3; frameIndex += 1)
    await new Promise(requestAnimationFrame);
}

const test = base.extend<{ screenshotCapture: void }>({
  screenshotCapture: [
    // Depending on `app` and `overrides` orders the capture before their teardown.
    async ({ page, app: _app, overrides: _overrides }, provide, testInfo) => {
      await provide();
      if (testInfo.status !== 'passed') return;
      await page.evaluate(waitUntilPainted);
      if (options.hasLargeText) {
        await page.evaluate(scaleText, LARGE_TEXT_SCALE);
        await page.evaluate(waitUntilPainted);
      }
      const filePath = path.join(OUTPUT_DIRECTORY, `${testInfo.title}.png`);
      await page.screenshot({ path: filePath, animations: 'disabled' });
    },
    { auto: true },
  ],
});

/**
 * Declares one screen state. `arrange` takes the end-to-end fixtures and returns once the state
 * is visible; the page is then saved as `screenshots/<name>.<variant>.png` for every variant.
 */
export function defineScenario(name: string, arrange: Parameters<typeof test>[2]) {
  if (!options.scenarioPattern.test(name)) return;
  for (const { name: variantName, ...variant } of options.variants) {
    test.describe(() => {
      test.use(variant);
      test(`${name}.${variantName}`, arrange);
    });
  }
}

export { areas, expect } from '../../e2e/support/fixtures';
