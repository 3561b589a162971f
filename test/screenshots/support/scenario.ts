import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/backend/paths';
import { test as base } from '../../e2e/support/fixtures';
import { parseOptions } from './options';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const LARGE_TEXT_SCALE = 1.3;

const options = parseOptions(JSON.parse(process.env.SCREENSHOT_ARGUMENTS ?? '[]'));
const [firstDisplay, ...otherDisplays] = options.displays;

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

async function saveScreenshot(page: Page, name: string) {
  await page.evaluate(waitUntilPainted);
  await page.getByTestId('rendering-map').waitFor({ state: 'detached' });
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
  });
}

const test = base.extend<{ screenshotCapture: void }>({
  screenshotCapture: [
    // Depending on `app` and `overrides` orders the capture before their teardown.
    async ({ page, app: _app, overrides: _overrides }, provide, testInfo) => {
      await provide();
      if (testInfo.status !== 'passed') return;
      // The first display comes last, because the large text that follows it cannot be undone.
      for (const display of [...otherDisplays, firstDisplay]) {
        await page.emulateMedia({ colorScheme: display.colorScheme });
        await page.setViewportSize(display.viewport);
        await saveScreenshot(page, `${testInfo.title}-${display.name}`);
      }
      if (options.hasLargeText) {
        await page.evaluate(scaleText, LARGE_TEXT_SCALE);
        await saveScreenshot(page, `${testInfo.title}-${firstDisplay.name}-large`);
      }
    },
    { auto: true },
  ],
});

/**
 * Declares one screen state. `arrange` takes the end-to-end fixtures and returns once the state
 * is visible; the page is then saved in `screenshots/` once for every theme and width.
 */
export function defineScenario(name: string, arrange: Parameters<typeof test>[2]) {
  if (!options.scenarioPattern.test(name)) return;
  const { colorScheme, viewport } = firstDisplay;
  for (const language of options.languages) {
    test.describe(() => {
      test.use({ language, colorScheme, viewport });
      test(`${name}.${language}`, arrange);
    });
  }
}

export { areas, expect } from '../../e2e/support/fixtures';
