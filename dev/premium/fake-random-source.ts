import type { RandomSource } from '@/premium/random-source';

function getRandomInteger(upperBound: number): number {
  return Math.floor(Math.random() * upperBound);
}

/** Not cryptographic. It needs no native module, and its keys protect no traffic. */
export const fakeRandomSource: RandomSource = {
  getRandomValues(bytes) {
    bytes.set(bytes.map(() => getRandomInteger(256)));
    return bytes;
  },
  randomUUID: () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getRandomInteger(16).toString(16)),
};
