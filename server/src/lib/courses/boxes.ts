import type { Bounds } from '@route-crew/core/geo/bounds';
import { wrapDegrees } from '@route-crew/core/geo/point';
import { sql, type SQL } from 'drizzle-orm';

/** A box that crosses the antimeridian becomes two. */
export const plainBoxes = (box: Bounds): Bounds[] =>
  box.west <= box.east
    ? [box]
    : [
        { ...box, east: 180 },
        { ...box, west: -180 },
      ];

export const widthDeg = ({ west, east }: Bounds) =>
  east - west + (west <= east ? 0 : 360);

/** A condition on a `point(lng, lat)`, which a GiST index answers. */
export const within = (point: SQL, ...boxes: Bounds[]): SQL =>
  sql`(${sql.join(
    boxes
      .flatMap(plainBoxes)
      .map(
        ({ west, south, east, north }) =>
          sql`${point} <@ ${`(${west},${south}),(${east},${north})`}::box`,
      ),
    sql` or `,
  )})`;

/** An order that the same index answers: nearest the middle of the box first. */
export function fromMiddle(point: SQL, box: Bounds): SQL {
  const lng = wrapDegrees(box.west + widthDeg(box) / 2);
  return sql`${point} <-> ${`(${lng},${(box.south + box.north) / 2})`}::point`;
}
