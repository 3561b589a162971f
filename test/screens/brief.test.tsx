import { AxiosError } from 'axios';
import { act, screen, waitFor, within } from 'expo-router/testing-library';
import { speak, stop } from 'expo-speech';

import { defineSavedBrief } from '../../core/brief/storage';
import { hiddenSourcesValue, mutedWordsValue } from '../../core/news/preferences';
import { DAY_MS, MINUTE_MS } from '../../core/time';
import { temperatureUnitValue } from '../../core/weather/temperature';
import { buildForecastBody } from '../../dev/stand-ins/open-meteo/responses';
import { buildBrief } from '../support/brief';
import { respondWith, respondWithProblem } from '../support/fakeHttp';
import { gomtiNagar } from '../support/fixtures';
import { buildHeadline, buildHeadlineList, buildHeadlines } from '../support/news';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/screen';
import { AIR_QUALITY_URL, buildWeatherHandlers, FORECAST_URL } from '../support/weather';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

const NOW = Date.parse('2027-01-12T09:35:00+05:30');

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});

function renderBrief({ path = '/brief', handlers = {}, ...options } = {}) {
  return renderApp(path, {
    ...options,
    handlers: {
      ...buildWeatherHandlers({ us_aqi: 168 }),
      list_headlines: buildHeadlineList(buildHeadlines(12)),
      list_nearby_posts: { posts: [], nextCursor: null },
      create_brief: ({ body }) => buildBrief({ regenerationsLeft: 3 - body.regenerationIndex }),
      ...handlers,
    },
  });
}

/** A stored English brief from `dayCount` days ago. */
const buildSavedBrief = (dayCount = 0) => [
  defineSavedBrief(gomtiNagar, 'en'),
  {
    brief: buildBrief(),
    requestedAt: NOW - dayCount * DAY_MS,
    temperatureUnit: 'celsius',
    hasHeadlines: true,
  },
];

const findText = async (text) => within(await screen.findByTestId('brief-screen')).findByText(text);
const findRegenerateButton = () => screen.findByRole('button', { name: /^Regenerate/ });

/** A handler that never answers, so that the request ends in its timeout. */
const stallRequest = () =>
  new Promise((_resolve, reject) => {
    setTimeout(() => reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)), 8000);
  });

async function waitForRequestBody(getRequests) {
  await waitFor(() => expect(getRequests('create_brief')).toHaveLength(1));
  return getRequests('create_brief')[0].body;
}

describe('the request', () => {
  test('has ten headlines and the day’s weather', async () => {
    const { getRequests } = await renderBrief();

    const body = await waitForRequestBody(getRequests);

    expect(body.headlineIds).toHaveLength(10);
    expect(body).toMatchObject({ weather: { aqi: 168 }, language: 'en', regenerationIndex: 0 });
  });

  test('has the midday UV index, not the morning’s', async () => {
    const forecast = buildForecastBody({ values: { uv_index: 1 } });
    forecast.hourly.uv_index[4] = 9;
    const { getRequests } = await renderBrief({ handlers: { [FORECAST_URL]: forecast } });

    expect((await waitForRequestBody(getRequests)).weather.uvIndex).toBe(9);
  });

  test('leads with a neighbourhood disruption and counts a story once', async () => {
    const park = buildHeadline('New park', { scope: 'neighbourhood' });
    const waterCut = buildHeadline('Water cut', {
      scope: 'neighbourhood',
      topic: 'water',
      ageHours: 5,
    });
    const repeat = buildHeadline('Dry taps', { storyId: waterCut.id, ageHours: 6 });
    const handlers = { list_headlines: buildHeadlineList([park, waterCut, repeat]) };
    const { getRequests } = await renderBrief({ handlers });

    expect((await waitForRequestBody(getRequests)).headlineIds).toEqual([waterCut.id, park.id]);
  });

  test('leaves out hidden sources and muted words', async () => {
    const headlines = [
      buildHeadline('New park'),
      buildHeadline('New buses', { sourceName: 'Gomti Post' }),
      buildHeadline('Cricket final'),
    ];
    const { getRequests } = await renderBrief({
      handlers: { list_headlines: buildHeadlineList(headlines) },
      storedValues: [
        [hiddenSourcesValue, ['Gomti Post']],
        [mutedWordsValue, ['cricket']],
      ],
    });

    expect((await waitForRequestBody(getRequests)).headlineIds).toEqual([headlines[0].id]);
  });

  test('is not sent while today’s brief is saved', async () => {
    const { getRequests } = await renderBrief({ storedValues: [buildSavedBrief()] });

    await advanceTime(10 * MINUTE_MS);

    expect(await findText('Taps run dry tomorrow.')).toBeOnTheScreen();
    expect(getRequests('create_brief')).toEqual([]);
  });

  test('is sent again for another temperature unit', async () => {
    const storedValues = [buildSavedBrief(), [temperatureUnitValue, 'fahrenheit']];
    const { getRequests } = await renderBrief({ storedValues });

    expect((await waitForRequestBody(getRequests)).temperatureUnit).toBe('fahrenheit');
  });

  test('after 05:00 has the morning’s headlines, not those loaded at night', async () => {
    jest.setSystemTime(Date.parse('2027-01-13T04:30:00+05:30'));
    const { getRequests, handlers } = await renderBrief({ storedValues: [buildSavedBrief()] });
    await advanceTime(29 * MINUTE_MS);
    expect(getRequests('create_brief')).toEqual([]);
    const morningHeadline = buildHeadline('Morning news');
    handlers.list_headlines = buildHeadlineList([morningHeadline]);

    await advanceTime(2 * MINUTE_MS);

    expect((await waitForRequestBody(getRequests)).headlineIds).toEqual([morningHeadline.id]);
  });

  test('is not sent when headlines cannot be loaded', async () => {
    const handlers = { list_headlines: respondWithProblem(429, 'rate_limited') };
    const { getRequests } = await renderBrief({ handlers });

    expect(await findText('Summary unavailable')).toBeOnTheScreen();
    expect(getRequests('create_brief')).toEqual([]);
  });

  test('is not sent when the previous day’s headlines cannot be refreshed', async () => {
    jest.setSystemTime(Date.parse('2027-01-13T04:30:00+05:30'));
    const { getRequests, handlers } = await renderBrief({ storedValues: [buildSavedBrief()] });
    await advanceTime(MINUTE_MS);
    handlers.list_headlines = stallRequest;

    await advanceTime(31 * MINUTE_MS);

    expect(await findText('Summary unavailable')).toBeOnTheScreen();
    expect(getRequests('create_brief')).toEqual([]);
  });

  test('is sent once when Brief reaches 05:00 before Home does', async () => {
    jest.setSystemTime(Date.parse('2027-01-13T04:59:50+05:30'));
    const { user, getRequests } = await renderBrief({
      path: '/',
      storedValues: [buildSavedBrief()],
    });
    await advanceTime(15_000);

    await user.press(screen.getByTestId('brief-card'));
    await waitForRequestBody(getRequests);
    await advanceTime(2 * MINUTE_MS);

    expect(getRequests('create_brief')).toHaveLength(1);
  });

  test('is sent again when the first headlines arrive after the brief', async () => {
    const [definition, saved] = buildSavedBrief();
    const storedValues = [[definition, { ...saved, hasHeadlines: false }]];
    const { getRequests } = await renderBrief({ storedValues });

    expect(await waitForRequestBody(getRequests)).toMatchObject({ regenerationIndex: 0 });
  });

  test('is repeated five minutes after a failure, and no sooner', async () => {
    const handlers = { create_brief: respondWithProblem(503, 'brief_unavailable') };
    const { getRequests } = await renderBrief({ handlers });
    await findText('Summary unavailable');

    await advanceTime(4 * MINUTE_MS);
    expect(getRequests('create_brief')).toHaveLength(1);
    await advanceTime(MINUTE_MS);
    expect(getRequests('create_brief')).toHaveLength(2);
  });
});

test('a week-old brief is dated offline', async () => {
  await renderBrief({ isOnline: false, storedValues: [buildSavedBrief(7)] });

  expect(await findText('Brief from 5 Jan')).toBeOnTheScreen();
});

test('between midnight and 05:00 the brief is dated as yesterday’s', async () => {
  jest.setSystemTime(Date.parse('2027-01-13T00:30:00+05:30'));
  await renderBrief({ storedValues: [buildSavedBrief()] });

  expect(await findText('Yesterday’s brief')).toBeOnTheScreen();
});

test('yesterday’s brief stays when every request stalls', async () => {
  const names = ['list_headlines', 'list_nearby_posts', FORECAST_URL, AIR_QUALITY_URL];
  const handlers = Object.fromEntries(names.map((name) => [name, stallRequest]));
  await renderBrief({ handlers, storedValues: [buildSavedBrief(1)] });

  await advanceTime(20_000);

  expect(await findText('A new brief needs an internet connection.')).toBeOnTheScreen();
  expect(await findText('Taps run dry tomorrow.')).toBeOnTheScreen();
});

test('today’s brief stays when its version in another unit fails', async () => {
  const handlers = { create_brief: respondWithProblem(503, 'brief_unavailable') };
  const storedValues = [buildSavedBrief(), [temperatureUnitValue, 'fahrenheit']];
  const { getRequests } = await renderBrief({ handlers, storedValues });

  await waitForRequestBody(getRequests);
  await advanceTime(1000);

  expect(await findText('Taps run dry tomorrow.')).toBeOnTheScreen();
  expect(screen.queryByText('Summary unavailable')).toBeNull();
});

test('a regeneration after a language switch continues the day’s count', async () => {
  const handlers = { create_brief: buildBrief({ regenerationsLeft: 1 }) };
  const { user, getRequests } = await renderBrief({ language: 'hi', handlers });

  await user.press(await screen.findByRole('button', { name: /^दोबारा बनाएँ/ }));

  expect(getRequests('create_brief').map(({ body }) => body.regenerationIndex)).toEqual([0, 3]);
});

test('the English brief is not shown in Hindi', async () => {
  await renderBrief({ language: 'hi', isOnline: false, storedValues: [buildSavedBrief()] });

  expect(await findText('नया सार बनाने के लिए इंटरनेट चाहिए।')).toBeOnTheScreen();
  expect(screen.queryByTestId('brief-text')).toBeNull();
});

test('a failed regeneration keeps the brief and the count', async () => {
  const handlers = { create_brief: respondWithProblem(503, 'brief_unavailable') };
  const { user } = await renderBrief({ handlers, storedValues: [buildSavedBrief()] });

  await user.press(await findRegenerateButton());

  expect(await screen.findByText(/^Couldn’t write a new version/)).toBeOnTheScreen();
  expect(await findText('Taps run dry tomorrow.')).toBeOnTheScreen();
  expect(await findRegenerateButton()).toHaveTextContent(/3 left today/);
});

test('Regenerate is disabled when another phone has used the regenerations', async () => {
  const handlers = { create_brief: respondWithProblem(429, 'regeneration_limit_reached') };
  const { user } = await renderBrief({ handlers, storedValues: [buildSavedBrief()] });

  await user.press(await findRegenerateButton());

  expect(await screen.findByRole('button', { name: /0 left today/ })).toBeDisabled();
});

test.each([
  ['stays checked once it is stored', respondWith(204), true],
  ['reverts when it cannot be stored', respondWithProblem(503, 'service_unavailable'), false],
])('a thumbs-up %s', async (_name, response, checked) => {
  const handlers = { rate_brief: response };
  const { user, getRequests } = await renderBrief({ handlers, storedValues: [buildSavedBrief()] });

  await user.press(await screen.findByRole('radio', { name: 'Useful' }));
  await advanceTime(100);

  expect(getRequests('rate_brief')[0].body).toEqual({ isHelpful: true });
  expect(screen.getByRole('radio', { name: 'Useful', checked })).toBeOnTheScreen();
});

describe('Listen', () => {
  test('reads the sections with the voice of the app’s language', async () => {
    const { user } = await renderBrief({ language: 'hi' });

    await user.press(await screen.findByRole('button', { name: 'सुनें' }));

    expect(speak).toHaveBeenCalledTimes(1);
    expect(speak).toHaveBeenCalledWith(
      'ख़बरें. Taps run dry tomorrow. The city gets new buses.\nमौसम. Wear a mask.\nइवेंट. No events.',
      expect.objectContaining({ language: 'hi' }),
    );
  });

  test.each(['Stop listening', 'Back'])('ends at "%s"', async (name) => {
    const { user } = await renderBrief();
    await user.press(await screen.findByRole('button', { name: 'Listen' }));

    await user.press(screen.getByRole('button', { name }));

    expect(stop).toHaveBeenCalled();
  });

  test('explains a speech error', async () => {
    const { user } = await renderBrief();
    await user.press(await screen.findByRole('button', { name: 'Listen' }));

    act(() => speak.mock.calls[0][1].onError(new Error('No voice')));

    expect(await screen.findByText(/can’t read the brief aloud/)).toBeOnTheScreen();
  });
});
