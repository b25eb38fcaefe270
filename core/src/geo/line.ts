import { between, distanceM } from './distance.ts';
import type { LatLng } from './point.ts';

/** A polyline with each point's distance from the start, computed once. */
export interface MeasuredLine {
  points: readonly LatLng[];
  alongM: Float64Array;
  lengthM: number;
}

export function measureLine(points: readonly LatLng[]): MeasuredLine {
  const alongM = new Float64Array(points.length);
  let lengthM = 0;
  for (let i = 1; i < points.length; i++) {
    lengthM += distanceM(points[i - 1]!, points[i]!);
    alongM[i] = lengthM;
  }
  return { points, alongM, lengthM };
}

export const lengthM = (points: readonly LatLng[]): number =>
  measureLine(points).lengthM;

/** The index of the point that starts the segment holding `atM`. */
export function segmentAt({ alongM }: MeasuredLine, atM: number): number {
  let low = 0;
  let high = alongM.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (alongM[middle]! <= atM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The point `atM` metres along a line of two points or more, held to its ends. */
export function pointAt(line: MeasuredLine, atM: number): LatLng {
  if (atM >= line.lengthM) return line.points.at(-1)!;
  const i = segmentAt(line, atM);
  const startM = line.alongM[i]!;
  if (atM <= startM) return line.points[i]!;
  return between(
    line.points[i]!,
    line.points[i + 1]!,
    (atM - startM) / (line.alongM[i + 1]! - startM),
  );
}

/** The part of a line between two distances from its start. */
export function sliceLine(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): LatLng[] {
  const last = segmentAt(line, toM);
  const end = line.alongM[last]! < toM ? last + 1 : last;
  return [
    pointAt(line, fromM),
    ...line.points.slice(segmentAt(line, fromM) + 1, end),
    pointAt(line, toM),
  ];
}
