import { geoOrthographic } from 'd3-geo';
import { assert, integer, property } from 'fast-check';

import { getMapView, getVisiblePath, projectMap } from '@/map/map-view';
import { projectRing, type Bounds } from '@/map/orthographic-projection';
import { COORDINATE_STEP_DEGREES, FOCUS_SIZE } from '@/map/world-map';

const EQUATOR_CAMERA = { longitude: 0, latitude: 0, globeRadius: 100 };

function encodePoint(longitude: number, latitude: number) {
  return [longitude / COORDINATE_STEP_DEGREES, latitude / COORDINATE_STEP_DEGREES];
}

function getBoundsArea({ left, top, right, bottom }: Bounds) {
  return (right - left) * (bottom - top);
}

test('projects a visible point to the same position as d3-geo', () => {
  const longitudes = integer({ min: -180, max: 180 });
  const latitudes = integer({ min: -60, max: 60 });
  const offsets = integer({ min: -29, max: 29 });

  assert(
    property(longitudes, latitudes, offsets, offsets, (longitude, latitude, east, north) => {
      const point: [number, number] = [longitude + east, latitude + north];
      const reference = geoOrthographic().rotate([-longitude, -latitude]).translate([0, 0]);
      const [expectedX, expectedY] = reference.scale(500)(point)!;

      const ring = projectRing(encodePoint(...point), { longitude, latitude, globeRadius: 500 })!;

      expect(Math.hypot(ring.left - expectedX, ring.top - expectedY)).toBeLessThan(0.1);
    }),
    { seed: 1 },
  );
});

test('omits a ring behind the globe', () => {
  expect(projectRing(encodePoint(120, 0), EQUATOR_CAMERA)).toBeNull();
});

test('moves the hidden points of a partly visible ring to the horizon', () => {
  const ring = projectRing([0, 0, ...encodePoint(150, 0)], EQUATOR_CAMERA);

  expect(ring?.path).toBe('M0 0L100 0Z');
});

test.each(['US', 'RU', 'FR', 'AU'])('fits the main landmass of %s to the focus box', (code) => {
  const [mainland] = projectMap(code).country!.rings.sort(
    (first, second) => getBoundsArea(second) - getBoundsArea(first),
  );
  const { left, top, right, bottom } = mainland!;

  const fillRatio = Math.max(
    (2 * Math.max(-left, right)) / FOCUS_SIZE.width,
    (2 * Math.max(-top, bottom)) / FOCUS_SIZE.height,
  );

  expect(fillRatio).toBeCloseTo(1, 1);
});

test.each([
  ['SG', true],
  ['HK', true],
  ['KR', false],
  ['JP', false],
])('sets needsMarker of %s to %s', (countryCode, expectedValue) => {
  expect(projectMap(countryCode).country?.needsMarker).toBe(expectedValue);
});

test.each(['ZZ', null])('highlights no country for code %s', (countryCode) => {
  expect(projectMap(countryCode).country).toBeNull();
});

test('projects a country once', () => {
  expect(getMapView('JP')).toBe(getMapView('JP'));
});

test('draws only the rings that reach into the viewport', () => {
  const viewport = { left: 0, top: 0, right: 10, bottom: 10 };
  const rings = [
    { ...viewport, left: 5, right: 20, path: 'overlapping' },
    { ...viewport, left: 11, right: 20, path: 'beside' },
    { ...viewport, top: -9, bottom: -1, path: 'above' },
  ];

  expect(getVisiblePath(rings, viewport)).toBe('overlapping');
});
