import { z } from 'zod';

/** Control characters but tab and line breaks, which PostgreSQL or XML cannot hold, and lone surrogates. */
const UNSTORABLE = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

/** Text that a user typed: trimmed, with Hangul composed, and storable as it stands. */
export const userText = (minLength: number, maxLength: number) =>
  z
    .string()
    .trim()
    .normalize('NFC')
    .min(minLength)
    .max(maxLength)
    .refine(text => !UNSTORABLE.test(text), 'Remove the control characters');
