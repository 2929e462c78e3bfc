import { COORDINATE_STEP_DEGREES, type Camera, type DeltaLine } from './world-map';

const { abs, cos, hypot, max, min, round, sin, PI } = Math;

const RADIANS_PER_DEGREE = PI / 180;
const RADIANS_PER_STEP = COORDINATE_STEP_DEGREES * RADIANS_PER_DEGREE;
/** In map units. Android rasterizes SVG on the UI thread, so invisible detail is dropped. */
const MIN_SEGMENT_LENGTH = 1.2;

/** In map units, with y pointing down. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ProjectedRing extends Bounds {
  /** Closed SVG path data. */
  path: string;
}

/**
 * Returns null when `ring` is behind the globe. The formulas are written out because d3-geo's
 * stream pipeline is several times slower without a JIT.
 */
export function projectRing(ring: DeltaLine, camera: Camera): ProjectedRing | null {
  const sinTilt = sin(camera.latitude * RADIANS_PER_DEGREE);
  const cosTilt = cos(camera.latitude * RADIANS_PER_DEGREE);
  const xValues: number[] = [];
  const yValues: number[] = [];
  let longitude = -camera.longitude * RADIANS_PER_DEGREE;
  let latitude = 0;
  let previousX = Infinity;
  let previousY = Infinity;
  let hasVisiblePoint = false;

  for (let index = 0; index < ring.length; index += 2) {
    longitude += ring[index]! * RADIANS_PER_STEP;
    latitude += ring[index + 1]! * RADIANS_PER_STEP;
    const sinLatitude = sin(latitude);
    const cosLatitude = cos(latitude);
    const untiltedDepth = cosLatitude * cos(longitude);
    const unitX = cosLatitude * sin(longitude);
    const unitY = sinTilt * untiltedDepth - cosTilt * sinLatitude;
    const isVisible = sinTilt * sinLatitude + cosTilt * untiltedDepth > 0;
    hasVisiblePoint ||= isVisible;

    // A hidden point moves to the horizon, so that a partly visible ring closes along it.
    const scale = isVisible ? camera.globeRadius : camera.globeRadius / hypot(unitX, unitY);
    const x = scale * unitX;
    const y = scale * unitY;
    if (abs(x - previousX) + abs(y - previousY) >= MIN_SEGMENT_LENGTH) {
      xValues.push(round(10 * x) / 10);
      yValues.push(round(10 * y) / 10);
      previousX = x;
      previousY = y;
    }
  }
  return hasVisiblePoint ? createProjectedRing(xValues, yValues) : null;
}

function createProjectedRing(xValues: number[], yValues: number[]): ProjectedRing {
  return {
    path: `M${xValues.map((x, index) => `${x} ${yValues[index]}`).join('L')}Z`,
    left: min(...xValues),
    top: min(...yValues),
    right: max(...xValues),
    bottom: max(...yValues),
  };
}
