import { cleanText, draftSchema, type Draft } from '@sayslip/core';
import { ModelError } from './model';

/** A provider that ignores the schema may put a code fence or a sentence around the object. */
export function readAnswer(answer: string): Draft {
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  try {
    const fields = JSON.parse(json, (_name, value) =>
      typeof value === 'string' ? cleanText(value).trim() : value,
    );
    return draftSchema.parse({ ...fields, reason: fields.reason ?? '' });
  } catch {
    throw new ModelError('The answer is not the JSON that was asked for.');
  }
}
