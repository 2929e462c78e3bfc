import { formatByteCount } from '@/connection-status/format-byte-count';

import { createContext } from './status-fixtures';

test.each([
  [0, '0 kB'],
  [1_460, '1.5 kB'],
  [999_700, '1 MB'],
  [184_200_000, '184 MB'],
  [2_340_000_000, '2.3 GB'],
])('formats %i bytes as "%s"', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount, createContext())).toBe(expectedText);
});
