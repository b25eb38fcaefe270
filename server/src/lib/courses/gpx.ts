import { lengthProblem } from '@route-crew/core/course/course';
import { climbM } from '@route-crew/core/course/elevation';
import {
  importGpx,
  type GpxDraft,
  type ImportOptions,
} from '@route-crew/core/gpx/import-gpx';
import { GpxRefusal } from '@route-crew/core/gpx/problems';
import { invalid } from '../errors.ts';
import type { Paths } from '../paths/types.ts';

export const asInvalid = ({ code, message, line }: GpxRefusal) =>
  invalid(code, message, { field: 'file', line });

/** The app's own import, with the forks, surface and heights that our paths add. */
export async function draftFromGpx(
  paths: Paths,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<GpxDraft> {
  const draft = await importGpx(bytes, options).catch(error => {
    throw error instanceof GpxRefusal ? asInvalid(error) : error;
  });
  if (lengthProblem(draft.distanceM) === 'too_long') return draft;
  const described = await paths.describe(draft.polyline, draft.turns);
  const elevations = draft.elevations ?? described.elevations;
  return {
    ...draft,
    turns: described.turns,
    surface: draft.surface ?? described.surface ?? undefined,
    elevations,
    elevGainM: climbM(elevations),
  };
}
