import { MIN_RUN_M } from '../run/track.ts';
import {
  METRES_IN,
  METRES_IN_FOOT,
  distanceFigure,
  paceSPerUnit,
  splitSeconds,
  type Language,
  type Units,
} from '../text/units.ts';
import {
  CUE_AHEAD_M,
  type CalledTurn,
  type Cue,
  type WayToCourse,
} from './cue.ts';
import { english } from './english.ts';
import { korean } from './korean.ts';
import type { Phrasebook } from './phrasebook.ts';

const PHRASEBOOKS: Record<Language, Phrasebook> = { en: english, ko: korean };
/** A turn nearer than this is "now". */
const HERE_M = 10;

export interface Voice {
  language: Language;
  units: Units;
}

/** The words for a cue. */
export function cueSentence(cue: Cue, { language, units }: Voice): string {
  const say = PHRASEBOOKS[language];
  const time = (seconds: number) => say.duration(splitSeconds(seconds));
  const where = ({ distanceM, side, compass }: WayToCourse) =>
    say.whereIsCourse(roughLength(say, distanceM, units), side, compass);

  switch (cue.kind) {
    case 'turn':
      return say.turns(
        cue.inM < HERE_M ? null : turnLength(say, cue.inM, units),
        cue.turns,
      );
    case 'approach':
      return where(cue.way);
    case 'off_course':
      return `${say.offCourse} ${where(cue.way)}`;
    case 'joined':
    case 'back_on_course': {
      const news = cue.kind === 'joined' ? say.joined : say.backOnCourse;
      return cue.onward ? `${news} ${say.onward(cue.onward)}` : news;
    }
    case 'direction':
      return cue.reversed ? say.reversed : say.forward;
    case 'finish':
      return say.finish;
    case 'split':
      return say.split(
        say.length(cue.count, cue.units),
        time(cue.elapsedS),
        say.pace(time(cue.splitS), cue.units),
      );
    case 'signal_weak':
      return say.signalWeak;
    case 'signal_lost':
      return say.signalLost;
    case 'signal_back':
      return say.signalBack;
    case 'summary':
      if (cue.distanceM < MIN_RUN_M || cue.avgPaceSPerKm === null)
        return say.tooShort(say.length(MIN_RUN_M, 'm'));
      return say.summary(
        say.length(Number(distanceFigure(cue.distanceM, units)), units),
        time(cue.durationS),
        say.pace(time(paceSPerUnit(cue.avgPaceSPerKm, units)), units),
      );
  }
}

/** What the voice says of one turn, called on time. */
export const turnSentence = (turn: CalledTurn, voice: Voice): string =>
  cueSentence(
    { kind: 'turn', t: 0, inM: CUE_AHEAD_M, reversed: false, turns: [turn] },
    voice,
  );

/** A turn for a screen, beside its distance: "Turn left onto Yeouido-ro". */
export const turnInstruction = (turn: CalledTurn, language: Language): string =>
  PHRASEBOOKS[language].instruction(turn);

const roundTo = (value: number, step: number) =>
  Math.round(value / step) * step;

/** In steps wide enough that a cue on time always says 30 metres or 100 feet. */
const turnLength = (say: Phrasebook, metres: number, units: Units): string =>
  units === 'km'
    ? say.length(roundTo(metres, 10), 'm')
    : say.length(roundTo(metres / METRES_IN_FOOT, 50), 'ft');

function roughLength(say: Phrasebook, metres: number, units: Units): string {
  const short = roundTo(units === 'km' ? metres : metres / METRES_IN_FOOT, 10);
  return short < 1000
    ? say.length(short, units === 'km' ? 'm' : 'ft')
    : say.length(Number((metres / METRES_IN[units]).toFixed(1)), units);
}
