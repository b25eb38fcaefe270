import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadPaths } from '../paths/index.ts';
import {
  at,
  FOOTWAY,
  silent,
  temporaryDir,
  writeSketch,
} from '../paths/testing/sketch.ts';
import { openElevation } from './index.ts';

const VOID = -32768;

/** A folder with one tile, whose heights are a function of column and of row from the south. */
async function folderWith(name, side, height) {
  const dir = temporaryDir();
  const bytes = Buffer.alloc(side * side * 2);
  for (let i = 0; i < side * side; i++)
    bytes.writeInt16BE(
      height(i % side, side - 1 - Math.floor(i / side)),
      i * 2,
    );
  await writeFile(join(dir, name), bytes);
  return dir;
}

test.each([
  ['N37E127.hgt', 1201, 37, 127],
  ['s34w071.SRTMGL1.hgt', 3601, -34, -71],
])(
  'follows a slope across %s, to its very edges',
  async (name, side, south, west) => {
    const heightsAlong = await openElevation(
      await folderWith(name, side, (x, y) => x - 100 + y),
      silent,
    );
    const share = fc.oneof(
      fc.constantFrom(0, 1),
      fc.nat(1e6).map(n => n / 1e6),
    );
    await fc.assert(
      fc.asyncProperty(share, share, async (north, east) => {
        const [height] = await heightsAlong([[south + north, west + east]]);
        expect(
          Math.abs(height - ((north + east) * (side - 1) - 100)),
        ).toBeLessThan(0.06);
      }),
    );
  },
);

test('a void or a missing tile is unknown, and never drags a neighbour down', async () => {
  const heightsAlong = await openElevation(
    await folderWith('N37E127.hgt', 1201, x => (x > 600 ? VOID : 40)),
    silent,
  );
  const besideVoid = [37.5, 127.5 + 0.5 / 1200];
  expect(
    await heightsAlong([besideVoid, [37.5, 127.7], [38.5, 127.2]]),
  ).toEqual([40, null, null]);
  expect(
    await heightsAlong([
      [37.5, 127.7],
      [0, 0],
    ]),
  ).toBeNull();
});

test('a tile that is cut short or removed is unknown', async () => {
  const dir = await folderWith('N37E127.hgt', 1201, () => 40);
  await writeFile(join(dir, 'N38E127.hgt'), Buffer.alloc(1000));
  const heightsAlong = await openElevation(dir, silent);
  expect(await heightsAlong([[38.5, 127.5]])).toBeNull();
  await rm(join(dir, 'N37E127.hgt'));
  expect(await heightsAlong([[37.5, 127.5]])).toBeNull();
});

test('a missing folder stops the start', async () => {
  await expect(
    openElevation(join(temporaryDir(), 'none'), silent),
  ).rejects.toThrow(/ELEVATION_DIR/);
});

test('snapped and described lines carry a height for each point', async () => {
  const elevationDir = await folderWith('N37E127.hgt', 1201, (_, y) => y);
  const pathsFile = await writeSketch(join(elevationDir, 'hill.osm.pbf'), [
    [FOOTWAY, [10, 0], [10, 925]],
  ]);
  const paths = await loadPaths({ pathsFile, elevationDir }, silent);
  const { polyline, elevations } = await paths.snap([at(10, 0), at(10, 925)]);
  expect(elevations).toEqual([600, 610]);
  expect((await paths.describe(polyline)).elevations).toEqual(elevations);
});
