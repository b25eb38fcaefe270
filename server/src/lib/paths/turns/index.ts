import { COURSE_LIMITS, type Surface } from '@route-crew/core/course/course';
import { findTurns, TURNAROUND_DEG } from '@route-crew/core/course/find-turns';
import type { Turn } from '@route-crew/core/course/turn';
import {
  measureLine,
  pointAt,
  segmentAt,
  type MeasuredLine,
} from '@route-crew/core/geo/line';
import { toPoint, type LatLng } from '@route-crew/core/geo/point';
import { wayOf, type Network } from '../network.ts';
import { Pacer } from '../pacer.ts';
import type { Router } from '../routing/router.ts';
import type { LineDescription } from '../types.ts';
import { forkAt, type Fork } from './forks.ts';
import { matchLine, type Match } from './match-line.ts';

/** A fork this near a turn, another fork or an end of the line gets no cue of its own. */
const QUIET_M = 30;
/** A fork is put on a point of the line if there is one this near. */
const SAME_POINT_M = 8;
/** A street is named if the line is on it between these distances after the turn. */
const STREET_FROM_M = 8;
const STREET_TO_M = 45;
/** The share of a line that gives it its surface. */
const MOSTLY = 0.75;

function toTurn(line: MeasuredLine, { atM, direction, angleDeg }: Fork): Turn {
  const { alongM } = line;
  const before = segmentAt(line, atM);
  const index =
    atM - alongM[before]! <= alongM[before + 1]! - atM ? before : before + 1;
  const turnM =
    Math.abs(alongM[index]! - atM) <= SAME_POINT_M ? alongM[index]! : atM;
  return {
    index,
    ...toPoint(pointAt(line, turnM)),
    direction,
    distFromStartM: Math.round(turnM),
    angleDeg: Math.round(angleDeg) || 0,
  };
}

async function withForks(
  network: Network,
  line: MeasuredLine,
  corners: Turn[],
  { passages }: Match,
  pacer: Pacer,
): Promise<Turn[]> {
  const turns: Turn[] = [];
  let next = 0;
  for (const [i, { atM }] of passages.entries()) {
    while (next < corners.length && corners[next]!.distFromStartM <= atM)
      turns.push(corners[next++]!);
    const behindM = turns.at(-1)?.distFromStartM ?? 0;
    const aheadM = corners[next]?.distFromStartM ?? line.lengthM;
    if (atM - behindM < QUIET_M || aheadM - atM < QUIET_M) continue;
    if (pacer.due) await pacer.giveWay();
    const fork = forkAt(network, passages, i);
    if (fork) turns.push(toTurn(line, fork));
  }
  return turns.concat(corners.slice(next));
}

/** The name that most of a stretch of the line lies on. */
function streetBetween(
  network: Network,
  { chains, spacingM }: Match,
  fromM: number,
  toM: number,
): string | undefined {
  const names = Array.from(
    chains.subarray(
      Math.max(0, Math.ceil(fromM / spacingM)),
      Math.max(0, Math.floor(toM / spacingM) + 1),
    ),
    chain => (chain < 0 ? undefined : wayOf(network, chain).name),
  );
  return names.find(
    name =>
      name && names.filter(other => other === name).length * 2 >= names.length,
  );
}

function nameStreets(network: Network, match: Match, turns: Turn[]): Turn[] {
  return turns.map((turn, i) => {
    const atM = turn.distFromStartM;
    const untilM = Math.min(
      atM + STREET_TO_M,
      turns[i + 1]?.distFromStartM ?? Infinity,
    );
    const street = streetBetween(network, match, atM + STREET_FROM_M, untilM);
    const turnsAround = Math.abs(turn.angleDeg ?? 0) >= TURNAROUND_DEG;
    // A bend in the street that one is on does not lead onto it.
    const staysOn =
      street ===
      streetBetween(network, match, atM - STREET_TO_M, atM - STREET_FROM_M);
    return street && !turnsAround && !staysOn ? { ...turn, street } : turn;
  });
}

function surfaceOf(network: Network, { chains }: Match): Surface | null {
  const onPaths = Array.from(
    chains.filter(chain => chain >= 0),
    chain => wayOf(network, chain).surface,
  );
  if (onPaths.length * 2 < chains.length) return null;
  const [commonest] = Map.groupBy(onPaths, surface => surface)
    .values()
    .filter(samples => samples.length >= onPaths.length * MOSTLY);
  return commonest?.[0] ?? 'mixed';
}

/** The corners of a line, with what only the paths know: forks, street names and the surface. */
export async function describeLine(
  router: Router,
  polyline: readonly LatLng[],
): Promise<Omit<LineDescription, 'elevations'>> {
  const { network } = router;
  const pacer = new Pacer();
  const line = measureLine(polyline);
  const corners = findTurns(polyline);
  if (line.lengthM === 0 || Math.round(line.lengthM) > COURSE_LIMITS.longestM) {
    return { turns: corners, surface: null };
  }
  const match = await matchLine(router, line, pacer);
  const turns = await withForks(network, line, corners, match, pacer);
  return {
    turns: nameStreets(network, match, turns),
    surface: surfaceOf(network, match),
  };
}
