import { distanceM } from '@route-crew/core/geo/distance';
import { coordAt, COST_PER_M, type Chains } from '../network.ts';
import { ROLES } from '../way.ts';
import { GrowingArray } from './growing-array.ts';
import { NODE, type Extract } from './read-extract.ts';

/** Longer chains are cut, which keeps their boxes tight and a tap's projection cheap. */
const MAX_SEGMENTS = 32;

/**
 * The segments of all paths, each as two ends. An end is `2 * i` or `2 * i + 1`
 * for the segment from `paths.nodes[i]` to `paths.nodes[i + 1]`.
 */
function linkSegments({ paths, states }: Extract) {
  const nodeAt = (end: number) => paths.nodes[(end + 1) >> 1]!;
  const wayOfSegment = new Int32Array(paths.nodes.length).fill(-1);
  const degrees = new Uint8Array(states.length);
  // At a node of two ends, this sum less one end is the other.
  const endSums = new Uint32Array(states.length);
  for (let line = 0; line < paths.labels.length; line++) {
    for (let i = paths.starts[line]!; i < paths.starts[line + 1]! - 1; i++) {
      const from = paths.nodes[i]!;
      const to = paths.nodes[i + 1]!;
      if (from === to) continue;
      if (states[from] === NODE.missing || states[to] === NODE.missing)
        continue;
      wayOfSegment[i] = paths.labels[line]!;
      for (let end = i * 2; end < i * 2 + 2; end++) {
        const node = nodeAt(end);
        degrees[node] = Math.min(3, degrees[node]! + 1);
        endSums[node]! += end;
      }
    }
  }
  /** The end by which a chain goes on through the node at this end, or -1 at a junction. */
  const onwardEnd = (end: number) => {
    const node = nodeAt(end);
    if (degrees[node] !== 2 || states[node] === NODE.blocked) return -1;
    const other = endSums[node]! - end;
    return wayOfSegment[other >> 1] === wayOfSegment[end >> 1] ? other : -1;
  };
  return { nodeAt, wayOfSegment, onwardEnd };
}

/** Merges the nodes between junctions away, which leaves a search a quarter of the work. */
export function mergeChains(extract: Extract): Chains {
  const { nodeAt, wayOfSegment, onwardEnd } = linkSegments(extract);
  const coords = new GrowingArray(Int32Array);
  const firstPoint = new GrowingArray(Int32Array);
  const origin = new GrowingArray(Int32Array);
  const way = new GrowingArray(Int32Array);
  const junctionOfNode = new Int32Array(extract.states.length).fill(-1);
  const merged = new Uint8Array(wayOfSegment.length);
  let junctionCount = 0;

  const addPoint = (node: number) => {
    coords.push(extract.coords[node * 2]!);
    coords.push(extract.coords[node * 2 + 1]!);
  };
  const addJunction = (node: number) => {
    // Each side of a barrier gets a junction of its own, so the two never meet.
    if (junctionOfNode[node]! < 0 || extract.states[node] === NODE.blocked) {
      junctionOfNode[node] = junctionCount++;
    }
    origin.push(junctionOfNode[node]!);
  };
  const mergeFrom = (start: number) => {
    for (let end = start; end >= 0 && !merged[end >> 1];) {
      firstPoint.push(coords.length / 2);
      way.push(wayOfSegment[end >> 1]!);
      let node = nodeAt(end);
      addJunction(node);
      addPoint(node);
      for (let n = 0; n < MAX_SEGMENTS && end >= 0 && !merged[end >> 1]; n++) {
        merged[end >> 1] = 1;
        node = nodeAt(end ^ 1);
        addPoint(node);
        end = onwardEnd(end ^ 1);
      }
      addJunction(node);
    }
  };

  for (let end = 0; end < merged.length * 2; end++) {
    if (wayOfSegment[end >> 1]! >= 0 && onwardEnd(end) < 0) mergeFrom(end);
  }
  // What remains is rings with no junction on them.
  for (let segment = 0; segment < merged.length; segment++) {
    if (wayOfSegment[segment]! >= 0) mergeFrom(segment * 2);
  }
  firstPoint.push(coords.length / 2);

  const chains = {
    coords: coords.finish(),
    firstPoint: firstPoint.finish(),
    origin: origin.finish(),
    way: way.finish(),
    lengthM: new Float32Array(way.length),
    cost: new Int32Array(way.length),
  };
  for (let chain = 0; chain < way.length; chain++) {
    let lengthM = 0;
    for (
      let i = chains.firstPoint[chain]! + 1;
      i < chains.firstPoint[chain + 1]!;
      i++
    ) {
      lengthM += distanceM(coordAt(chains, i - 1), coordAt(chains, i));
    }
    const { cost } = ROLES[extract.ways[chains.way[chain]!]!.role];
    chains.lengthM[chain] = lengthM;
    chains.cost[chain] = Math.max(1, Math.round(lengthM * cost * COST_PER_M));
  }
  return chains;
}
