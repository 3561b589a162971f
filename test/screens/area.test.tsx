import { act, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { string } from 'yup';

import {
  currentAreaValue,
  getAreaStorageKey,
  primaryAreaIdValue,
  savedAreasValue,
} from '../../core/area';
import { defineStoredValue } from '../../core/storage';
import { respondWithProblem } from '../support/fakeHttp';
import { gomtiNagar, gomtiNagarPlace } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screen';

const position = { lat: 26.85123, lon: 81.00456 };
const getSearchField = () => screen.getByLabelText('Neighbourhood, city or PIN');
const createLocation = (result) => ({ location: { getCurrentPosition: async () => result } });

const renderSetup = (handlers = {}, services = {}) =>
  renderApp('/', { area: null, handlers, services });

describe('manual search', () => {
  test('one request is sent after typing pauses', async () => {
    const { user, getRequests } = await renderSetup({ search_places: [gomtiNagarPlace] });

    await user.type(getSearchField(), 'Gomti');
    await screen.findByTestId('place-results');

    expect(getRequests('search_places').map(({ query }) => query.q)).toEqual(['Gomti']);
  });

  test('a single character sends no request', async () => {
    const { user, getRequests } = await renderSetup();

    await user.type(getSearchField(), 'G');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(getRequests('search_places')).toEqual([]);
  });

  test('a picked place is saved with the edited label and leads to Home', async () => {
    const { user, services } = await renderSetup({ search_places: [gomtiNagarPlace] });
    await user.type(getSearchField(), 'Gomti');
    await user.press(await screen.findByRole('button', { name: /^Gomti Nagar, Lucknow/ }));

    await user.clear(screen.getByLabelText('Neighbourhood'));
    await user.type(screen.getByLabelText('Neighbourhood'), 'Vipul Khand');
    await user.press(getButton('Save area'));

    expect(screen).toHavePathname('/');
    expect(services.storage.read(currentAreaValue)).toMatchObject({
      label: 'Vipul Khand',
      city: 'Lucknow',
      source: 'manual',
    });
  });

  test('a failed search can be retried', async () => {
    const { user, handlers } = await renderSetup({
      search_places: respondWithProblem(429, 'rate_limited'),
    });
    await user.type(getSearchField(), 'Gomti');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    handlers.search_places = [gomtiNagarPlace];
    await user.press(retryButton);

    expect(await screen.findByTestId('place-results')).toBeOnTheScreen();
  });
});

describe('GPS', () => {
  const foundPosition = createLocation({ status: 'found', point: position });

  test('the server receives only the rounded position', async () => {
    const handlers = { list_nearby_places: [gomtiNagarPlace] };
    const { user, getRequests } = await renderSetup(handlers, foundPosition);

    await user.press(getButton('Use GPS'));

    expect(await screen.findByTestId('area-confirmation')).toHaveTextContent(/Gomti Nagar/);
    expect(getRequests('list_nearby_places')[0].query).toEqual({ lat: 26.85, lon: 81 });
  });

  test.each([
    ['permissionDenied', /isn’t allowed/],
    ['locationOff', /switched off/],
    ['noFix', /Couldn’t find your position/],
  ])('the result %s shows its note', async (status, expectedNote) => {
    const { user } = await renderSetup({}, createLocation({ status }));

    await user.press(getButton('Use GPS'));

    expect(await screen.findByTestId('location-notice')).toHaveTextContent(expectedNote);
  });

  test('a position without nearby places is reported as outside India', async () => {
    const { user } = await renderSetup({ list_nearby_places: [] }, foundPosition);

    await user.press(getButton('Use GPS'));

    expect(await screen.findByTestId('location-notice')).toHaveTextContent(/outside India/);
  });
});

describe('saved areas', () => {
  const createArea = (label) => ({ ...gomtiNagar, id: label, label, labelHi: undefined });
  const aliganj = createArea('Aliganj');
  const renderAreas = (areas, storedValues = []) =>
    renderApp('/area', { storedValues: [[savedAreasValue, areas], ...storedValues] });

  test('selecting an area shows it on Home', async () => {
    const { user } = await renderAreas([gomtiNagar, aliganj]);

    await user.press(screen.getByRole('radio', { name: /^Aliganj/ }));

    expect(getButton('Aliganj, change area')).toBeOnTheScreen();
  });

  test('another area can become the primary one', async () => {
    const { user, services } = await renderAreas([gomtiNagar, aliganj]);

    await user.press(getButton('Options for Aliganj, Lucknow'));
    await user.press(getButton('Get notifications for this area'));

    expect(services.storage.read(primaryAreaIdValue)).toBe(aliganj.id);
  });

  test('removing an area removes its caches', async () => {
    const cacheValue = defineStoredValue(getAreaStorageKey(aliganj, 'cache'), string(), 'none');
    const { user, services } = await renderAreas([gomtiNagar, aliganj], [[cacheValue, 'cached']]);

    await user.press(getButton('Options for Aliganj, Lucknow'));
    await user.press(getButton('Remove area'));

    expect(within(screen.getByTestId('saved-areas')).getAllByRole('radio')).toHaveLength(1);
    expect(services.storage.read(cacheValue)).toBe('none');
  });

  test('a sixth area cannot be added', async () => {
    await renderAreas([gomtiNagar, ...['A', 'B', 'C', 'D'].map(createArea)]);

    expect(screen.getByText(/You can save 5 areas/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use GPS' })).toBeNull();
  });
});

(Platform.OS === 'android' ? test : test.skip)(
  'Android Back returns from the confirmation to the search',
  async () => {
    const { user } = await renderSetup({ search_places: [gomtiNagarPlace] });
    await user.type(getSearchField(), 'Gomti');
    await user.press(await screen.findByRole('button', { name: /^Gomti Nagar, Lucknow/ }));

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(getSearchField()).toHaveDisplayValue('Gomti');
  },
);
