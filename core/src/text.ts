import { z } from 'zod';

// With the u flag a surrogate matches only when it has lost its other half.
// Not literals: React Native's Babel preset rewrites those to match the character before it too.
const LONE_SURROGATE = new RegExp('[\\ud800-\\udfff]', 'u');
const UNSTORABLE = new RegExp('[\\0\\ufffc\\ud800-\\udfff]', 'gu');

/** Drops what PostgreSQL can't store, and the marker that iOS dictation leaves behind. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '');
}

export function textSchema(limit: number): z.ZodString {
  return z
    .string()
    .max(limit)
    .refine(text => !text.includes('\0'), 'contains a NUL character')
    .refine(text => !LONE_SURROGATE.test(text), 'contains a lone surrogate');
}

/** Ids and times each have one spelling, so they compare as strings. */
export const idSchema = z.guid().toLowerCase();

export const timeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(time => new Date(time).toISOString())
  // An offset can carry a time into a year that has no four-digit spelling.
  .refine(
    time => /^\d{4}-/.test(time),
    'must be in the years 0000 to 9999 in UTC',
  );
