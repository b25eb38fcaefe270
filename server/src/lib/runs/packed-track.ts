import type { TrackPoint } from '@route-crew/core/run/track';
import { PbfReader, PbfWriter } from 'pbf';

const UNITS_A_DEGREE = 1e7;

/**
 * A track as varints, each the change from the point before: about 8 bytes a
 * point, against 80 in JSON. Nothing is lost from points that `measureTrack` gave.
 */
export function packTrack(track: readonly TrackPoint[]): Uint8Array {
  const writer = new PbfWriter();
  let previous = [0, 0, 0];
  for (const { lat, lng, t, accuracy, hr, resumed } of track) {
    const values = [
      Math.round(lat * UNITS_A_DEGREE),
      Math.round(lng * UNITS_A_DEGREE),
      t,
    ];
    values.forEach((value, i) => writer.writeSVarint(value - previous[i]!));
    previous = values;
    // In both, 0 stands for unknown.
    writer.writeVarint(
      accuracy === undefined ? 0 : Math.round(accuracy * 10) + 1,
    );
    writer.writeVarint((hr ?? 0) * 2 + (resumed ? 1 : 0));
  }
  return writer.finish();
}

export function unpackTrack(bytes: Uint8Array): TrackPoint[] {
  const reader = new PbfReader(bytes);
  const track: TrackPoint[] = [];
  let [lat, lng, t] = [0, 0, 0];
  while (reader.pos < bytes.length) {
    lat += reader.readSVarint();
    lng += reader.readSVarint();
    t += reader.readSVarint();
    const accuracy = reader.readVarint();
    const hrAndResumed = reader.readVarint();

    const point: TrackPoint = {
      lat: lat / UNITS_A_DEGREE,
      lng: lng / UNITS_A_DEGREE,
      t,
    };
    if (accuracy > 0) point.accuracy = (accuracy - 1) / 10;
    if (hrAndResumed > 1) point.hr = hrAndResumed >> 1;
    if (hrAndResumed & 1) point.resumed = true;
    track.push(point);
  }
  return track;
}
