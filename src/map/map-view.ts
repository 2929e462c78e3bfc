import worldMap from '../../assets/world-map.json';
import { getAngleDegrees, getDistanceDegrees, projectRing } from './orthographic-projection';
import type { Camera, Territory } from './world-map';

/** Land farther than this from the origin is left out, in map units. */
export const DRAWN_RADIUS = 760;

const TERRITORIES: Territory[] = worldMap;
const GLOBE_CAMERA: Camera = { longitude: 16, latitude: 14, globeRadius: 340 };

export interface CountryOutline {
  path: string;
  needsMarker: boolean;
}

/** The globe's center is the origin. Paths are SVG path data in map units. */
export interface MapView {
  globeRadius: number;
  landPath: string;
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
  const drawnDegrees = getAngleDegrees(camera, DRAWN_RADIUS);
  const drawnTerritories = TERRITORIES.filter(
    (territory) =>
      getDistanceDegrees(camera, territory.camera) - territory.extentDegrees < drawnDegrees,
  );
  return {
    globeRadius: camera.globeRadius,
    landPath: projectTerritories(drawnTerritories, camera),
    country: country
      ? { path: projectTerritories([country], camera), needsMarker: country.needsMarker }
      : null,
  };
}

function projectTerritories(territories: Territory[], camera: Camera): string {
  return territories
    .flatMap((territory) => territory.rings)
    .map((ring) => projectRing(ring, camera))
    .join('');
}
