import { decodePolyline } from '@/map/polyline';

test("decodes the example in the format's specification", () => {
  expect(decodePolyline('_p~iF~ps|U_ulLnnqC_mqNvxq`@')).toEqual([
    3_850_000, -12_020_000, 220_000, -75_000, 255_200, -550_300,
  ]);
});

test('decodes the values at the boundary between one and two characters', () => {
  expect(decodePolyline('?]^_@`@')).toEqual([0, 15, -16, 16, -17]);
});
