import type { Chains } from '../network.ts';
import { indexShapes } from './index-shapes.ts';

/** An index holds its boxes along a Hilbert curve, and a search of everything meets them in that order. */
function spatialOrder(chains: Chains): Int32Array {
  const order = new Int32Array(chains.way.length);
  let count = 0;
  indexShapes(chains)?.search(
    -Infinity,
    -Infinity,
    Infinity,
    Infinity,
    chain => {
      order[count++] = chain;
      return false;
    },
  );
  return order;
}

/**
 * Renumbers chains and junctions so that neighbours on the ground are neighbours in memory.
 * In a country, waiting for memory is most of what a leg costs.
 */
export function sortChains(chains: Chains): Chains {
  const order = spatialOrder(chains);
  const coords = new Int32Array(chains.coords.length);
  const firstPoint = new Int32Array(chains.firstPoint.length);
  const origin = new Int32Array(chains.origin.length);
  const junctionNumbers = new Int32Array(origin.length).fill(-1);
  let junctions = 0;
  let written = 0;
  order.forEach((was, chain) => {
    for (
      let i = chains.firstPoint[was]! * 2;
      i < chains.firstPoint[was + 1]! * 2;
      i++
    ) {
      coords[written++] = chains.coords[i]!;
    }
    firstPoint[chain + 1] = written / 2;
    for (let end = 0; end < 2; end++) {
      const junction = chains.origin[was * 2 + end]!;
      if (junctionNumbers[junction]! < 0)
        junctionNumbers[junction] = junctions++;
      origin[chain * 2 + end] = junctionNumbers[junction]!;
    }
  });
  return {
    coords,
    firstPoint,
    origin,
    way: order.map(was => chains.way[was]!),
    cost: order.map(was => chains.cost[was]!),
    lengthM: chains.lengthM.map((_, chain) => chains.lengthM[order[chain]!]!),
  };
}
