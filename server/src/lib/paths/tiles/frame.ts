import { UNITS_PER_DEGREE, type Shapes } from '../network.ts';
import { EXTENT, type TileLine } from './vector-tile.ts';

/** Drawn beyond the tile's edge, so that wide lines join up. */
const MARGIN = 64;
const RADIANS_PER_UNIT = Math.PI / 180 / UNITS_PER_DEGREE;

/** One tile of the Web Mercator grid. */
export class Frame {
  readonly zoom: number;
  /** West, south, east and north with the margin, in the network's units. */
  readonly box: [number, number, number, number];
  readonly #world: number;
  readonly #left: number;
  readonly #top: number;

  constructor(zoom: number, x: number, y: number) {
    this.zoom = zoom;
    this.#world = 2 ** zoom * EXTENT;
    this.#left = x * EXTENT;
    this.#top = y * EXTENT;
    const angle = (at: number) => (at / this.#world - 0.5) * 2 * Math.PI;
    const lng = (at: number) => angle(this.#left + at) / RADIANS_PER_UNIT;
    const lat = (at: number) =>
      -Math.atan(Math.sinh(angle(this.#top + at))) / RADIANS_PER_UNIT;
    this.box = [
      lng(-MARGIN),
      lat(EXTENT + MARGIN),
      lng(EXTENT + MARGIN),
      lat(-MARGIN),
    ];
  }

  /** Adds a point to a line, unless it lies within `grain` tile units of the last. */
  extend(
    line: TileLine,
    { coords }: Shapes,
    point: number,
    grain: number,
  ): void {
    const scale = this.#world / (2 * Math.PI);
    const north = Math.asinh(Math.tan(coords[point * 2]! * RADIANS_PER_UNIT));
    const east = coords[point * 2 + 1]! * RADIANS_PER_UNIT;
    const x = Math.round((Math.PI + east) * scale - this.#left);
    const y = Math.round((Math.PI - north) * scale - this.#top);
    const end = line.length;
    if (
      end === 0 ||
      Math.abs(x - line[end - 2]!) + Math.abs(y - line[end - 1]!) >= grain
    ) {
      line.push(x, y);
    }
  }
}

/** Cuts a ring to the tile and its margin, an edge at a time (Sutherland-Hodgman). */
export function clipRing(ring: TileLine): TileLine {
  let clipped = ring;
  for (const axis of [0, 1]) {
    for (const [edge, inward] of [
      [-MARGIN, 1],
      [EXTENT + MARGIN, -1],
    ] as const) {
      const source = clipped;
      clipped = [];
      for (
        let i = 0, before = source.length - 2;
        i < source.length;
        before = i, i += 2
      ) {
        const from = (source[before + axis]! - edge) * inward;
        const to = (source[i + axis]! - edge) * inward;
        if (from < 0 !== to < 0) {
          const cut = (k: number) =>
            source[before + k]! +
            ((source[i + k]! - source[before + k]!) * from) / (from - to);
          clipped.push(Math.round(cut(0)), Math.round(cut(1)));
        }
        if (to >= 0) clipped.push(source[i]!, source[i + 1]!);
      }
    }
  }
  return clipped;
}
