import { ThroughputMeter } from '@/speed-test/throughput-meter';

const BYTES_PER_MEGABIT = 125_000;

/** Records one sample at the end of each second. */
function createMeter(megabitsBySecond: number[]) {
  const meter = new ThroughputMeter();
  megabitsBySecond.forEach((megabits, index) =>
    meter.recordBytes(megabits * BYTES_PER_MEGABIT, (index + 1) * 1_000),
  );
  return meter;
}

test('reads zero before the first byte', () => {
  expect(createMeter([]).getMbps(0)).toBe(0);
});

test('gives a reading during the warm-up', () => {
  expect(createMeter([4]).getMbps(1_000)).toBe(4);
});

test('excludes the warm-up from later readings', () => {
  expect(createMeter([1, 4, 10, 10, 10]).getMbps(5_000)).toBe(10);
});

test('does not count a request in flight as a stall', () => {
  expect(createMeter([10, 10, 10, 10, 10]).getMbps(5_900)).toBe(10);
});

test('lowers the rate when the stream stalls', () => {
  expect(createMeter([10, 10, 10, 10, 10]).getMbps(9_000)).toBe(5);
});
