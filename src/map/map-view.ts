import { projectRing, type Bounds, type ProjectedRing } from './orthographic-projection';
import { decodePolyline } from './polyline';
import type { Camera, DeltaLine, Territory } from './world-map';
import worldMap from '../../assets/world-map.json';

const TERRITORIES = worldMap.map((territory: Territory) => ({
  ...territory,
  rings: territory.rings.map(decodePolyline),
}));
const GLOBE_CAMERA: Camera = { longitude: 16, latitude: 14, globeRadius: 340 };

export interface CountryOutline {
  rings: ProjectedRing[];
  needsMarker: boolean;
}

/** Lengths are in map units, and the globe's center is the origin. */
export interface MapView {
  globeRadius: number;
  landRings: ProjectedRing[];
  /** Null for the whole globe. Otherwise the country's main landmass is centered on the origin. */
  country: CountryOutline | null;
}

const mapViewCache = new Map<string | null, MapView>();

/** Like `projectMap`, computed once per `countryCode`. */
export function getMapView(countryCode: string | null): MapView {
  const mapView = mapViewCache.get(countryCode) ?? projectMap(countryCode);
  mapViewCache.set(countryCode, mapView);
  return mapView;
}

/** A null or unknown `countryCode` gives the whole globe. */
export function projectMap(countryCode: string | null): MapView {
  const country = TERRITORIES.find(
    (territory) => countryCode !== null && territory.countryCode === countryCode,
  );
  const camera = country?.camera ?? GLOBE_CAMERA;
  const projectRings = (rings: DeltaLine[]): ProjectedRing[] =>
    rings.flatMap((ring) => projectRing(ring, camera) ?? []);
  return {
    globeRadius: camera.globeRadius,
    landRings: TERRITORIES.flatMap(({ rings }) => projectRings(rings)),
    country: country
      ? { rings: projectRings(country.rings), needsMarker: country.needsMarker }
      : null,
  };
}

/** Returns SVG path data for the `rings` that intersect `viewport`. */
export function getVisiblePath(rings: ProjectedRing[], viewport: Bounds): string {
  return rings
    .filter(({ left, right }) => left < viewport.right && right > viewport.left)
    .filter(({ top, bottom }) => top < viewport.bottom && bottom > viewport.top)
    .map((ring) => ring.path)
    .join('');
}
