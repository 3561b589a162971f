import { number, string } from 'yup';

import { defineStoredValue, DeviceStorage } from '../../core/storage';
import { createMemoryBackend } from '../support/fakeServices';

const countValue = defineStoredValue('account/count', number().required(), 0);
const nameValue = defineStoredValue('device/name', string().required(), 'default');

async function openStorage(backend) {
  const storage = new DeviceStorage(backend);
  await storage.load();
  return storage;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('a written value is read after a restart', async () => {
  const backend = createMemoryBackend();
  await (await openStorage(backend)).write(countValue, 7);

  expect((await openStorage(backend)).read(countValue)).toBe(7);
});

test.each(['{"truncated', '"not a number"', 'null', ''])(
  'the corrupt value %j resets only itself',
  async (json) => {
    const rows = new Map([
      ['aaspaas/v1/account/count', json],
      ['aaspaas/v1/device/name', '"kept"'],
    ]);

    const storage = await openStorage(createMemoryBackend(rows));

    expect([storage.read(countValue), storage.read(nameValue)]).toEqual([0, 'kept']);
  },
);

test('a row that the backend cannot read leaves the others readable', async () => {
  const backend = {
    ...createMemoryBackend(),
    getAllKeys: async () => ['aaspaas/v1/account/count', 'aaspaas/v1/device/name'],
    getItem: (key) =>
      key.endsWith('count') ? Promise.reject(new Error('Row too big')) : Promise.resolve('"kept"'),
  };

  expect((await openStorage(backend)).read(nameValue)).toBe('kept');
});

test('an invalid value is refused and the stored one stays', async () => {
  const storage = await openStorage(createMemoryBackend());
  await storage.write(countValue, 7);

  await expect(storage.write(countValue, 'seven')).rejects.toThrow('account/count');
  expect(storage.read(countValue)).toBe(7);
});

test('removing a prefix leaves the other keys in the backend', async () => {
  const backend = createMemoryBackend();
  const storage = await openStorage(backend);
  await storage.write(countValue, 7);
  await storage.write(nameValue, 'kept');

  await storage.removeByPrefix('account/');

  expect([...backend.rows.keys()]).toEqual(['aaspaas/v1/device/name']);
  expect(storage.read(countValue)).toBe(0);
});
