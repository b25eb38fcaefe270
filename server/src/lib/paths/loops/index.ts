import type { LatLng } from '@route-crew/core/geo/point';
import { chainOf, type Network } from '../network.ts';
import { Pacer } from '../pacer.ts';
import { anchorOf } from '../routing/anchor.ts';
import type { Place } from '../routing/places.ts';
import { stepLengthM, type Route } from '../routing/route.ts';
import type { Router } from '../routing/router.ts';
import { snapTaps } from '../routing/snap.ts';
import type { Loop } from '../types.ts';
import { dislikeOf, routeCircuit } from './circuit.ts';
import { tapsAlong } from './taps.ts';

const MAX_LOOPS = 3;
const DIRECTIONS = 8;
const RESCALES = 6;
/** A loop on streets is about this many radii of its circle long. */
const FIRST_RADII = 7.5;
/** A loop is good within these shares of the distance asked for, and of its length run twice. */
const GOOD_ERROR = 0.04;
const GOOD_RUN_TWICE = 0.15;
/** Beyond this it is not the loop that was asked for. */
const WORST_ERROR = 0.25;
/** Two loops that share more than this are one. */
const MAX_SHARED = 0.6;

interface Candidate {
  route: Route;
  lengthM: number;
  /** The metres run on each chain. */
  chainsM: Map<number, number>;
  error: number;
  good: boolean;
  /** Lower is better. */
  score: number;
}

function judge(network: Network, route: Route, wantedM: number): Candidate {
  const chainsM = new Map<number, number>();
  let lengthM = 0;
  let runTwiceM = 0;
  let dislikedM = 0;
  route.steps.forEach((step, i) => {
    const chain = chainOf(step);
    const stepM = stepLengthM(network, route, i);
    const before = chainsM.get(chain);
    const closesLoop = i === route.steps.length - 1 && step === route.steps[0];
    if (before !== undefined && !closesLoop) runTwiceM += 2 * stepM;
    chainsM.set(chain, (before ?? 0) + stepM);
    lengthM += stepM;
    dislikedM += stepM * dislikeOf(network, chain);
  });
  const error = Math.abs(lengthM / wantedM - 1);
  const runTwice = runTwiceM / lengthM;
  const good = error <= GOOD_ERROR && runTwice <= GOOD_RUN_TWICE;
  const score =
    dislikedM / lengthM + 6 * error + 2 * runTwice + (good ? 0 : 10);
  return { route, lengthM, chainsM, error, good, score };
}

/** Tries a circle in each direction, and rescales it until the length fits. */
async function tryDirections(
  router: Router,
  start: Place,
  wantedM: number,
  turnedBy: number,
  pacer: Pacer,
): Promise<Candidate[]> {
  const candidates = [];
  for (let direction = 0; direction < DIRECTIONS; direction++) {
    const bearingRad = (2 * Math.PI * (direction + turnedBy)) / DIRECTIONS;
    let radiusM = wantedM / FIRST_RADII;
    for (let attempt = 0; attempt < RESCALES; attempt++) {
      if (pacer.due) await pacer.giveWay();
      const route = routeCircuit(router, start, bearingRad, radiusM);
      if (!route) break;
      const candidate = judge(router.network, route, wantedM);
      if (candidate.error <= WORST_ERROR) candidates.push(candidate);
      if (candidate.error < GOOD_ERROR / 2) break;
      // Damped, since length jumps as a waypoint crosses a river or a railway.
      radiusM *=
        Math.min(2, wantedM / candidate.lengthM) ** (attempt < 2 ? 1 : 0.6);
    }
  }
  return candidates;
}

function sharedShare(a: Candidate, b: Candidate): number {
  let sharedM = 0;
  for (const [chain, metres] of a.chainsM)
    if (b.chainsM.has(chain)) sharedM += metres;
  return sharedM / a.lengthM;
}

function bestDifferent(candidates: Candidate[]): Candidate[] {
  const chosen: Candidate[] = [];
  for (const candidate of candidates.toSorted((a, b) => a.score - b.score)) {
    if (chosen.length === MAX_LOOPS) break;
    if (chosen.every(other => sharedShare(candidate, other) <= MAX_SHARED))
      chosen.push(candidate);
  }
  return chosen;
}

export async function findLoops(
  router: Router,
  point: LatLng,
  wantedM: number,
): Promise<Omit<Loop, 'elevations'>[]> {
  const start = anchorOf(router.network, point);
  if (!start) return [];
  const pacer = new Pacer();
  const candidates: Candidate[] = [];
  // The directions in between are tried only where good loops are scarce.
  for (const turnedBy of [0, 0.5, 0.25, 0.75]) {
    candidates.push(
      ...(await tryDirections(router, start, wantedM, turnedBy, pacer)),
    );
    const good = bestDifferent(candidates).filter(loop => loop.good).length;
    if (good >= (turnedBy === 0 ? MAX_LOOPS : 1)) break;
  }
  const loops = [];
  for (const { route } of bestDifferent(candidates)) {
    const taps = await tapsAlong(router, route, pacer);
    const { polyline, distanceM } = await snapTaps(router, taps);
    loops.push({ polyline, distanceM, taps });
  }
  return loops;
}
