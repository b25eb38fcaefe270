import { join } from 'node:path';
import { distanceM } from '@route-crew/core/geo/distance';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { compileNetwork } from '../compile/index.ts';
import { coordAt } from '../network.ts';
import { at, FOOTWAY, temporaryDir, writeSketch } from '../testing/sketch.ts';
import { placesNear } from './places.ts';
import { routeLengthM } from './route.ts';
import { Router } from './router.ts';

const SPOTS = 12;
const spots = fc.uniqueArray(
  fc
    .tuple(fc.nat(30), fc.nat(30))
    .map(([x, y]) => [x * 37 + y / 7, y * 41 + (x * x) / 9]),
  {
    minLength: SPOTS,
    maxLength: SPOTS,
    selector: String,
  },
);
const ways = fc.array(
  fc.array(fc.nat(SPOTS - 1), { minLength: 2, maxLength: 5 }),
  { minLength: 2, maxLength: 9 },
);

/** Floyd and Warshall's distances over the unmerged segments. */
function allDistances(points, lines) {
  const d = points.map((_, i) =>
    points.map((_, j) => (i === j ? 0 : Infinity)),
  );
  for (const line of lines) {
    for (const [i, b] of line.slice(1).entries()) {
      const a = line[i];
      d[a][b] = d[b][a] = Math.hypot(
        points[a][0] - points[b][0],
        points[a][1] - points[b][1],
      );
    }
  }
  for (const k of points.keys())
    for (const i of points.keys())
      for (const j of points.keys())
        d[i][j] = Math.min(d[i][j], d[i][k] + d[k][j]);
  return d;
}

test('finds the shortest route on any tangle of ways, rings and repeats included', async () => {
  const file = join(temporaryDir(), 'tangle.osm.pbf');
  await fc.assert(
    fc.asyncProperty(spots, ways, async (points, lines) => {
      const used = [
        ...new Set(lines.filter(line => new Set(line).size > 1).flat()),
      ];
      fc.pre(used.length > 0);
      await writeSketch(
        file,
        lines.map(line => [FOOTWAY, ...line.map(i => points[i])]),
      );
      const network = await compileNetwork(file, () => {});
      const router = new Router(network);
      const expected = allDistances(points, lines);
      const places = new Map(
        used.map(i => [i, placesNear(network, at(...points[i]), 0.05)]),
      );
      // A spot that another way happens to run over could be on either.
      const clear = used.filter(i =>
        places.get(i).every(place => isOnNode(network, place)),
      );
      for (const a of clear) {
        for (const b of clear) {
          const route = router.route(places.get(a)[0], places.get(b)[0]);
          if (expected[a][b] === Infinity) expect(route).toBeNull();
          else
            expect(
              Math.abs(routeLengthM(network, route) - expected[a][b]),
            ).toBeLessThan(1 + expected[a][b] / 2000);
        }
      }
    }),
  );
});

const isOnNode = ({ chains }, place) =>
  [0, 1].some(
    end => distanceM(coordAt(chains, place.segment + end), place.at) < 0.1,
  );
