import type Flatbush from 'flatbush';
import {
  chainOf,
  reversed,
  type Chains,
  type Junctions,
  type Pieces,
} from '../network.ts';

/** Renumbers junctions in the index's order, so that neighbours on the ground are neighbours in memory. */
function renumberJunctions({ origin }: Chains, index: Flatbush): number {
  const renumbered = new Int32Array(origin.length).fill(-1);
  let count = 0;
  index.search(-Infinity, -Infinity, Infinity, Infinity, chain => {
    for (let step = chain * 2; step < chain * 2 + 2; step++) {
      if (renumbered[origin[step]!]! < 0) renumbered[origin[step]!] = count++;
      origin[step] = renumbered[origin[step]!]!;
    }
    return false;
  });
  return count;
}

export function connectJunctions(chains: Chains, index: Flatbush): Junctions {
  const count = renumberJunctions(chains, index);
  const { origin } = chains;
  const firstArc = new Int32Array(count + 1);
  for (let step = 0; step < origin.length; step++) firstArc[origin[step]!]!++;
  for (let j = 1; j <= count; j++) firstArc[j]! += firstArc[j - 1]!;
  const arcStep = new Int32Array(origin.length);
  const arcTarget = new Int32Array(origin.length);
  const arcCost = new Int32Array(origin.length);
  for (let step = 0; step < origin.length; step++) {
    const arc = --firstArc[origin[step]!]!;
    arcStep[arc] = step;
    arcTarget[arc] = origin[reversed(step)]!;
    arcCost[arc] = chains.cost[chainOf(step)]!;
  }
  return { firstArc, arcStep, arcTarget, arcCost };
}

export function findPieces(
  chains: Chains,
  { firstArc, arcStep, arcTarget }: Junctions,
): Pieces {
  const ofJunction = new Int32Array(firstArc.length - 1).fill(-1);
  const lengthsM: number[] = [];
  for (let seed = 0; seed < ofJunction.length; seed++) {
    if (ofJunction[seed]! >= 0) continue;
    let bothWaysM = 0;
    ofJunction[seed] = lengthsM.length;
    for (const waiting = [seed]; waiting.length > 0;) {
      const junction = waiting.pop()!;
      for (
        let arc = firstArc[junction]!;
        arc < firstArc[junction + 1]!;
        arc++
      ) {
        bothWaysM += chains.lengthM[chainOf(arcStep[arc]!)]!;
        if (ofJunction[arcTarget[arc]!]! >= 0) continue;
        ofJunction[arcTarget[arc]!] = lengthsM.length;
        waiting.push(arcTarget[arc]!);
      }
    }
    lengthsM.push(bothWaysM / 2);
  }
  return { ofJunction, lengthM: Float32Array.from(lengthsM) };
}
