import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { RefreshControl, Share } from 'react-native';

import { hiddenSourcesValue, mutedWordsValue } from '../../core/news/preferences';
import { HOUR_MS, MINUTE_MS } from '../../core/time';
import { Chip } from '../../ui/Chip';
import { respondWithProblem } from '../support/fakeHttp';
import { gomtiNagar } from '../support/fixtures';
import { buildHeadline, buildHeadlineList, buildHeadlines } from '../support/news';
import { renderApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
// Every headline row renders exactly one chip, so the chip's calls count row renders.
jest.mock('../../ui/Chip', () => ({ Chip: jest.fn(jest.requireActual('../../ui/Chip').Chip) }));

const findHeadline = (title) => screen.findByRole('button', { name: new RegExp(`^${title},`) });
const findButton = (name) => screen.findByRole('button', { name });

function renderNews(headlines, { path = '/news', ...options } = {}) {
  return renderApp(path, {
    handlers: { list_headlines: buildHeadlineList(headlines) },
    ...options,
  });
}

async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

/** Leaves the News tab and returns to it `minutes` later. */
async function reopenTabAfter(minutes) {
  await act(async () => router.navigate('/emergency'));
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  await act(async () => router.navigate('/news'));
}

describe('a headline', () => {
  test('opens in the in-app browser and becomes read', async () => {
    const headline = buildHeadline('Park opens');
    const { user } = await renderNews([headline]);

    await user.press(await findHeadline('Park opens'));

    expect(openBrowserAsync).toHaveBeenCalledWith(headline.link, expect.anything());
    expect(await findButton('Park opens, City, Awadh Bulletin, 1 h ago, Read')).toBeOnTheScreen();
  });

  test('is the only row that renders again when it is read', async () => {
    const { user } = await renderNews(buildHeadlines(200));
    const row = await findHeadline('Ward 2 gets a new park');
    await act(async () => jest.advanceTimersByTime(1000));
    Chip.mockClear();

    await user.press(row);

    expect(Chip).toHaveBeenCalledTimes(1);
  });

  test('is shared with its link after a long press', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const headline = buildHeadline('Park opens');
    const { user } = await renderNews([headline]);

    await user.longPress(await findHeadline('Park opens'));
    await user.press(await findButton('Share'));

    const message = `Park opens\n${headline.link}`;
    expect(share).toHaveBeenCalledWith({ title: 'Park opens', message });
  });

  test('can be marked as unread again', async () => {
    const { user } = await renderNews([buildHeadline('Park opens')]);
    await user.press(await findHeadline('Park opens'));

    await user.longPress(await findHeadline('Park opens'));
    await user.press(await findButton('Mark as unread'));

    expect(await findButton('Park opens, City, Awadh Bulletin, 1 h ago')).toBeOnTheScreen();
  });

  test('leaves the screen when it turns 72 hours old', async () => {
    await renderNews([buildHeadline('Park opens', { ageHours: 72 - MINUTE_MS / HOUR_MS })]);
    await findHeadline('Park opens');

    await act(async () => jest.advanceTimersByTime(2 * MINUTE_MS));

    expect(screen.queryByText('Park opens')).toBeNull();
  });
});

test('a story from several sources is one row that expands', async () => {
  const first = buildHeadline('Shop on fire');
  const second = buildHeadline('Blaze guts shop', {
    storyId: first.id,
    sourceName: 'Gomti Post',
    ageHours: 2,
  });
  const { user } = await renderNews([first, second]);
  const toggle = await findButton('2 sources');
  expect(screen.queryByText('Blaze guts shop')).toBeNull();

  await user.press(toggle);

  expect(await findHeadline('Blaze guts shop')).toBeOnTheScreen();
});

test('hiding a source can be undone from the toast', async () => {
  const { user } = await renderNews([buildHeadline('Park opens')]);
  await user.longPress(await findHeadline('Park opens'));
  await user.press(await findButton(/^Hide Awadh Bulletin/));
  expect(await screen.findByText('All stories are hidden')).toBeOnTheScreen();

  await user.press(await findButton('Undo'));

  expect(await findHeadline('Park opens')).toBeOnTheScreen();
});

test('an empty neighbourhood offers the city', async () => {
  const { user } = await renderNews([buildHeadline('Park opens')]);
  await user.press(screen.getByRole('radio', { name: 'Neighbourhood' }));
  expect(await screen.findByText('No local stories yet — try widening to city')).toBeOnTheScreen();

  await user.press(await findButton('Show city news'));

  expect(await findHeadline('Park opens')).toBeOnTheScreen();
});

test('a whole city is requested without a neighbourhood and has no scope filters', async () => {
  const { getRequests } = await renderNews([], { area: { ...gomtiNagar, label: '' } });

  const expected = { city: 'Lucknow', state: 'Uttar Pradesh', language: 'en' };
  expect(getRequests('list_headlines')[0].query).toEqual(expected);
  expect(screen.queryByRole('radio', { name: 'Neighbourhood' })).toBeNull();
});

describe('refreshing', () => {
  test('waits 15 minutes', async () => {
    const { getRequests } = await renderNews([buildHeadline('Park opens')]);
    await findHeadline('Park opens');

    await reopenTabAfter(14);
    expect(getRequests('list_headlines')).toHaveLength(1);

    await reopenTabAfter(1);
    expect(getRequests('list_headlines')).toHaveLength(2);
  });

  test('by pulling shows new stories at once', async () => {
    const { handlers } = await renderNews([buildHeadline('Park opens')]);
    await findHeadline('Park opens');
    handlers.list_headlines = buildHeadlineList([buildHeadline('Road shut')]);

    await pullToRefresh();

    expect(await findHeadline('Road shut')).toBeOnTheScreen();
  });

  test('by pulling adds no row once the reader has scrolled down', async () => {
    const headline = buildHeadline('Park opens');
    const { handlers } = await renderNews([headline]);
    await findHeadline('Park opens');
    handlers.list_headlines = buildHeadlineList([buildHeadline('Road shut'), headline]);
    await fireEvent.scroll(screen.getByTestId('news-list'), {
      nativeEvent: { contentOffset: { x: 0, y: 60 } },
    });

    await pullToRefresh();

    expect(await findButton('1 new story')).toBeOnTheScreen();
    expect(screen.queryByText('Road shut')).toBeNull();
  });

  test('in the background adds no row until the reader asks', async () => {
    const headline = buildHeadline('Park opens');
    const { handlers, user } = await renderNews([headline]);
    await findHeadline('Park opens');
    handlers.list_headlines = buildHeadlineList([buildHeadline('Road shut'), headline]);
    await reopenTabAfter(15);
    const offer = await findButton('1 new story');
    expect(screen.queryByText('Road shut')).toBeNull();

    await user.press(offer);

    expect(await findHeadline('Road shut')).toBeOnTheScreen();
  });

  test('keeps the stories when it fails, and offers another try', async () => {
    const { handlers } = await renderNews([buildHeadline('Park opens')]);
    await findHeadline('Park opens');
    handlers.list_headlines = respondWithProblem(429, 'rate_limited');

    await pullToRefresh();

    expect(await findButton('Couldn’t update. Try again')).toBeOnTheScreen();
    expect(await findHeadline('Park opens')).toBeOnTheScreen();
  });
});

test('Home shows five stories, led by a neighbourhood disruption', async () => {
  const waterCut = buildHeadline('No water', {
    scope: 'neighbourhood',
    topic: 'water',
    ageHours: 30,
  });
  await renderNews([...buildHeadlines(8), waterCut], { path: '/' });

  const rows = await within(screen.getByTestId('top-stories')).findAllByTestId('headline');

  expect(rows).toHaveLength(5);
  expect(rows[0]).toHaveAccessibleName(/^No water, Water update, Neighbourhood/);
});

describe('settings', () => {
  test('a hidden source can be shown again', async () => {
    const storedValues = [[hiddenSourcesValue, ['Gomti Post']]];
    const { user, services } = await renderNews([], { path: '/settings', storedValues });

    await user.press(await findButton('Hidden sources, 1'));
    await user.press(await findButton('Show Gomti Post'));

    expect(services.storage.read(hiddenSourcesValue)).toEqual([]);
  });

  test('a word that is already muted is refused and stays in the field', async () => {
    const storedValues = [[mutedWordsValue, ['cricket']]];
    const { user } = await renderNews([], { path: '/muted-words', storedValues });

    await user.type(screen.getByLabelText('Word or phrase'), 'Cricket');
    await user.press(await findButton('Mute word'));

    expect(await screen.findByText('This word is already muted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Word or phrase')).toHaveDisplayValue('Cricket');
  });

  test('a muted word can be removed', async () => {
    const storedValues = [[mutedWordsValue, ['cricket']]];
    const { user } = await renderNews([], { path: '/muted-words', storedValues });

    await user.press(await findButton('Unmute cricket'));

    expect(await screen.findByText('No muted words')).toBeOnTheScreen();
  });
});
