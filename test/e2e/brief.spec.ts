import { hiddenSourcesValue } from '../../core/news/preferences';
import { DAY_MS, formatClockTime } from '../../core/time';
import { areas, expect, test } from './support/fixtures';
import { createLivePost } from './support/posts';

const waitForBriefResponse = (page) => page.waitForResponse('**/api/brief');
const getRegenerateButton = (page) => page.getByRole('button', { name: /^Regenerate/ });
const getBriefText = (page) => page.getByTestId('brief-text');

async function expectFallback(page) {
  const screen = page.getByTestId('brief-screen');
  await expect(screen.getByText('Summary unavailable')).toBeVisible({ timeout: 40_000 });
  await expect(screen.getByTestId('headline')).toHaveCount(5);
}

// A brief that an earlier test stored would answer without a Gemini call.
test.beforeEach(({ sql }) => sql('DELETE FROM briefs'));

test(
  'the first open of the day shows a new brief under 180 words',
  { tag: '@acceptance-04' },
  async ({ app, page }) => {
    const openedAt = Date.now();
    const response = waitForBriefResponse(page);

    await app.open('/');

    const { text, opening, generatedAt } = await (await response).json();
    expect(text.split(/\s+/).length).toBeLessThan(180);
    expect(Date.parse(generatedAt)).toBeGreaterThanOrEqual(openedAt);
    const card = page.getByTestId('brief-card');
    await expect(card).toContainText('Today’s brief');
    await expect(card).toContainText(opening.text);
    await expect(card).toContainText(`AI summary · ${formatClockTime(generatedAt, 'en')}`);
  },
);

test(
  'a Gemini error shows five headlines and "Summary unavailable"',
  { tag: '@acceptance-05' },
  async ({ app, page, overrides }) => {
    overrides.add({ path: '/gemini', response: { status: 500 } });
    await app.open('/');

    await page.getByTestId('brief-card').click();

    await expectFallback(page);
  },
);

test(
  'Regenerate is disabled after three uses',
  { tag: '@acceptance-06' },
  async ({ app, page }) => {
    await app.open('/brief');
    const button = getRegenerateButton(page);

    for (const count of [3, 2, 1]) {
      await expect(button).toContainText(`${count} left today`);
      const previousText = await getBriefText(page).textContent();
      await button.click();
      await expect(getBriefText(page)).not.toHaveText(previousText);
    }

    await expect(button).toContainText('0 left today');
    await expect(button).toBeDisabled();
  },
);

test(
  'switching to Hindi reloads the brief in Hindi and uses no regeneration',
  { tag: '@acceptance-11' },
  async ({ app, page }) => {
    await app.open('/');
    await expect(page.getByTestId('brief-card')).toContainText('AI summary');

    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Language/ }).click();
    await page.getByRole('radio', { name: 'हिंदी' }).click();
    await page.getByRole('button', { name: 'वापस' }).click();
    await page.getByTestId('brief-card').click();

    await expect(getBriefText(page)).toContainText('गोमतीनगर');
    await expect(getBriefText(page)).not.toContainText(/[a-z]{2}/);
    await expect(page.getByRole('button', { name: /^दोबारा बनाएँ/ })).toContainText('3 बार बाकी');
  },
);

test('a stalled Gemini ends in the fallback', async ({ app, page, overrides }) => {
  overrides.add({ path: '/gemini', response: 'stall' });

  await app.open('/brief');

  await expectFallback(page);
});

test('Try again replaces the fallback after a garbage response', async ({
  app,
  page,
  overrides,
}) => {
  overrides.add({ path: '/api/brief', response: { body: '{"text": ' } });
  await app.open('/brief');
  await expectFallback(page);
  overrides.clear();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getBriefText(page)).toBeVisible();
});

test('the neighbourhood’s water cut leads, once, and opens its article', async ({ app, page }) => {
  await app.open('/brief');
  const links = getBriefText(page).getByRole('link');
  await expect(links.filter({ hasText: /pipeline/i })).toHaveCount(1);

  const articlePage = page.waitForEvent('popup');
  await links.first().click();

  await expect((await articlePage).getByRole('heading')).toContainText(/Gomti Nagar.*tomorrow/);
});

test('a hidden source is not in the brief', async ({ app, page }) => {
  await app.open('/brief', { storedValues: { [hiddenSourcesValue.key]: ['Nagar Chronicle'] } });

  await expect(getBriefText(page).getByRole('link')).toHaveCount(3);
  await expect(getBriefText(page)).not.toContainText('Nagar Chronicle');
});

test('a live event is in the brief and opens its post', async ({ app, page, createAccount }) => {
  const post = { kind: 'event', title: 'Evening poetry reading' } as const;
  const { post: event } = await createLivePost(createAccount, { post });
  await app.open('/brief');

  await page.getByRole('link', { name: /Evening poetry reading/ }).click();

  await expect(page).toHaveURL(`/posts/${event.id}`);
});

test('an area without headlines or events says so', async ({ app, page }) => {
  await app.open('/brief', { area: areas.laitumkhrah });

  await expect(getBriefText(page)).toContainText('There are no local headlines today.');
  await expect(getBriefText(page)).toContainText('There are no events to report near you.');
});

test('a thumbs-down is stored with its reason', async ({ app, page, sql }) => {
  await app.open('/brief');

  await page.getByRole('radio', { name: 'Not useful' }).click();
  await page.getByRole('button', { name: 'Something in it is incorrect' }).click();

  await expect
    .poll(() => sql('SELECT is_helpful, reason FROM brief_feedback'))
    .toEqual([{ is_helpful: false, reason: 'inaccurate' }]);
});

test('yesterday’s brief shows offline and is replaced on reconnecting', async ({ app, page }) => {
  await app.open('/brief');
  await expect(getBriefText(page)).toBeVisible();
  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + DAY_MS);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Yesterday’s brief' })).toBeVisible();
  await expect(page.getByText('A new brief needs an internet connection.')).toBeVisible();
  await expect(getRegenerateButton(page)).toBeDisabled();

  await app.goOnline();

  await expect(page.getByRole('heading', { name: 'Today’s brief' })).toBeVisible();
  await expect(getRegenerateButton(page)).toBeEnabled();
});
