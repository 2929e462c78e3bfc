// The Encoded Polyline Algorithm Format. It takes 1.2 bytes of bytecode per map coordinate, and an
// array literal takes 4.

/** Keeps every character in printable ASCII, which Hermes stores in one byte. */
export const CHARACTER_OFFSET = 63;
export const CHUNK_BIT_COUNT = 5;
export const CHUNK_MASK = 0b011111;
/** Set in every chunk of a value except the last. The least significant chunk comes first. */
export const CONTINUATION_BIT = 0b100000;

export function decodePolyline(polyline: string): number[] {
  const values: number[] = [];
  let zigzagValue = 0;
  let shift = 0;
  for (let index = 0; index < polyline.length; index++) {
    const chunk = polyline.charCodeAt(index) - CHARACTER_OFFSET;
    zigzagValue |= (chunk & CHUNK_MASK) << shift;
    shift += CHUNK_BIT_COUNT;
    if (chunk < CONTINUATION_BIT) {
      values.push(zigzagValue & 1 ? ~(zigzagValue >> 1) : zigzagValue >> 1);
      zigzagValue = 0;
      shift = 0;
    }
  }
  return values;
}
