import { z } from 'zod';
import { SURFACES, VISIBILITIES } from '../course.ts';
import { EMPTY_SKETCH, sketchSchema } from './sketch.ts';

/** The form as typed so far, valid or not. */
const detailsSchema = z.object({
  /** Null until the author types one: the imported file's name stands in. */
  title: z.string().nullable(),
  description: z.string(),
  visibility: z.enum(VISIBILITIES),
  /** Null leaves it to the paths. */
  surface: z.enum(SURFACES).nullable(),
});
export type DraftDetails = z.infer<typeof detailsSchema>;

/** An unsaved course, as the device keeps it. */
export const draftSchema = z.object({
  /** The id that the course has, or will have. */
  id: z.uuid(),
  /** `sent` means that a save went out and may have arrived. */
  onServer: z.enum(['no', 'sent', 'yes']),
  details: detailsSchema,
  sketch: sketchSchema,
});
export type Draft = z.infer<typeof draftSchema>;

export const blankDraft = (id: string): Draft => ({
  id,
  onServer: 'no',
  details: {
    title: null,
    description: '',
    visibility: 'private',
    surface: null,
  },
  sketch: EMPTY_SKETCH,
});
