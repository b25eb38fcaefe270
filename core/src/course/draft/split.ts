import { scaleAt } from '../../geo/distance.ts';
import { lengthM, measureLine } from '../../geo/line.ts';
import { wrapDegrees, type LatLng } from '../../geo/point.ts';
import { trimCourse } from '../trim.ts';
import type { Leg, Sketch } from './sketch.ts';
import { lineOfLeg } from './trace.ts';

/** Taps nearer together than this are one tap. */
export const SAME_PLACE_M = 1;

/** Puts a tap `atM` along a leg, and leaves the line where it is. At the leg's ends it does nothing. */
export function splitLeg(sketch: Sketch, index: number, atM: number): Sketch {
  const leg = sketch.legs[index]!;
  const { points, heights } = lineOfLeg(sketch, index);
  const wholeM = lengthM(points);
  if (atM < SAME_PLACE_M || atM > wholeM - SAME_PLACE_M) return sketch;

  const shape = {
    polyline: points,
    elevations: heights,
    taps: null,
    spots: [],
  };
  const halves = [
    trimCourse(shape, { fromM: 0, toM: atM }),
    trimCourse(shape, { fromM: atM, toM: wholeM }),
  ];
  const legs = halves.map(({ polyline, elevations }): Leg => {
    if (leg.kind === 'pending') return leg;
    return leg.kind === 'straight'
      ? { ...leg, heights: elevations }
      : { ...leg, points: polyline, heights: elevations };
  });
  return {
    ...sketch,
    taps: [
      ...sketch.taps.slice(0, index + 1),
      halves[1]!.polyline[0]!,
      ...sketch.taps.slice(index + 1),
    ],
    legs: [
      ...sketch.legs.slice(0, index),
      ...legs,
      ...sketch.legs.slice(index + 1),
    ],
  };
}

/** How far along a line its nearest point to `place` lies. */
export function nearestAtM(
  points: readonly LatLng[],
  [lat, lng]: LatLng,
): number {
  const { alongM } = measureLine(points);
  const { mPerLat, mPerLng } = scaleAt(lat);
  let atM = 0;
  let nearestSquared = Infinity;
  for (let i = 1; i < points.length; i++) {
    const [a, b] = [points[i - 1]!, points[i]!];
    const x = wrapDegrees(lng - a[1]) * mPerLng;
    const y = (lat - a[0]) * mPerLat;
    const dx = wrapDegrees(b[1] - a[1]) * mPerLng;
    const dy = (b[0] - a[0]) * mPerLat;
    const fraction = Math.max(
      0,
      Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)),
    );
    const squared = (x - fraction * dx) ** 2 + (y - fraction * dy) ** 2;
    if (squared >= nearestSquared) continue;
    nearestSquared = squared;
    atM = alongM[i - 1]! + fraction * (alongM[i]! - alongM[i - 1]!);
  }
  return atM;
}
