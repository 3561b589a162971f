import type { Page } from '@playwright/test';

import { buildHeadlineList } from '../../support/news';

export const HEADLINES_PATH = '/api/headlines';
const LONG_PRESS_MS = 700;

/** The headline rows of the News tab. Home stays mounted under it and has rows of its own. */
export const getNewsRows = (page: Page) => page.getByTestId('news-screen').getByTestId('headline');

export const longPress = (locator) => locator.click({ delay: LONG_PRESS_MS });

export function overrideHeadlines(overrides, headlines) {
  overrides.add({ path: HEADLINES_PATH, response: { body: buildHeadlineList(headlines) } });
}
