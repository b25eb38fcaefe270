import { TURN_DEG, TURNAROUND_DEG } from '../course/find-turns.ts';
import type { Turn } from '../course/turn.ts';
import { wrapDegrees } from '../geo/point.ts';
import type { Units } from '../text/units.ts';

export const CUE_AHEAD_M = 30;

export type Manoeuvre =
  | 'straight'
  | 'keep_left'
  | 'keep_right'
  | 'left'
  | 'right'
  | 'sharp_left'
  | 'sharp_right'
  | 'turn_around';

/** A turn as the runner meets it, mirrored if they run the course in reverse. */
export interface CalledTurn {
  /** The Turn's own `index`. */
  index: number;
  manoeuvre: Manoeuvre;
  street?: string;
}

const SIDES = ['ahead', 'right', 'behind', 'left'] as const;
export type Side = (typeof SIDES)[number];

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type Compass = (typeof COMPASS)[number];

/** Where the course lies from the runner. */
export interface WayToCourse {
  distanceM: number;
  bearingDeg: number;
  compass: Compass;
  /** Null until the runner has a heading. */
  side: Side | null;
}

/** Something to say. `t` is the time of the fix that raised it. */
export type Cue = { t: number } & (
  | {
      kind: 'turn';
      inM: number;
      reversed: boolean;
      turns: [CalledTurn, ...CalledTurn[]];
    }
  | { kind: 'approach' | 'off_course'; way: WayToCourse }
  /** `onward` is the side on which the course carries on. */
  | { kind: 'joined' | 'back_on_course'; onward: Side | null }
  | { kind: 'direction'; reversed: boolean }
  | { kind: 'finish' }
  | {
      kind: 'split';
      units: Units;
      count: number;
      elapsedS: number;
      splitS: number;
    }
  | { kind: 'signal_weak' | 'signal_lost' | 'signal_back' }
  | {
      kind: 'summary';
      distanceM: number;
      durationS: number;
      avgPaceSPerKm: number | null;
    }
);

const sector = <T>(names: readonly T[], degrees: number): T =>
  names.at(Math.round((wrapDegrees(degrees) * names.length) / 360))!;

export const compassOf = (bearingDeg: number): Compass =>
  sector(COMPASS, bearingDeg);

export const sideOf = (
  bearingDeg: number,
  headingDeg: number | null,
): Side | null =>
  headingDeg === null ? null : sector(SIDES, bearingDeg - headingDeg);

const SHARP_DEG = 125;

/** A street names where a turn leads, so in reverse it names the way just left, and is dropped. */
export function callTurn(turn: Turn, reversed: boolean): CalledTurn {
  const { index, street } = turn;
  const manoeuvre = manoeuvreOf(turn, reversed);
  return street && !reversed && manoeuvre !== 'turn_around'
    ? { index, manoeuvre, street }
    : { index, manoeuvre };
}

function manoeuvreOf(
  { direction, angleDeg = 90 }: Turn,
  reversed: boolean,
): Manoeuvre {
  const angle = Math.abs(angleDeg);
  if (angle >= TURNAROUND_DEG) return 'turn_around';
  if (direction === 'straight')
    return angle > SHARP_DEG ? 'turn_around' : 'straight';
  const side = (direction === 'left') !== reversed ? 'left' : 'right';
  if (angle <= TURN_DEG) return `keep_${side}`;
  return angle > SHARP_DEG ? `sharp_${side}` : side;
}
