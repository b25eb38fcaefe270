import { findTurns } from '../../course/find-turns.ts';
import { replay } from '../../run/replay.ts';
import type { SimulatedRun } from '../../run/simulated-runner.ts';
import { lineOf, runAlong, type Corner } from '../../run/testing/runs.ts';
import { cueSentence } from '../sentences.ts';

export function courseOf(corners: Corner[]) {
  const polyline = lineOf(...corners);
  return {
    polyline,
    turns: findTurns(polyline),
  };
}

/** What a runner hears who takes `route` while following `corners`, with how far they had really run. */
export function follow(
  corners: Corner[],
  route = corners,
  options: Partial<SimulatedRun> = {},
) {
  const course = courseOf(corners);
  const fixes = runAlong(lineOf(...route), options);
  const trueM = new Map(fixes.map(fix => [fix.t, fix.trueM]));
  const cues = replay(fixes, { course, splitUnits: null })
    .cues.filter(cue => cue.kind !== 'summary')
    .map(cue => ({
      ...cue,
      atM: trueM.get(cue.t),
      text: cueSentence(cue, { language: 'en', units: 'km' }),
    }));
  return {
    course,
    cues,
    kinds: cues.map(cue => cue.kind),
    heard: cues.map(cue => cue.text),
    routeM: fixes.at(-1).trueM,
  };
}
