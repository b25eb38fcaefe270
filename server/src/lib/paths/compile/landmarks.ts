import FlatQueue from 'flatqueue';
import { LANDMARKS, type Junctions, type Pieces } from '../network.ts';
import type { Progress } from './progress.ts';

const UNREACHED = 2 ** 31 - 1;

/** Dijkstra's search from one source in each piece at once. */
function fillCosts(
  costs: Int32Array,
  sources: Int32Array,
  { firstArc, arcTarget, arcCost }: Junctions,
): void {
  const queue = new FlatQueue<number>();
  costs.fill(UNREACHED);
  for (const source of sources) {
    costs[source] = 0;
    queue.push(source, 0);
  }
  while (queue.length > 0) {
    const cost = queue.peekValue()!;
    const junction = queue.pop()!;
    if (cost > costs[junction]!) continue;
    for (let arc = firstArc[junction]!; arc < firstArc[junction + 1]!; arc++) {
      const onward = cost + arcCost[arc]!;
      if (onward >= costs[arcTarget[arc]!]!) continue;
      costs[arcTarget[arc]!] = onward;
      queue.push(arcTarget[arc]!, onward);
    }
  }
}

/** The junction of each piece with the highest value. */
function highestOfEachPiece(values: Int32Array, pieces: Pieces): Int32Array {
  const highest = new Int32Array(pieces.lengthM.length).fill(-1);
  for (let junction = 0; junction < values.length; junction++) {
    const piece = pieces.ofJunction[junction]!;
    if (highest[piece]! < 0 || values[junction]! > values[highest[piece]!]!) {
      highest[piece] = junction;
    }
  }
  return highest;
}

/**
 * Each junction's cost from a few landmarks, each as far as can be from those before it.
 * They give A* a bound that knows about rivers and railways (Goldberg and Harrelson, 2005).
 */
export function measureLandmarks(
  junctions: Junctions,
  pieces: Pieces,
  progress: Progress,
): Int32Array {
  const count = pieces.ofJunction.length;
  const landmarkCosts = new Int32Array(count * LANDMARKS);
  const costs = new Int32Array(count);
  const toNearest = new Int32Array(count);
  fillCosts(toNearest, highestOfEachPiece(costs, pieces), junctions);
  for (let landmark = 0; landmark < LANDMARKS; landmark++) {
    progress('measuring from landmarks', landmark / LANDMARKS);
    fillCosts(costs, highestOfEachPiece(toNearest, pieces), junctions);
    for (let junction = 0; junction < count; junction++) {
      const cost = costs[junction]!;
      landmarkCosts[junction * LANDMARKS + landmark] = cost;
      if (landmark === 0 || cost < toNearest[junction]!)
        toNearest[junction] = cost;
    }
  }
  return landmarkCosts;
}
