import { z } from 'zod';

export const CODE_LENGTH = 6;

/** Drops spaces and dashes, and reads the full-width digits of East Asian keyboards. */
export const tidyCode = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s\-\u2010-\u2015\u2212]/g, '');

/** A code as a clerk types it. It is text, since it may begin with zeros. */
export const typedCodeSchema = z
  .string()
  .max(40)
  .overwrite(tidyCode)
  .regex(/^\d{6}$/, 'A code has 6 digits');

/** "042 917": easier to read out and to check. */
export const groupCode = (code: string): string =>
  `${code.slice(0, 3)} ${code.slice(3)}`.trim();
