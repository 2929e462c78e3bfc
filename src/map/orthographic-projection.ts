import { COORDINATE_STEP_DEGREES, type Camera, type EncodedLine } from './world-map';

// d3-geo's general pipeline is several times slower than these formulas without a JIT.
// Reference: Snyder, Map Projections: A Working Manual, equations 20-3, 20-4 and 5-3.

const { acos, cos, hypot, round, sin, PI } = Math;

const RADIANS_PER_DEGREE = PI / 180;
const RADIANS_PER_STEP = COORDINATE_STEP_DEGREES * RADIANS_PER_DEGREE;

/** Returns the angle between the centers of two cameras. */
export function getDistanceDegrees(first: Camera, second: Camera): number {
  const firstLatitude = first.latitude * RADIANS_PER_DEGREE;
  const secondLatitude = second.latitude * RADIANS_PER_DEGREE;
  const longitudeDifference = (second.longitude - first.longitude) * RADIANS_PER_DEGREE;
  const cosine =
    sin(firstLatitude) * sin(secondLatitude) +
    cos(firstLatitude) * cos(secondLatitude) * cos(longitudeDifference);
  return acos(Math.min(1, cosine)) / RADIANS_PER_DEGREE;
}

/** Returns the angle from the camera's center that is drawn at `distance` from the origin. */
export function getAngleDegrees({ globeRadius }: Camera, distance: number): number {
  return Math.asin(Math.min(1, distance / globeRadius)) / RADIANS_PER_DEGREE;
}

/** Returns `ring` as closed SVG path data, or an empty string when it is behind the globe. */
export function projectRing(ring: EncodedLine, camera: Camera): string {
  const sinTilt = sin(camera.latitude * RADIANS_PER_DEGREE);
  const cosTilt = cos(camera.latitude * RADIANS_PER_DEGREE);
  const coordinates: number[] = [];
  let longitude = -camera.longitude * RADIANS_PER_DEGREE;
  let latitude = 0;
  let hasVisiblePoint = false;

  for (let index = 0; index < ring.length; index += 2) {
    longitude += ring[index]! * RADIANS_PER_STEP;
    latitude += ring[index + 1]! * RADIANS_PER_STEP;
    const sinLatitude = sin(latitude);
    const cosLatitude = cos(latitude);
    const depth = cosLatitude * cos(longitude);
    const x = cosLatitude * sin(longitude);
    const y = sinTilt * depth - cosTilt * sinLatitude;
    const isVisible = sinTilt * sinLatitude + cosTilt * depth > 0;
    // A hidden point moves to the horizon, so that a partly visible ring closes along it.
    const scale = isVisible ? camera.globeRadius : camera.globeRadius / hypot(x, y);
    coordinates.push(round(10 * scale * x) / 10, round(10 * scale * y) / 10);
    hasVisiblePoint ||= isVisible;
  }
  // Coordinate pairs after the first are implicit line commands.
  return hasVisiblePoint ? `M${coordinates.join(' ')}Z` : '';
}
