import type { Page } from '@playwright/test';

/** Returns a list that collects the `tel:` and `geo:` URLs which the page hands to other apps. */
export async function recordExternalUrls(page: Page): Promise<string[]> {
  const urls: string[] = [];
  const session = await page.context().newCDPSession(page);
  session.on('Page.frameRequestedNavigation', ({ url }) => {
    if (!url.startsWith('http')) urls.push(url);
  });
  await session.send('Page.enable');
  return urls;
}
