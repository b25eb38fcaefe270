import type { CalledTurn, Compass, Manoeuvre, Side } from './cue.ts';
import type { LengthUnit, Phrasebook } from './phrasebook.ts';

const LENGTHS: Record<LengthUnit, [one: string, many: string]> = {
  m: ['metre', 'metres'],
  km: ['kilometre', 'kilometres'],
  ft: ['foot', 'feet'],
  mi: ['mile', 'miles'],
};

const MANOEUVRES: Record<Manoeuvre, string> = {
  straight: 'go straight',
  keep_left: 'keep left',
  keep_right: 'keep right',
  left: 'turn left',
  right: 'turn right',
  sharp_left: 'turn sharp left',
  sharp_right: 'turn sharp right',
  turn_around: 'turn around',
};

const SIDES: Record<Side, string> = {
  ahead: 'ahead',
  right: 'to your right',
  behind: 'behind you',
  left: 'to your left',
};

const ONWARD: Record<Side, string> = {
  ahead: 'Carry straight on.',
  right: 'Follow it to the right.',
  behind: 'It carries on behind you.',
  left: 'Follow it to the left.',
};

const COMPASS: Record<Compass, string> = {
  n: 'north',
  ne: 'north-east',
  e: 'east',
  se: 'south-east',
  s: 'south',
  sw: 'south-west',
  w: 'west',
  nw: 'north-west',
};

const counted = (count: number, noun: string) =>
  count > 0 ? [`${count} ${noun}${count === 1 ? '' : 's'}`] : [];

function turnPhrase({ manoeuvre, street }: CalledTurn, position: number) {
  const isPlain = manoeuvre === 'left' || manoeuvre === 'right';
  const action = position > 0 && isPlain ? manoeuvre : MANOEUVRES[manoeuvre];
  return street ? `${action} onto ${street}` : action;
}

export const english: Phrasebook = {
  length: (figure, unit) => `${figure} ${LENGTHS[unit][figure === 1 ? 0 : 1]}`,
  duration: ({ hours, minutes, seconds }) =>
    [
      ...counted(hours, 'hour'),
      ...counted(minutes, 'minute'),
      ...counted(seconds, 'second'),
    ].join(' ') || '0 seconds',
  pace: (duration, units) => `${duration} per ${LENGTHS[units][0]}`,
  turns: (distance, turns) =>
    `${distance ? `In ${distance},` : 'Now'} ${turns.map(turnPhrase).join(', then ')}.`,
  instruction: turn =>
    turnPhrase(turn, 0).replace(/^./, first => first.toUpperCase()),
  whereIsCourse: (distance, side, compass) =>
    `The course is ${distance} ${side ? SIDES[side] : `to the ${COMPASS[compass]}`}.`,
  onward: side => ONWARD[side],
  split: (distance, time, pace) => `${distance}. Time ${time}. Pace ${pace}.`,
  summary: (distance, time, pace) =>
    `Run ended. Distance ${distance}. Time ${time}. Average pace ${pace}.`,
  tooShort: least => `Run ended. It was under ${least}, so it is not saved.`,
  offCourse: 'Off course.',
  joined: 'You have reached the course.',
  backOnCourse: 'Back on course.',
  reversed: 'Following the course in reverse.',
  forward: 'Following the course in its usual direction.',
  finish: 'You have finished the course.',
  signalWeak: 'The GPS signal is weak.',
  signalLost: 'The GPS signal is lost.',
  signalBack: 'The GPS signal is back.',
};
