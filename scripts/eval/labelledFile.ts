import { readFileSync } from 'node:fs';
import {
  draftSchema,
  LIMITS,
  ticketTypeSchema,
  type FindingKind,
} from '@sayslip/core';
import { z } from 'zod';

export const KINDS = [
  'dropped',
  'changed',
  'unit',
  'swapped',
  'invented',
  'price',
  'legal',
  'boundary',
] as const satisfies FindingKind[];

const draftRowSchema = z.object({
  note: z.string().max(LIMITS.note),
  type: ticketTypeSchema.default('changeOrder'),
  draft: draftSchema,
  expect: z.enum(['ok', ...KINDS]),
});
const valueRowSchema = z.object({
  text: z.string(),
  values: z.array(z.number()),
});

export type DraftRow = z.infer<typeof draftRowSchema>;
export type ValueRow = z.infer<typeof valueRowSchema>;

export interface LabelledFile {
  drafts: DraftRow[];
  values: ValueRow[];
}

/** Reads JSON Lines. Throws a message that names the first bad line. */
export function readLabelledFile(path: string): LabelledFile {
  const file: LabelledFile = { drafts: [], values: [] };
  readFileSync(path, 'utf8')
    .split('\n')
    .forEach((line, index) => {
      if (line.trim() === '') return;
      try {
        const row: unknown = JSON.parse(line.trim());
        if ('text' in Object(row)) file.values.push(valueRowSchema.parse(row));
        else file.drafts.push(draftRowSchema.parse(row));
      } catch (error) {
        throw new Error(`${path}, line ${index + 1}: ${describe(error)}`);
      }
    });
  if (file.drafts.length + file.values.length === 0)
    throw new Error(`${path} has no rows.`);
  return file;
}

function describe(error: unknown): string {
  return error instanceof z.ZodError
    ? error.issues
        .map(({ path, message }) => `${path.join('.') || 'row'}: ${message}`)
        .join('; ')
    : 'not JSON. Each line holds one object.';
}
