import { expect } from '@playwright/test';
import type { i18n } from 'i18next';

import type { Language } from '../../../core/language';
import { createI18n } from '../../../core/translations';
import { AppDriver } from './appDriver';
import { test as base } from './backendFixtures';

const NON_LOOPBACK_URL_PATTERN = /^(https?|wss?):\/\/(?!127\.0\.0\.1[:/])/;

interface AppFixtures {
  /** Option: the language that `app.open` stores and `t` translates to. */
  language: Language;
  /** Translates a key such as `common:cancel`, for selectors that work in both languages. */
  t: i18n['t'];
  app: AppDriver;
}

export const test = base.extend<AppFixtures>({
  language: ['en', { option: true }],

  t: ({ language }, provide) => provide(createI18n(language).t),

  context: async ({ context }, provide) => {
    const externalUrls: string[] = [];
    const pageErrors: string[] = [];
    await context.route(NON_LOOPBACK_URL_PATTERN, (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    });
    context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
    await provide(context);
    expect(externalUrls, 'requests to a non-loopback address').toEqual([]);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  app: ({ page, account, language }, provide) => provide(new AppDriver(page, account, language)),
});

export { expect };
export { areas } from './areas';
