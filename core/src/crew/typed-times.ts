import { METRES_IN, type Units } from '../text/units.ts';

/** Reads `6:30`, `6.30`, `6'30"`, `630` or `6`, since a number pad may have no colon. */
function sixtieths(text: string): [whole: number, part: number] | undefined {
  const match = /^(\d{1,2}?)(?:[:.,'’ ]?([0-5]\d)["”]?)?$/.exec(
    text.normalize('NFKC').trim(),
  );
  return match ? [Number(match[1]), Number(match[2] ?? 0)] : undefined;
}

/** A time of day as `HH:mm`, or undefined if the text is none. */
export function typedTimeOfDay(text: string): string | undefined {
  const time = sixtieths(text);
  if (!time || time[0] > 23) return undefined;
  return time.map(part => String(part).padStart(2, '0')).join(':');
}

/** A pace typed in minutes and seconds a unit. Empty is undefined, and anything else NaN. */
export function typedPaceSPerKm(
  text: string,
  units: Units,
): number | undefined {
  if (text.trim() === '') return undefined;
  const [minutes, seconds] = sixtieths(text) ?? [NaN, NaN];
  return Math.round(((60 * minutes + seconds) * 1000) / METRES_IN[units]);
}
