import type { Turn } from '../course/turn.ts';
import { bearingDeg, distanceM } from '../geo/distance.ts';
import { pointAt } from '../geo/line.ts';
import { toLatLng, type LatLng } from '../geo/point.ts';
import type { TrackPoint } from '../run/track.ts';
import { CourseIndex, type Pass } from './course-index.ts';
import {
  compassOf,
  sideOf,
  type Cue,
  type Side,
  type WayToCourse,
} from './cue.ts';
import { Drift } from './drift.ts';
import { FinishLine, type Doing } from './finish-line.ts';
import { Footsteps } from './footsteps.ts';
import { Matcher, type Match } from './matcher.ts';
import { TurnCaller, type NextTurn } from './turn-caller.ts';

const OFF_COURSE_M = 40;
const OFF_COURSE_S = 10;
/** Nearer than the alarm's distance, so that running along its edge does not ring it on and off. */
const ON_COURSE_M = 30;
const SEARCH_M = 50;
const REPEAT_MS = 60_000;
/** How far along the course to look for the way that it carries on. */
const ONWARD_M = 20;
/** Course to run before the direction is certain, and before leaving it is more than crossing it. */
const COMMITTED_M = 50;

export interface GuidedCourse {
  polyline: readonly LatLng[];
  turns: readonly Turn[];
}

export interface Guidance {
  state: 'approaching' | 'on_course' | 'off_course' | 'finished';
  reversed: boolean;
  /** The runner's place, from the course's own start: in reverse, the part done lies beyond it. */
  alongM: number;
  /** The same place, and what is left, in the direction of travel. */
  progressM: number;
  remainingM: number;
  nextTurn: NextTurn | null;
  /** Set while approaching or off course. */
  wayToCourse: WayToCourse | null;
}

/** What the recorder knows of the fix. */
interface Motion {
  moving: boolean;
  jitterM: number;
  cruiseMPerS: number;
}

/** Follows a runner along a course and decides what to tell them. */
export class Guide {
  private state: Guidance['state'] = 'approaching';
  private readonly index: CourseIndex;
  private readonly matcher: Matcher;
  private readonly turns: TurnCaller;
  private readonly finishLine: FinishLine;
  private readonly footsteps = new Footsteps();
  private readonly drift = new Drift();
  private match: Match | null = null;
  private way: WayToCourse | null = null;
  private wayToldAt: number | null = null;
  /** How long the fixes have been on the other side of the line from `state`, or null. */
  private contraryS: number | null = null;
  /** The runner came to the course from afar, and may only be crossing it. */
  private crossing = false;
  private toldReversed = false;

  constructor({ polyline, turns }: GuidedCourse) {
    this.index = new CourseIndex(polyline);
    this.matcher = new Matcher(this.index.line.lengthM);
    this.turns = new TurnCaller(turns, this.index);
    this.finishLine = new FinishLine(this.index.line);
  }

  add(point: TrackPoint, motion: Motion): Cue[] {
    if (this.state === 'finished') return [];
    const { t } = point;
    const step = this.footsteps.add(point);
    const { position } = step;
    if (point.resumed) this.contraryS = null;
    this.matcher.allowFor(step.unseenS * motion.cruiseMPerS);
    if (step.doubtful) return [];

    const passes = this.index.passesNear(position, SEARCH_M);
    const nearest = nearestOf(passes) ?? this.index.nearest(position);
    if (this.state === 'approaching') this.matcher.restart();
    if (passes.length > 0) this.match = this.matcher.match(position, passes);

    const cues: Cue[] = [];
    if (this.state === 'on_course')
      this.watchForLeaving(
        this.strayedM(point, nearest, motion),
        step.seconds,
        motion,
      );
    else cues.push(...this.watchForArriving(nearest.offM, step.seconds, t));
    if (this.state !== 'on_course')
      return this.pointToCourse(position, nearest, t);
    if (nearest.offM > OFF_COURSE_M) return cues;
    return [...cues, ...this.follow(step.leadM, motion, t)];
  }

  /** The finish, if the run ends just short of it. */
  end(t: number): Cue[] {
    return this.state === 'on_course' ? this.finish('ending', t) : [];
  }

  isStale(cue: Cue): boolean {
    if (cue.kind === 'turn')
      return (
        this.state !== 'on_course' || this.turns.isPassed(cue, this.match!)
      );
    if (cue.kind === 'approach' || cue.kind === 'off_course')
      return this.way === null || cue.t !== this.wayToldAt;
    const isArrival = cue.kind === 'joined' || cue.kind === 'back_on_course';
    return isArrival && this.way !== null;
  }

  guidance(): Guidance | null {
    if (!this.footsteps.last) return null;
    const { state } = this;
    const { lengthM } = this.index.line;
    const match = state === 'approaching' ? null : this.match;
    const reversed = match?.reversed ?? false;
    const progressM = state === 'finished' ? lengthM : (match?.progressM ?? 0);
    return {
      state,
      reversed,
      alongM: Math.round(reversed ? lengthM - progressM : progressM),
      progressM: Math.round(progressM),
      remainingM: Math.round(lengthM - progressM),
      nextTurn: match && state === 'on_course' ? this.turns.next(match) : null,
      wayToCourse: this.way,
    };
  }

  /** How far the runner is from the course, allowing for drift where it could decide the alarm. */
  private strayedM(
    point: TrackPoint,
    nearest: Pass,
    { jitterM }: Motion,
  ): number {
    const position = toLatLng(point);
    // A receiver with no noise has no drift either.
    const mostDriftM = Math.min(point.accuracy ?? 0, 20 * jitterM);
    if (nearest.offM <= ON_COURSE_M)
      this.drift.note(
        point.t,
        position,
        pointAt(this.index.line, nearest.alongM),
      );
    if (nearest.offM + mostDriftM <= ON_COURSE_M) return nearest.offM;
    return this.index.nearest(this.drift.correct(position, mostDriftM)).offM;
  }

  private watchForLeaving(offM: number, stepS: number, { jitterM }: Motion) {
    // Once the clock runs, a fix that shakes back over the line does not reset it.
    const slackM = this.contraryS === null ? 0 : Math.min(8, 5 * jitterM);
    const offForS = this.heldForS(offM > OFF_COURSE_M - slackM, stepS);
    if (offForS >= OFF_COURSE_S && offM > OFF_COURSE_M)
      this.enter(this.crossing ? 'approaching' : 'off_course');
  }

  private watchForArriving(offM: number, stepS: number, t: number): Cue[] {
    if (this.wayToldAt === null) {
      if (offM <= OFF_COURSE_M) this.enter('on_course');
      return [];
    }
    if (this.heldForS(offM <= ON_COURSE_M, stepS) < 1) return [];
    const joined = this.state === 'approaching';
    this.crossing = joined;
    this.enter('on_course');
    return [
      {
        kind: joined ? 'joined' : 'back_on_course',
        t,
        onward: this.onwardSide(),
      },
    ];
  }

  private heldForS(contrary: boolean, stepS: number): number {
    this.contraryS = contrary ? (this.contraryS ?? -stepS) + stepS : null;
    return this.contraryS ?? -1;
  }

  private enter(state: Guidance['state']): void {
    this.state = state;
    this.contraryS = this.wayToldAt = this.way = null;
  }

  private pointToCourse(position: LatLng, nearest: Pass, t: number): Cue[] {
    const target = pointAt(this.index.line, nearest.alongM);
    const bearing = bearingDeg(position, target);
    const way = (this.way = {
      distanceM: Math.round(distanceM(position, target)),
      bearingDeg: Math.round(bearing),
      compass: compassOf(bearing),
      side: sideOf(bearing, this.footsteps.headingDeg),
    });
    const due = t - (this.wayToldAt ?? -Infinity) >= REPEAT_MS;
    if (!due || nearest.offM <= OFF_COURSE_M) return [];
    this.wayToldAt = t;
    return [
      {
        kind: this.state === 'approaching' ? 'approach' : 'off_course',
        t,
        way,
      },
    ];
  }

  /** The way that the course runs on from where the runner is about to meet it. */
  private onwardSide(): Side | null {
    const { line } = this.index;
    const { reversed, progressM } = this.match!;
    const at = (m: number) => pointAt(line, reversed ? line.lengthM - m : m);
    if (line.lengthM - progressM < ONWARD_M) return null;
    return sideOf(
      bearingDeg(at(progressM), at(progressM + ONWARD_M)),
      this.footsteps.headingDeg,
    );
  }

  private follow(leadM: number, { moving }: Motion, t: number): Cue[] {
    const match = this.match!;
    const finish = this.finish(moving ? 'running' : 'standing', t);
    if (finish.length > 0) return finish;
    if (this.finishLine.isReached(match, 'running')) {
      // The runner only followed the course to where they mean to start it.
      this.matcher.restart();
      return [];
    }

    const cues: Cue[] = [];
    if (Math.abs(match.coveredM) >= COMMITTED_M) {
      this.crossing = false;
      if (match.reversed !== this.toldReversed)
        cues.push({
          kind: 'direction',
          t,
          reversed: (this.toldReversed = match.reversed),
        });
    }
    const directionKnown =
      match.progressM < COMMITTED_M || Math.abs(match.coveredM) >= 10;
    return directionKnown
      ? [...cues, ...this.turns.call(match, leadM, t)]
      : cues;
  }

  private finish(doing: Doing, t: number): Cue[] {
    const match = this.match!;
    if (
      match.offM > OFF_COURSE_M ||
      !this.finishLine.isReached(match, doing) ||
      !this.finishLine.isEarned(match)
    )
      return [];
    this.enter('finished');
    return [{ kind: 'finish', t }];
  }
}

const nearestOf = (passes: readonly Pass[]): Pass | undefined =>
  passes.reduce((a, b) => (b.offM < a!.offM ? b : a), passes[0]);
