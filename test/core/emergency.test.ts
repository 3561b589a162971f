import fc from 'fast-check';

import { ApiClient } from '../../core/api/client';
import {
  contactBookValue,
  enqueueChange,
  listContacts,
  syncContacts,
} from '../../core/emergency/contacts';
import { filterEntries, rankEntries } from '../../core/emergency/directory';
import {
  buildContact,
  buildEntryValues,
  parsePoint,
  validateContact,
  validateEntry,
} from '../../core/emergency/forms';
import { DeviceStorage } from '../../core/storage';
import { createFakeHttp, respondWithProblem } from '../support/fakeHttp';
import { setFakeNetworkConnected } from '../support/fakeNetwork';
import { createMemoryBackend } from '../support/fakeServices';
import { buildEntry, createContactHandlers, guard, papa } from '../support/emergency';
import { gomtiNagar } from '../support/fixtures';

const getNames = (rankedEntries) => rankedEntries.map(({ entry }) => entry.name);

describe('directory', () => {
  test('ranks one type by distance, with unlocated entries last', () => {
    const entries = [
      buildEntry('Unlocated', { lat: undefined, lon: undefined }),
      buildEntry('Far', { lat: 26.9 }),
      buildEntry('Hospital', { type: 'hospital' }),
      buildEntry('Near', { lat: 26.86 }),
    ];

    expect(getNames(rankEntries(entries, 'police', gomtiNagar))).toEqual([
      'Near',
      'Far',
      'Unlocated',
    ]);
  });

  test.each(['CHOWK vikalp', 'थाना', 'bund'])(
    'search for "%s" looks in names and address',
    (text) => {
      const entries = [
        buildEntry('Vikalp Chowk', { nameHi: 'चौक थाना', address: 'Bund Road' }),
        buildEntry('Other'),
      ];

      expect(getNames(filterEntries(rankEntries(entries, 'police', gomtiNagar), text))).toEqual([
        'Vikalp Chowk',
      ]);
    },
  );
});

describe('forms', () => {
  test('a name is measured in code points', () => {
    expect(validateContact({ ...papa, name: '😀'.repeat(60) }).name).toBeUndefined();
    expect(validateContact({ ...papa, name: '😀'.repeat(61) }).name).toBe('too_long');
  });

  test('a saved contact has no control characters and a normalized number', () => {
    const contact = buildContact(papa.id, {
      type: 'family',
      name: ' Papa\0\tji ',
      phone: '००० ०१',
    });

    expect(contact).toMatchObject({ name: 'Papa ji', phone: '00001' });
  });

  test('an entry needs a number or a location', () => {
    const values = { ...buildEntryValues(undefined, 'fire'), name: 'Depot' };

    expect(validateEntry(values).phone).toBe('phone_or_point_required');
    expect(validateEntry({ ...values, point: '26.85, 81' }).phone).toBeUndefined();
  });

  test.each([
    ['26.8571, 81.0012', { lat: 26.8571, lon: 81.0012 }],
    ['(26.8571 81.0012) ', { lat: 26.8571, lon: 81.0012 }],
    ['26.8571', null],
    ['26,8571 81,0012', null],
  ])('parses the location "%s"', (text, expected) => {
    expect(parsePoint(text)).toEqual(expected);
  });
});

describe('contact sync', () => {
  beforeEach(() => setFakeNetworkConnected(true));

  function createDevice(serverContacts = []) {
    const server = createContactHandlers(serverContacts);
    const api = new ApiClient({
      http: createFakeHttp(server.handlers).http,
      baseUrl: '',
      token: 'token',
    });
    const storage = new DeviceStorage(createMemoryBackend());
    const readBook = () => storage.read(contactBookValue);
    return {
      ...server,
      storage,
      readBook,
      change: (id, contact) =>
        storage.write(contactBookValue, enqueueChange(readBook(), { id, contact })),
      sync: (signal = new AbortController().signal) => syncContacts(api, storage, signal),
    };
  }

  test('a change stays pending while the server is down', async () => {
    const device = createDevice();
    device.handlers.save_contact = respondWithProblem(503, 'service_unavailable');
    await device.change(papa.id, papa);

    await expect(device.sync()).rejects.toThrow();

    expect(device.readBook().pending).toHaveLength(1);
  });

  test('a refused change stays on the device and does not block the next one', async () => {
    const device = createDevice([guard]);
    device.handlers.save_contact = respondWithProblem(409, 'contact_limit_reached');
    await device.change(papa.id, papa);
    await device.change(guard.id, null);

    await device.sync();

    expect(device.contactsById.size).toBe(0);
    expect(listContacts(device.readBook())).toEqual([papa]);
  });

  test('an edit made while the contact is being sent is sent too', async () => {
    const device = createDevice();
    const saveContact = device.handlers.save_contact;
    device.handlers.save_contact = async (request) => {
      device.handlers.save_contact = saveContact;
      await device.change(papa.id, { ...papa, name: 'Edited' });
      return saveContact(request);
    };
    await device.change(papa.id, papa);

    await device.sync();

    expect(device.contactsById.get(papa.id).name).toBe('Edited');
  });

  test('a response after sign-out stores nothing', async () => {
    const device = createDevice();
    const controller = new AbortController();
    device.handlers.list_contacts = () => {
      controller.abort();
      return [papa];
    };

    await Promise.allSettled([device.sync(controller.signal)]);

    expect(listContacts(device.readBook())).toEqual([]);
  });

  test('after any changes and outages, one sync leaves the server with what the device showed', async () => {
    const step = fc.record({
      contact: fc.constantFrom(papa, guard),
      name: fc.option(fc.constantFrom('A', 'B', 'C')),
      isOnline: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(step), async (steps) => {
      const device = createDevice();
      const expected = new Map();
      for (const { contact, name, isOnline } of steps) {
        if (name) expected.set(contact.id, { ...contact, name });
        else expected.delete(contact.id);
        await device.change(contact.id, expected.get(contact.id) ?? null);
        setFakeNetworkConnected(isOnline);
        await Promise.allSettled([device.sync()]);
      }
      setFakeNetworkConnected(true);

      await device.sync();

      expect(device.contactsById).toEqual(expected);
      expect(device.readBook()).toEqual({
        synced: expect.arrayContaining([...expected.values()]),
        pending: [],
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
