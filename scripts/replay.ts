// Plays recorded fixes through the app's recorder and guide, and prints one JSON line a file.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { turnSchema } from '@route-crew/core/course/turn';
import { latLngSchema } from '@route-crew/core/geo/point';
import { importGpx } from '@route-crew/core/gpx/import-gpx';
import { readGpxTrack } from '@route-crew/core/gpx/read-track';
import type { Cue } from '@route-crew/core/guide/cue';
import type { GuidedCourse } from '@route-crew/core/guide/guide';
import { cueSentence, type Voice } from '@route-crew/core/guide/sentences';
import { replay } from '@route-crew/core/run/replay';
import { recordedFixSchema } from '@route-crew/core/run/track';
import { LANGUAGES, UNITS } from '@route-crew/core/text/units';
import { z } from 'zod';

const USAGE =
  'Usage: npm run -s replay -- [--course FILE.gpx] [--language en|ko] [--units km|mi] FILE...';

const voiceSchema = z.object({
  language: z.enum(LANGUAGES),
  units: z.enum(UNITS),
});

const recordingSchema = z.object({
  course: z
    .object({
      polyline: z.array(latLngSchema).min(2),
      turns: z
        .array(turnSchema.extend({ distFromStartM: z.number().min(0) }))
        .default([]),
    })
    .nullish(),
  fixes: z.array(recordedFixSchema),
});

async function readRecording(
  file: string,
): Promise<z.infer<typeof recordingSchema>> {
  const bytes = await readFile(file);
  return /\.gpx$/i.test(file)
    ? { fixes: await readGpxTrack(bytes) }
    : recordingSchema.parse(JSON.parse(bytes.toString()));
}

const readCourse = async (file: string): Promise<GuidedCourse> =>
  importGpx(await readFile(file), { fileName: file });

/** A cue that calls several turns is listed once for each. */
function listCue(cue: Cue, voice: Voice) {
  const line = { t: cue.t, kind: cue.kind, text: cueSentence(cue, voice) };
  return cue.kind === 'turn'
    ? cue.turns.map(({ index }) => ({ ...line, turnIndex: index }))
    : [line];
}

function complain(subject: string, error: unknown): void {
  const reason =
    error instanceof z.ZodError
      ? z.prettifyError(new z.ZodError(error.issues.slice(0, 3)))
      : error instanceof Error
        ? error.message
        : String(error);
  console.error(`${subject}: ${reason}`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      course: { type: 'string' },
      language: { type: 'string', default: 'en' },
      units: { type: 'string', default: 'km' },
    },
  });
  if (files.length === 0) throw new Error(`Name a file.\n${USAGE}`);
  const voice = voiceSchema.parse(values);
  const givenCourse = values.course ? await readCourse(values.course) : null;

  for (const file of files) {
    try {
      const { course, fixes } = await readRecording(file);
      const { distanceM, durationS, cues } = replay(fixes, {
        course: givenCourse ?? course,
        splitUnits: voice.units,
      });
      const listed = cues.flatMap(cue => listCue(cue, voice));
      console.log(JSON.stringify({ distanceM, durationS, cues: listed }));
    } catch (error) {
      complain(file, error);
    }
  }
}

await main().catch((error: unknown) => complain('replay', error));
