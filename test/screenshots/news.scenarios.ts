import { MINUTE_MS } from '../../core/time';
import { getNewsRows, HEADLINES_PATH, longPress, overrideHeadlines } from '../e2e/support/news';
import { buildHeadline, buildHeadlineList } from '../support/news';
import { areas, defineScenario, expect } from './support/scenario';

const getScreen = (page) => page.getByTestId('news-screen');

async function openNews(app, page, options?) {
  await app.open('/news', options);
  await expect(getNewsRows(page).first()).toBeVisible();
}

async function restartWhenStale(page) {
  await page.clock.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await page.reload();
}

async function searchNews(page, t, text) {
  await page.getByRole('button', { name: t('news:search') }).click();
  await page.getByRole('searchbox').fill(text);
}

defineScenario('news', ({ app, page }) => openNews(app, page));

defineScenario('news-area-updates', async ({ app, page, t }) => {
  await openNews(app, page);
  await page.getByRole('radio', { name: t('news:filters.updates') }).click();
});

defineScenario('news-sources', async ({ app, page }) => {
  await openNews(app, page);
  await getScreen(page).getByRole('button', { expanded: false }).first().click();
});

defineScenario('news-actions', async ({ app, page, t }) => {
  await openNews(app, page);
  await longPress(getNewsRows(page).first());
  await expect(page.getByRole('button', { name: t('news:markRead') })).toBeInViewport();
});

defineScenario('news-read', async ({ app, page, t }) => {
  await openNews(app, page);
  await longPress(getNewsRows(page).nth(1));
  await page.getByRole('button', { name: t('news:markRead') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

defineScenario('news-search', async ({ app, page, t, language }) => {
  await openNews(app, page);
  await searchNews(page, t, language === 'hi' ? 'गोमती' : 'gomti');
});

defineScenario('news-search-empty', async ({ app, page, t }) => {
  await openNews(app, page);
  await searchNews(page, t, 'zeppelin');
});

defineScenario('news-new-stories', async ({ app, page, overrides, t }) => {
  await openNews(app, page);
  overrideHeadlines(overrides, [buildHeadline('Road shut'), buildHeadline('Park opens')]);
  await restartWhenStale(page);
  await expect(page.getByText(t('news:newStories', { count: 2 }))).toBeVisible();
});

defineScenario('news-refresh-failed', async ({ app, page, overrides, t }) => {
  await openNews(app, page);
  overrides.add({ path: HEADLINES_PATH, response: { status: 500, body: {} } });
  await restartWhenStale(page);
  await expect(page.getByText(t('news:refreshFailed'))).toBeVisible();
});

defineScenario('news-offline', async ({ app, page }) => {
  await openNews(app, page);
  await app.goOffline();
  await expect(getScreen(page).getByTestId('offline-banner')).toBeVisible();
});

defineScenario('news-loading', async ({ app, page, overrides }) => {
  overrides.add({ path: HEADLINES_PATH, response: 'stall' });
  await app.open('/news');
  await expect(getScreen(page).getByRole('progressbar')).toBeVisible();
});

defineScenario('news-error', async ({ app, page, overrides, t }) => {
  overrides.add({ path: HEADLINES_PATH, response: { status: 500, body: {} } });
  await app.open('/news');
  await expect(getScreen(page)).toContainText(t('news:empty.loadFailed'));
});

defineScenario('news-empty-neighbourhood', async ({ app, page, t }) => {
  const label = 'Vishwakarma Puram Extension Housing Board Colony';
  await openNews(app, page, { area: { ...areas.gomtiNagar, label, labelHi: undefined } });
  await page.getByRole('radio', { name: t('news:filters.neighbourhood') }).click();
});

defineScenario('news-no-feed', async ({ app, page, t }) => {
  await app.open('/news', { area: areas.laitumkhrah });
  await expect(getScreen(page)).toContainText(t('news:empty.noFeed.message'));
});

defineScenario('news-other-language-offer', async ({ app, page, overrides, t, language }) => {
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  const body = buildHeadlineList([], [otherLanguage]);
  overrides.add({ path: HEADLINES_PATH, response: { body } });
  await app.open('/news');
  await expect(getScreen(page)).toContainText(t(`news:otherLanguage.${otherLanguage}.action`));
});

defineScenario('news-other-language', async ({ app, page, account, overrides, language }) => {
  const query = {
    city: 'Lucknow',
    neighbourhood: 'Gomti Nagar',
    language: language === 'en' ? 'hi' : 'en',
  };
  const { headlines } = await account.api.call('list_headlines', { query });
  const body = buildHeadlineList(headlines, [query.language]);
  overrides.add({ path: HEADLINES_PATH, response: { body } });
  const storedValues = { 'account/otherLanguageAreaIds': [areas.gomtiNagar.id] };
  await openNews(app, page, { storedValues });
});

defineScenario('news-hidden-sources', async ({ app, page, t }) => {
  await app.open('/hidden-sources');
  await page.getByText(t('news:sources.hide'), { exact: true }).first().click();
});

defineScenario('news-hidden-sources-empty', async ({ app, page, t }) => {
  await app.open('/hidden-sources');
  await expect(page.getByText(t('news:sources.hide'), { exact: true }).first()).toBeVisible();
});

defineScenario('news-muted-words', async ({ app, page, t }) => {
  const storedValues = { 'account/mutedWords': ['cricket', 'हत्या', 'election rally'] };
  await app.open('/muted-words', { storedValues });
  await page.getByRole('textbox').fill('Cricket');
  await page.getByRole('button', { name: t('news:muted.add') }).click();
  await expect(page.getByText(t('news:muted.errors.duplicate'))).toBeVisible();
});

defineScenario('news-muted-words-empty', async ({ app, page, t }) => {
  await app.open('/muted-words');
  await expect(page.getByText(t('news:muted.emptyTitle'))).toBeVisible();
});
