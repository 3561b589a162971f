import * as Linking from 'expo-linking';
import { act, screen, waitFor, within } from 'expo-router/testing-library';

import { currentAreaValue, savedAreasValue } from '../../core/area';
import { contactBookValue } from '../../core/emergency/contacts';
import { defineDirectoryValue } from '../../core/emergency/directory';
import { MINUTE_MS } from '../../core/time';
import { buildEntry, createContactHandlers, papa } from '../support/emergency';
import { respondWith, respondWithProblem } from '../support/fakeHttp';
import { FakeNotifier } from '../support/fakeNotifications';
import { gomtiNagar, kothrud } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screen';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const directory = { entries: [buildEntry('North Post', { lat: 26.95 }), buildEntry('Home Post')] };
const unsentBook = { synced: [], pending: [{ id: papa.id, contact: papa }] };

const getPoliceNames = () =>
  within(screen.getByTestId('emergency-police'))
    .getAllByText(/ Post$/)
    .map((text) => text.props.children);

async function renderDirectory(options = {}) {
  const app = await renderApp('/emergency', { handlers: { get_directory: directory }, ...options });
  await screen.findByTestId('emergency-police');
  return app;
}

function createLocationAt(lat) {
  return {
    getCurrentPosition: async () => ({ status: 'found', point: { lat, lon: gomtiNagar.lon } }),
  };
}

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

describe('national numbers', () => {
  test.each([
    ['112', 'Any emergency'],
    ['100', 'Police'],
    ['101', 'Fire'],
    ['102', 'Mother & baby'],
    ['108', 'Ambulance'],
    ['181', 'Women’s helpline'],
    ['1098', 'Children’s helpline'],
    ['1906', 'Gas leak'],
  ])('%s (%s) is dialled in one tap, signed out and offline', async (phone, label) => {
    const { user } = await renderApp('/emergency-numbers', {
      user: null,
      area: null,
      isOnline: false,
    });

    await user.press(getButton(`Call ${phone}, ${label}`));

    expect(Linking.openURL).toHaveBeenCalledWith(`tel:${phone}`);
  });

  test('112 is reachable from the first Area Setup', async () => {
    const { user } = await renderApp('/', { area: null });

    await user.press(getButton('Emergency numbers'));
    await user.press(getButton('Call 112, Any emergency'));

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });

  test('112 is dialled from the crash screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const notifier = new FakeNotifier();
    notifier.subscribeToTaps = () => {
      throw new Error('The native module is unavailable');
    };
    const { user } = await renderApp('/', { services: { notifier } });
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();

    await user.press(getButton('Call 112, Any emergency'));

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });

  test('a device without a dialler is told the number', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity handles tel:'));
    const { user } = await renderApp('/emergency');

    await user.press(getButton(/^Call 112/));

    expect(await screen.findByText(/dial 112 yourself/)).toBeOnTheScreen();
  });
});

describe('directory', () => {
  test('an entry without a number offers directions and 112', async () => {
    const entries = [buildEntry('Quiet Post', { phone: undefined })];
    const { user } = await renderDirectory({ handlers: { get_directory: { entries } } });

    await user.press(getButton('Directions to Quiet Post'));
    await user.press(getButton('Call 112 instead'));

    expect(Linking.openURL.mock.calls).toEqual([
      [expect.stringContaining('26.85312,81.00347')],
      ['tel:112'],
    ]);
  });

  test('the current position changes the order for ten minutes', async () => {
    const { user } = await renderDirectory({ services: { location: createLocationAt(26.96) } });

    await user.press(getButton('Use my location'));
    await waitFor(() => expect(getPoliceNames()).toEqual(['North Post', 'Home Post']));
    await act(() => jest.advanceTimersByTimeAsync(12 * MINUTE_MS));

    expect(getPoliceNames()).toEqual(['Home Post', 'North Post']);
  });

  test('a denied location is explained and the list stays', async () => {
    const { user } = await renderDirectory();

    await user.press(getButton('Use my location'));

    expect(await screen.findByTestId('location-notice')).toBeOnTheScreen();
    expect(getPoliceNames()).toEqual(['Home Post', 'North Post']);
  });

  test('OpenStreetMap is credited when an entry came from it', async () => {
    const entries = [buildEntry('Home Post', { source: 'openstreetmap' })];
    await renderDirectory({ handlers: { get_directory: { entries } } });

    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  test('each saved city is downloaded once, without opening the tab', async () => {
    const areas = [gomtiNagar, { ...gomtiNagar, id: 'aliganj', label: 'Aliganj' }, kothrud];
    const { services, getRequests } = await renderApp('/settings', {
      handlers: { get_directory: directory },
      storedValues: [[savedAreasValue, areas]],
    });

    await waitFor(() =>
      expect(services.storage.read(defineDirectoryValue(kothrud))).not.toBeNull(),
    );

    expect(getRequests('get_directory').map(({ query }) => query.city)).toEqual([
      'Lucknow',
      'Pune',
    ]);
  });

  test('a directory is removed with the last area of its city', async () => {
    const { services } = await renderDirectory();

    await act(() => services.storage.write(currentAreaValue, kothrud));

    expect(services.storage.read(defineDirectoryValue(gomtiNagar))).toBeNull();
  });
});

describe('personal contacts', () => {
  test('closing the form asks before discarding typed text', async () => {
    const { user } = await renderDirectory();
    await user.press(screen.getAllByRole('button', { name: 'Add a contact' })[0]);
    await user.type(screen.getByLabelText('Name'), 'Papa');

    await user.press(getButton('Close'));
    await user.press(getButton('Keep editing'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Papa');
  });

  test('the 51st contact is refused with the limit', async () => {
    const synced = Array.from({ length: 50 }, (_, index) => ({ ...papa, id: `id-${index}` }));
    const { user } = await renderDirectory({
      storedValues: [[contactBookValue, { synced, pending: [] }]],
    });

    await user.press(screen.getByLabelText('Add a contact'));

    expect(await screen.findByText(/up to 50 contacts/)).toBeOnTheScreen();
  });
});

describe('sign-out with an unsent change', () => {
  async function renderSettings() {
    const app = await renderApp('/settings', {
      handlers: {
        save_contact: respondWithProblem(429, 'rate_limited'),
        delete_session: respondWith(204),
      },
      storedValues: [[contactBookValue, unsentBook]],
    });
    await app.user.press(getButton('Sign out'));
    const confirm = () =>
      app.user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    return { ...app, confirm };
  }

  test('sends it first', async () => {
    const { handlers, confirm } = await renderSettings();
    const server = createContactHandlers();
    Object.assign(handlers, server.handlers);

    await confirm();

    await waitFor(() => expect(screen).toHavePathname('/welcome'));
    expect(server.contactsById.get(papa.id)).toEqual(papa);
  });

  test('asks before losing it', async () => {
    const { user, services, confirm } = await renderSettings();

    await confirm();
    await screen.findByText('Sign out and lose changes?');
    expect(services.storage.read(contactBookValue)).toEqual(unsentBook);
    await user.press(getButton('Sign out anyway'));

    await waitFor(() => expect(screen).toHavePathname('/welcome'));
  });

  test('does not happen when it is cancelled during the sync', async () => {
    const { user, handlers, confirm } = await renderSettings();
    let respond;
    Object.assign(handlers, createContactHandlers().handlers, {
      save_contact: () => new Promise((resolve) => (respond = resolve)),
    });
    await confirm();

    await user.press(getButton('Cancel'));
    await act(async () => respond(papa));

    expect(screen).toHavePathname('/settings');
  });
});
