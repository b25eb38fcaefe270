import { z } from 'zod';
import { pointSchema } from '../geo/point.ts';
import { userText } from '../text/user-text.ts';

export const SEXES = ['m', 'f'] as const;
export type Sex = (typeof SEXES)[number];

export const MAX_NICKNAME_LENGTH = 30;
export const MIN_BIRTH_YEAR = 1900;

/** The first-sign-in form. */
export const profileSchema = z.object({
  nickname: userText(1, MAX_NICKNAME_LENGTH),
  birthYear: z
    .int()
    .min(MIN_BIRTH_YEAR)
    .refine(
      year => year <= new Date().getFullYear(),
      'That year is in the future',
    ),
  sex: z.enum(SEXES),
  homeArea: pointSchema,
});

export type Profile = z.infer<typeof profileSchema>;

/** Whether the first-sign-in form has been filled in. */
export const hasProfile = <
  User extends { [K in keyof Profile]: Profile[K] | null },
>(
  user: User,
): user is User & Profile =>
  profileSchema.keyof().options.every(field => user[field] !== null);
