import { z } from 'zod/v3';

import { createLenientArraySchema, parseRecord } from '@/storage/record-format';

const FORMAT = {
  key: 'record',
  version: 3,
  migrations: {
    1: ({ total }: Record<string, unknown>) => ({ count: total }),
    2: (fields: Record<string, unknown>) => ({ ...fields, names: ['migrated'] }),
  },
  schema: z.object({ count: z.number(), names: createLenientArraySchema(z.string()) }),
  defaultValue: { count: 0, names: [] },
};

test.each(['', '{"version":3,"da', 'null', '{"version":3,"data":[]}'])(
  'the corrupt record %j gives the default value',
  (json) => {
    jest.spyOn(console, 'warn').mockImplementation();

    expect(parseRecord(FORMAT, json)).toEqual(FORMAT.defaultValue);
  },
);

test('an invalid field falls back alone', () => {
  const value = parseRecord(FORMAT, '{"version":3,"data":{"count":"one","names":["a"]}}');

  expect(value).toEqual({ count: 0, names: ['a'] });
});

test('an invalid array item is dropped alone', () => {
  const value = parseRecord(FORMAT, '{"version":3,"data":{"count":1,"names":["a",7,"b"]}}');

  expect(value.names).toEqual(['a', 'b']);
});

test('an old record passes through every later migration', () => {
  const value = parseRecord(FORMAT, '{"version":1,"data":{"total":5}}');

  expect(value).toEqual({ count: 5, names: ['migrated'] });
});
