import { TURN_DEG } from '@route-crew/core/course/find-turns';
import type { Turn } from '@route-crew/core/course/turn';
import { bearingDeg, distanceM } from '@route-crew/core/geo/distance';
import {
  measureLine,
  pointAt,
  type MeasuredLine,
} from '@route-crew/core/geo/line';
import { wrapDegrees, type LatLng } from '@route-crew/core/geo/point';
import {
  chainOf,
  pointsOfStep,
  reversed,
  stepsAfter,
  wayOf,
  type Network,
} from '../network.ts';
import { ROLES } from '../way.ts';
import type { Passage } from './match-line.ts';

/** Bearings are taken over two distances: at the nearer alone, a jog across a street looks like a fork. */
const NEAR_M = 22;
const FAR_M = 50;
/** A branch is followed this far to see where it leads. */
const FOLLOW_M = 200;
/** One that keeps this close to the course's bearing does not part from it here. */
const PARTING_DEG = 8;
/** One that gets no farther than this from the course is a sidewalk or a second carriageway. */
const ASTRAY_M = 30;
/** A dead end shorter than this is seen to be one. */
const STUB_M = 50;
/** A branch that turns off more sharply than this is a side street. */
const AHEAD_DEG = 60;
/** A branch tempts unless it is this much less straight than the course. */
const CLEARLY_STRAIGHTER_DEG = 20;

/** The line is on the path if its bearing is this near the path's. */
const FOLLOWS_DEG = 15;

export interface Fork {
  atM: number;
  direction: Turn['direction'];
  angleDeg: number;
}

/** The line of a step and those that `next` gives after it, until it is long enough. */
function walk(
  network: Network,
  first: number,
  lengthM: number,
  next: (step: number, count: number) => number | undefined,
): MeasuredLine {
  const points: LatLng[] = [];
  let walkedM = 0;
  let count = 0;
  for (let step: number | undefined = first; step !== undefined;) {
    points.push(...pointsOfStep(network.chains, step).slice(count > 0 ? 1 : 0));
    // Every step counts for something, so that a ring of no length ends too.
    walkedM += Math.max(1, network.chains.lengthM[chainOf(step)]!);
    step = walkedM < lengthM ? next(step, ++count) : undefined;
  }
  return measureLine(points);
}

const endOf = ({ chains }: Network, step: number) =>
  chains.origin[reversed(step)]!;

const headingOf = (line: MeasuredLine, overM = NEAR_M) =>
  bearingDeg(line.points[0]!, pointAt(line, overM));

/** Where a runner who keeps straight on goes after a step. */
function straightestAfter(network: Network, step: number): number | undefined {
  const steps = stepsAfter(network, step);
  if (steps.length < 2) return steps[0];
  const heading = (of: number) =>
    headingOf(measureLine(pointsOfStep(network.chains, of)));
  const arriving = heading(reversed(step)) + 180;
  const bends = steps.map(onward =>
    Math.abs(wrapDegrees(heading(onward) - arriving)),
  );
  return steps[bends.indexOf(Math.min(...bends))];
}

/** Whether the line, from `atM` forwards or backwards, goes where a path does, rather than across it. */
function follows(
  line: MeasuredLine,
  atM: number,
  sign: 1 | -1,
  path: MeasuredLine,
): boolean {
  const overM = Math.min(FAR_M, path.lengthM);
  const lineDeg = bearingDeg(
    pointAt(line, atM),
    pointAt(line, atM + sign * overM),
  );
  return Math.abs(wrapDegrees(lineDeg - headingOf(path, overM))) <= FOLLOWS_DEG;
}

function leadsAstray(branch: MeasuredLine, course: MeasuredLine): boolean {
  if (branch.lengthM < STUB_M) return false;
  const onCourse = [];
  for (let atM = 0; atM <= FOLLOW_M * 1.5; atM += 10)
    onCourse.push(pointAt(course, atM));
  for (let atM = ASTRAY_M; atM <= FOLLOW_M; atM += 15) {
    const point = pointAt(branch, atM);
    if (onCourse.every(other => distanceM(point, other) > ASTRAY_M))
      return true;
  }
  return false;
}

/**
 * How much less straight than the course a branch may be and still tempt.
 * Nobody leaves the street they are on for a lesser way, unless that goes straight on and the street does not.
 */
function toleranceDeg(
  network: Network,
  { arriving, leaving }: Passage,
  branch: number,
): number {
  const from = wayOf(network, chainOf(arriving));
  const onto = wayOf(network, chainOf(leaving));
  const other = wayOf(network, chainOf(branch));
  const ours = ROLES[onto.role].prominence;
  const theirs = ROLES[other.role].prominence;
  if (theirs === 0 && ours > 0) return -Infinity;
  if (theirs < Math.min(ROLES[from.role].prominence, ours))
    return -1.5 * CLEARLY_STRAIGHTER_DEG;
  const keepsName =
    from.name !== undefined &&
    from.name === onto.name &&
    other.name !== onto.name;
  return keepsName ? CLEARLY_STRAIGHTER_DEG / 2 : CLEARLY_STRAIGHTER_DEG;
}

/** The fork at passage `i`, if another branch there looks like the way ahead and leads elsewhere. */
export function forkAt(
  network: Network,
  line: MeasuredLine,
  passages: readonly Passage[],
  i: number,
): Fork | null {
  const passage = passages[i]!;
  const branches = stepsAfter(network, passage.arriving).filter(
    step => step !== passage.leaving,
  );
  if (branches.length === 0) return null;
  const behind = walk(
    network,
    reversed(passage.arriving),
    FAR_M,
    (step, count) => {
      const earlier = passages[i - count];
      return earlier?.leaving === reversed(step)
        ? reversed(earlier.arriving)
        : undefined;
    },
  );
  const onCourse = new Set<number>();
  const course = walk(
    network,
    passage.leaving,
    FOLLOW_M * 1.5,
    (step, count) => {
      onCourse.add(endOf(network, step));
      const later = passages[i + count];
      return later?.arriving === step
        ? later.leaving
        : straightestAfter(network, step);
    },
  );
  if (
    !follows(line, passage.atM, -1, behind) ||
    !follows(line, passage.atM, 1, course)
  )
    return null;

  const bendOf = (path: MeasuredLine, overM: number) =>
    wrapDegrees(headingOf(path, overM) - headingOf(behind, overM) - 180);
  const angleDeg = bendOf(course, NEAR_M);
  const farDeg = bendOf(course, FAR_M);

  const rivalsDeg = branches.flatMap(step => {
    const tolerance = toleranceDeg(network, passage, step);
    const tempts = (branchDeg: number, courseDeg: number) =>
      Math.abs(branchDeg) <=
      Math.min(AHEAD_DEG, Math.abs(courseDeg) + tolerance);
    if (!tempts(0, angleDeg)) return [];
    // A branch that meets the course again has done no harm from there on.
    const follow = (lengthM: number) =>
      walk(network, step, lengthM, last =>
        onCourse.has(endOf(network, last))
          ? undefined
          : straightestAfter(network, last),
      );
    const inSight = follow(FAR_M);
    const rivalDeg = bendOf(inSight, FAR_M);
    const nearDeg = bendOf(inSight, NEAR_M);
    const misleads =
      tempts(nearDeg, angleDeg) &&
      (nearDeg - angleDeg) * (rivalDeg - farDeg) >= 0 &&
      tempts(rivalDeg, farDeg) &&
      Math.abs(rivalDeg - farDeg) >= PARTING_DEG &&
      leadsAstray(follow(FOLLOW_M), course);
    return misleads ? [rivalDeg] : [];
  });
  if (rivalsDeg.length === 0) return null;
  const direction = rivalsDeg.every(rivalDeg => rivalDeg > farDeg)
    ? 'left'
    : rivalsDeg.every(rivalDeg => rivalDeg < farDeg)
      ? 'right'
      : 'straight';
  // A sharp angle that eases farther on is a kink in the paths, not a turn.
  return {
    atM: passage.atM,
    direction,
    angleDeg:
      Math.abs(farDeg) < Math.abs(angleDeg) && Math.abs(angleDeg) > TURN_DEG
        ? farDeg
        : angleDeg,
  };
}
