import type { Turn } from '../course/turn.ts';
import { distanceM } from '../geo/distance.ts';
import { pointAt } from '../geo/line.ts';
import type { CourseIndex } from './course-index.ts';
import { CUE_AHEAD_M, callTurn, type CalledTurn, type Cue } from './cue.ts';
import type { Match } from './matcher.ts';

/** Turns within this far of the first share its sentence. */
const CLOSE_TURNS_M = 40;
const MOST_TURNS_A_CUE = 3;
/** Nearer than this, the runner is in the turn before the sentence is out. */
const TOO_LATE_M = 2;
/** A runner who is this far before a called turn has gone back, and will hear it again. */
const RECALL_M = 120;

export interface NextTurn extends CalledTurn {
  inM: number;
}

interface PlacedTurn {
  turn: Turn;
  /** In the direction of travel. */
  atM: number;
  called: boolean;
}

type Progress = Pick<Match, 'reversed' | 'progressM'>;

/** Knows which turn is next and which have been called, in each direction. */
export class TurnCaller {
  private readonly forward: PlacedTurn[];
  private readonly backward: PlacedTurn[];
  private readonly calledAtM = new WeakMap<Cue, number>();

  constructor(turns: readonly Turn[], index: CourseIndex) {
    this.forward = turns
      .map(turn => ({ turn, atM: placeOnLine(turn, index), called: false }))
      .sort((a, b) => a.atM - b.atM);
    this.backward = this.forward
      .map(placed => ({ ...placed, atM: index.line.lengthM - placed.atM }))
      .reverse();
  }

  next({ reversed, progressM }: Progress): NextTurn | null {
    const turns = reversed ? this.backward : this.forward;
    const next = turns[firstBeyond(turns, progressM)];
    if (!next) return null;
    return {
      ...callTurn(next.turn, reversed),
      inM: Math.round(next.atM - progressM),
    };
  }

  /** `leadM` is half the way to the next fix, which centres the cue on its 30 m. */
  call({ reversed, progressM }: Progress, leadM: number, t: number): Cue[] {
    const turns = reversed ? this.backward : this.forward;
    let i = firstBeyond(turns, progressM + TOO_LATE_M);
    for (; turns[i]?.called; i++)
      if (turns[i]!.atM - progressM > RECALL_M) turns[i]!.called = false;
    const first = turns[i];
    if (!first || first.atM - progressM > CUE_AHEAD_M + leadM) return [];

    const following = turns
      .slice(i + 1, i + MOST_TURNS_A_CUE)
      .filter(({ atM, called }) => !called && atM - first.atM <= CLOSE_TURNS_M);
    for (const placed of [first, ...following]) placed.called = true;
    const cue: Cue = {
      kind: 'turn',
      t,
      inM: Math.round(first.atM - progressM),
      reversed,
      turns: [
        callTurn(first.turn, reversed),
        ...following.map(({ turn }) => callTurn(turn, reversed)),
      ],
    };
    this.calledAtM.set(cue, first.atM);
    return [cue];
  }

  isPassed(
    cue: Cue & { kind: 'turn' },
    { reversed, progressM }: Progress,
  ): boolean {
    const atM = this.calledAtM.get(cue) ?? Infinity;
    return cue.reversed !== reversed || progressM > atM - TOO_LATE_M;
  }
}

/** Another program's idea of a kilometre may differ a little from ours, so a turn's place outranks its distance. */
function placeOnLine(
  { lat, lng, distFromStartM }: Turn,
  index: CourseIndex,
): number {
  let atM = distFromStartM;
  if (distanceM(pointAt(index.line, atM), [lat, lng]) < 2) return atM;
  let leastErrorM = 20 + distFromStartM / 100;
  for (const { alongM } of index.passesNear([lat, lng], 10)) {
    const errorM = Math.abs(alongM - distFromStartM);
    if (errorM < leastErrorM) [atM, leastErrorM] = [alongM, errorM];
  }
  return atM;
}

function firstBeyond(turns: readonly PlacedTurn[], atM: number): number {
  let low = 0;
  let high = turns.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (turns[middle]!.atM > atM) high = middle;
    else low = middle + 1;
  }
  return low;
}
