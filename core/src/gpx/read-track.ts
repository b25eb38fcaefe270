import { pace } from './pacing.ts';
import { GpxRefusal } from './problems.ts';
import { readDocument, toNumber, valueIn } from './read-document.ts';

export interface GpxFix {
  lat: number;
  lng: number;
  /** Epoch milliseconds. */
  t: number;
  hr?: number;
  /** The first fix of a later segment, as after a pause. */
  resumed?: boolean;
}

const timeText = valueIn('time');
const heartRateText = valueIn('hr|heartrate');

/** The timed points of a recording, in the file's order. Rejects with a `GpxRefusal`. */
export async function readGpxTrack(bytes: Uint8Array): Promise<GpxFix[]> {
  const { trackSegments } = await pace(readDocument(bytes), {});
  const fixes: GpxFix[] = [];
  for (const { points, contents } of trackSegments) {
    let resumed = fixes.length > 0;
    points.forEach(([lat, lng], i) => {
      const t = epochMs(timeText(contents[i]!)?.trim() ?? '');
      if (Number.isNaN(t)) return;
      const hr = Math.round(toNumber(heartRateText(contents[i]!)));
      fixes.push({
        lat,
        lng,
        t,
        ...(hr > 0 && { hr }),
        ...(resumed && { resumed }),
      });
      resumed = false;
    });
  }
  if (fixes.length < 2) throw new GpxRefusal('gpx_no_times');
  return fixes;
}

/** GPX times are UTC, also where they do not say so. */
const epochMs = (time: string) =>
  Date.parse(/T[\d:.]+$/.test(time) ? `${time}Z` : time);
