import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import { userValue } from '../../../core/account';
import { currentAreaValue, type Area } from '../../../core/area';
import type { Language } from '../../../core/language';
import { languageValue } from '../../../core/preferences';
import { KEY_PREFIX, type StorageKey } from '../../../core/storage';
import type { Account } from '../../../dev/backend/backend';
import { PREVIEW_TOKEN_KEY } from '../../../dev/preview/tokenStore';
import { areas } from './areas';
import { PREVIEW_DIRECTORY } from './previewExport';

const BLANK_PAGE_PATH = '/robots.txt';
const BUNDLED_FILE_PATTERN = /^\/(_expo|assets)\//;

interface OpenOptions {
  /** Defaults to the test's `account`; null opens the app signed out. */
  account?: Account | null;
  /** Defaults to Gomti Nagar, Lucknow when signed in; null stores no area. */
  area?: Area | null;
  language?: Language;
  /** Further device storage, by the key of its `StoredValue`. */
  storedValues?: Partial<Record<StorageKey, unknown>>;
}

/** A phone has its bundle without a network, so an offline page gets it from disk. */
function serveBundledFile(route: Route) {
  const { pathname } = new URL(route.request().url());
  if (route.request().isNavigationRequest()) {
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, 'index.html') });
  }
  if (!BUNDLED_FILE_PATTERN.test(pathname)) return route.fallback();
  return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, decodeURIComponent(pathname)) });
}

/** Controls what a phone would: the app's stored state and its connection. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly defaultAccount: Account,
    private readonly defaultLanguage: Language,
  ) {}

  /** Replaces the device storage and starts the app at `route`. `page.reload()` restarts it. */
  async open(route = '/', options: OpenOptions = {}) {
    const { account = this.defaultAccount, language = this.defaultLanguage } = options;
    const { area = account && areas.gomtiNagar } = options;
    const values = {
      [languageValue.key]: language,
      [currentAreaValue.key]: area,
      [userValue.key]: account && account.user,
      ...options.storedValues,
    };
    const entries = Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([key, value]) => [KEY_PREFIX + key, JSON.stringify(value)]);
    if (account) entries.push([PREVIEW_TOKEN_KEY, account.token]);

    await this.page.goto(BLANK_PAGE_PATH);
    await this.page.evaluate((items) => {
      localStorage.clear();
      for (const [key, value] of items) localStorage.setItem(key, value);
    }, entries);
    await this.page.goto(route);
  }

  /** Airplane mode: requests fail, and the app can still be restarted with `page.reload()`. */
  async goOffline() {
    await this.page.route('**', serveBundledFile);
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.unroute('**', serveBundledFile);
    await this.page.context().setOffline(false);
  }

  /** Returns the parsed value of `key` in device storage, or null. */
  async readStoredValue(key: StorageKey) {
    const json = await this.page.evaluate((name) => localStorage.getItem(name), KEY_PREFIX + key);
    return JSON.parse(json ?? 'null');
  }
}
