// The format of assets/world-map.json, which scripts/generate-map.ts writes.

/** Longitude and latitude alternate, each as the difference from the previous point. */
export type DeltaLine = number[];

/** The unit of a `DeltaLine`. */
export const COORDINATE_STEP_DEGREES = 0.02;

/** The box around the origin that a country's main landmass is fitted into, in map units. */
export const FOCUS_SIZE = { width: 290, height: 160 };

export interface Camera {
  longitude: number;
  latitude: number;
  /** In map units. */
  globeRadius: number;
}

export interface Territory {
  /** Null for land that has no ISO 3166-1 code. */
  countryCode: string | null;
  /** Frames the main landmass. */
  camera: Camera;
  /** The outline is too small to see from `camera`. */
  needsMarker: boolean;
  /** Each is a `DeltaLine`, as an encoded polyline. */
  rings: string[];
}
