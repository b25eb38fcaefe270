import {
  chainOf,
  reversed,
  type Chains,
  type Junctions,
  type Pieces,
} from '../network.ts';

export function connectJunctions(chains: Chains): Junctions {
  const { origin } = chains;
  const count = origin.reduce((a, b) => Math.max(a, b)) + 1;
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
