import { z } from 'zod/v3';

import { createPersistentStore } from '@/storage/persistent-store';

import { MemoryStorage } from '../../../dev/fakes/memory-storage';

const DEFINITION = {
  key: 'record',
  version: 1,
  schema: z.object({ first: z.number(), second: z.number() }),
  defaultValue: { first: 0, second: 0 },
};

async function loadValue(storage: MemoryStorage) {
  const store = createPersistentStore(storage, DEFINITION);
  await store.load();
  return store.getState();
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test('writes the whole value with its version', async () => {
  const storage = new MemoryStorage();

  await createPersistentStore(storage, DEFINITION).update({ first: 1 });

  expect(storage.values.get('record')).toBe('{"version":1,"data":{"first":1,"second":0}}');
});

test.each(['', '{"version":1,"da', 'null', '{"version":1,"data":{"first":"one"}}'])(
  'loads the default value from the corrupt record %j',
  async (json) => {
    const storage = new MemoryStorage();
    storage.values.set('record', json);

    expect(await loadValue(storage)).toEqual(DEFINITION.defaultValue);
  },
);

test('loads the default value from a record of another version', async () => {
  const storage = new MemoryStorage();
  storage.values.set('record', '{"version":2,"data":{"first":1,"second":2}}');

  expect(await loadValue(storage)).toEqual(DEFINITION.defaultValue);
});

test('loads the default value when the read fails', async () => {
  const storage = new MemoryStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

  expect(await loadValue(storage)).toEqual(DEFINITION.defaultValue);
});

test('a change whose write failed is saved with the next one', async () => {
  const storage = new MemoryStorage();
  const store = createPersistentStore(storage, DEFINITION);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(store.update({ first: 1 })).rejects.toThrow('Disk full');

  await store.update({ second: 2 });

  expect(await loadValue(storage)).toEqual({ first: 1, second: 2 });
});

test('a write after a failed read keeps the stored fields', async () => {
  const storage = new MemoryStorage();
  await createPersistentStore(storage, DEFINITION).update({ first: 1 });
  const store = createPersistentStore(storage, DEFINITION);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  await store.load();

  await store.update({ second: 2 });

  expect(await loadValue(storage)).toEqual({ first: 1, second: 2 });
});

test('a record that can never be read is replaced by the next write', async () => {
  const storage = new MemoryStorage();
  const store = createPersistentStore(storage, DEFINITION);
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Row too big'));
  await store.load();

  await store.update({ second: 2 });

  expect(storage.values.get('record')).toBe('{"version":1,"data":{"first":0,"second":2}}');
});
