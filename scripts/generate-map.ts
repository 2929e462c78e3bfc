// Writes assets/world-map.json from the Natural Earth outlines in the world-atlas package.
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import {
  geoArea,
  geoCentroid,
  geoDistance,
  geoOrthographic,
  geoPath,
  type GeoProjection,
} from 'd3-geo';
import type { Feature, MultiPolygon, Polygon, Position } from 'geojson';
import { getAlpha2Code, numericToAlpha2 } from 'i18n-iso-countries';
import { feature } from 'topojson-client';
import { presimplify, simplify, sphericalTriangleArea } from 'topojson-simplify';
import type { GeometryCollection } from 'topojson-specification';

import {
  CHARACTER_OFFSET,
  CHUNK_BIT_COUNT,
  CHUNK_MASK,
  CONTINUATION_BIT,
} from '../src/map/polyline';
import { COORDINATE_STEP_DEGREES, FOCUS_SIZE, type Territory } from '../src/map/world-map';

const OUTPUT_PATH = resolve(__dirname, '../assets/world-map.json');

// Areas are in steradians, angles in radians, and lengths in map units.
const MIN_TRIANGLE_AREA = 1.2e-6;
const MIN_ISLAND_AREA = 1e-5;
/** With the next limit, keeps Hokkaido in Japan's frame and Alaska out of the United States'. */
const MAX_MAINLAND_DISTANCE = 0.5;
const MIN_MAINLAND_AREA_RATIO = 0.14;
const MAX_GLOBE_RADIUS = 1_200;
const MIN_VISIBLE_SIZE = 14;

type Country = Feature<Polygon | MultiPolygon, { name: string }>;

function readCountries(minTriangleArea: number): Country[] {
  const json = readFileSync(require.resolve('world-atlas/countries-50m.json'), 'utf8');
  const topology = simplify(presimplify(JSON.parse(json), sphericalTriangleArea), minTriangleArea);
  return feature(topology, topology.objects.countries as GeometryCollection).features as Country[];
}

/** Returns the polygons of `country`, largest first. */
function listPolygons({ geometry }: Country): Polygon[] {
  return (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
    .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
    .sort((first, second) => getArea(second) - getArea(first));
}

/** Simplification can reverse a tiny ring, which d3 then reads as the rest of the sphere. */
function getArea(polygon: Polygon): number {
  const area = geoArea(polygon);
  return Math.min(area, 4 * Math.PI - area);
}

function selectMainland(country: Country): MultiPolygon {
  const polygons = listPolygons(country);
  const largest = polygons[0]!;
  const mainPolygons = polygons.filter(
    (polygon) =>
      getArea(polygon) >= MIN_MAINLAND_AREA_RATIO * getArea(largest) &&
      geoDistance(geoCentroid(polygon), geoCentroid(largest)) <= MAX_MAINLAND_DISTANCE,
  );
  return { type: 'MultiPolygon', coordinates: mainPolygons.map(({ coordinates }) => coordinates) };
}

/** Projects onto a globe of radius 1, with the given position at the origin. */
function createUnitProjection([longitude, latitude]: [number, number]): GeoProjection {
  return geoOrthographic().rotate([-longitude, -latitude]).scale(1).translate([0, 0]);
}

function getBoundsCenter(mainland: MultiPolygon, viewCenter: [number, number]): [number, number] {
  const projection = createUnitProjection(viewCenter);
  const [[left, top], [right, bottom]] = geoPath(projection).bounds(mainland);
  return projection.invert!([(left + right) / 2, (top + bottom) / 2])!;
}

function frameMainland(mainland: MultiPolygon): Pick<Territory, 'camera' | 'needsMarker'> {
  // Turning the globe changes a large country's bounds, so a second pass refines the center.
  const estimatedCenter = getBoundsCenter(mainland, geoCentroid(mainland));
  const [longitude, latitude] = getBoundsCenter(mainland, estimatedCenter);
  const projection = createUnitProjection([longitude, latitude]);
  const [[left, top], [right, bottom]] = geoPath(projection).bounds(mainland);
  const width = 2 * Math.max(-left, right);
  const height = 2 * Math.max(-top, bottom);
  const globeRadius = Math.floor(
    Math.min(FOCUS_SIZE.width / width, FOCUS_SIZE.height / height, MAX_GLOBE_RADIUS),
  );
  return {
    camera: { longitude: roundDegrees(longitude), latitude: roundDegrees(latitude), globeRadius },
    needsMarker: globeRadius * Math.max(width, height) < MIN_VISIBLE_SIZE,
  };
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

function encodeDelta(delta: number): string {
  const chunks: number[] = [];
  let zigzagValue = delta < 0 ? ~(delta << 1) : delta << 1;
  while (zigzagValue > CHUNK_MASK) {
    chunks.push(CONTINUATION_BIT | (zigzagValue & CHUNK_MASK));
    zigzagValue >>= CHUNK_BIT_COUNT;
  }
  return String.fromCharCode(...[...chunks, zigzagValue].map((chunk) => chunk + CHARACTER_OFFSET));
}

function encodePolyline(positions: Position[]): string {
  const steps = positions.flat().map((degrees) => Math.round(degrees / COORDINATE_STEP_DEGREES));
  return steps.map((step, index) => encodeDelta(step - (steps[index - 2] ?? 0))).join('');
}

/** The frame comes from `country`, because simplification collapses the smallest ones. */
function createTerritory(country: Country, simplifiedCountry: Country): Territory {
  const { camera, needsMarker } = frameMainland(selectMainland(country));
  const rings = listPolygons(simplifiedCountry)
    .filter((polygon) => getArea(polygon) >= MIN_ISLAND_AREA)
    .flatMap(({ coordinates }) => coordinates);
  // Kosovo has no numeric code.
  const countryCode = country.id
    ? numericToAlpha2(country.id)
    : getAlpha2Code(country.properties.name, 'en');
  return {
    countryCode: countryCode ?? null,
    camera,
    needsMarker: needsMarker || rings.length === 0,
    // GeoJSON repeats a ring's first point at its end.
    rings: rings.map((ring) => encodePolyline(ring.slice(1))),
  };
}

const simplifiedCountries = readCountries(MIN_TRIANGLE_AREA);
const territories = readCountries(0)
  .map((country, index) => createTerritory(country, simplifiedCountries[index]!))
  .filter(({ countryCode }) => countryCode !== 'AQ');
const outputJson = JSON.stringify(territories);
writeFileSync(OUTPUT_PATH, outputJson);
console.log(`Wrote ${outputJson.length} bytes to ${OUTPUT_PATH}`);
