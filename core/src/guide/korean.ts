import type { CalledTurn, Compass, Manoeuvre, Side } from './cue.ts';
import type { LengthUnit, Phrasebook } from './phrasebook.ts';

const LENGTHS: Record<LengthUnit, string> = {
  m: '미터',
  km: '킬로미터',
  ft: '피트',
  mi: '마일',
};

/** Each as it leads into another turn, and as it ends the sentence. */
const MANOEUVRES: Record<Manoeuvre, [leading: string, ending: string]> = {
  straight: ['직진 후', '직진하세요'],
  keep_left: ['왼쪽 길로 간 후', '왼쪽 길로 가세요'],
  keep_right: ['오른쪽 길로 간 후', '오른쪽 길로 가세요'],
  left: ['좌회전 후', '좌회전하세요'],
  right: ['우회전 후', '우회전하세요'],
  sharp_left: ['왼쪽으로 크게 돈 후', '왼쪽으로 크게 도세요'],
  sharp_right: ['오른쪽으로 크게 돈 후', '오른쪽으로 크게 도세요'],
  turn_around: ['유턴 후', '유턴하세요'],
};

const SIDES: Record<Side, string> = {
  ahead: '앞쪽',
  right: '오른쪽',
  behind: '뒤쪽',
  left: '왼쪽',
};

const COMPASS: Record<Compass, string> = {
  n: '북쪽',
  ne: '북동쪽',
  e: '동쪽',
  se: '남동쪽',
  s: '남쪽',
  sw: '남서쪽',
  w: '서쪽',
  nw: '북서쪽',
};

const counted = (count: number, noun: string) =>
  count > 0 ? [`${count}${noun}`] : [];

// "방면으로" follows any name, where 로 and 으로 would depend on its last sound.
const turnPhrase = ({ manoeuvre, street }: CalledTurn, isLast: boolean) =>
  `${street ? `${street} 방면으로 ` : ''}${MANOEUVRES[manoeuvre][isLast ? 1 : 0]}`;

export const korean: Phrasebook = {
  length: (figure, unit) => `${figure}${LENGTHS[unit]}`,
  duration: ({ hours, minutes, seconds }) =>
    [
      ...counted(hours, '시간'),
      ...counted(minutes, '분'),
      ...counted(seconds, '초'),
    ].join(' ') || '0초',
  pace: (duration, units) => `${LENGTHS[units]}당 ${duration}`,
  turns: (distance, turns) =>
    `${distance ? `${distance} 앞에서` : '지금'} ${turns
      .map((turn, i) => turnPhrase(turn, i === turns.length - 1))
      .join(' ')}.`,
  instruction: turn => turnPhrase(turn, true),
  whereIsCourse: (distance, side, compass) =>
    `코스는 ${side ? SIDES[side] : COMPASS[compass]} ${distance} 거리에 있습니다.`,
  onward: side => `${SIDES[side]}으로 이어집니다.`,
  split: (distance, time, pace) => `${distance}. 시간 ${time}. 페이스 ${pace}.`,
  summary: (distance, time, pace) =>
    `러닝을 마쳤습니다. 거리 ${distance}. 시간 ${time}. 평균 페이스 ${pace}.`,
  tooShort: least => `러닝을 마쳤습니다. ${least} 미만이라 저장하지 않습니다.`,
  offCourse: '코스를 벗어났습니다.',
  joined: '코스에 도착했습니다.',
  backOnCourse: '코스로 돌아왔습니다.',
  reversed: '코스를 역방향으로 안내합니다.',
  forward: '코스를 정방향으로 안내합니다.',
  finish: '코스를 완주했습니다.',
  signalWeak: 'GPS 신호가 약합니다.',
  signalLost: 'GPS 신호가 끊겼습니다.',
  signalBack: 'GPS 신호가 다시 잡혔습니다.',
};
