import {
  cleanText,
  draftSchema,
  type Draft,
  type DraftField,
} from '@sayslip/core';
import { ModelError } from './model';
import { isRefusal } from './refusal';

const REQUIRED: DraftField[] = ['title', 'scope', 'approvalWording'];
// Some invisible characters, such as the Hangul filler, count as letters.
const NOT_WRITING = /[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu;
const PLACEHOLDER = /^(na|notapplicable|none|null|undefined|unknown|tbd)?$/i;

/** A field that says nothing to the customer, such as "...", "N/A" or a refusal, is read as empty. */
function readField(text: string, roughNote: string): string {
  return PLACEHOLDER.test(text.replace(NOT_WRITING, '')) ||
    isRefusal(text, roughNote)
    ? ''
    : cleanText(text).trim();
}

export function emptyFields(draft: Draft): DraftField[] {
  return REQUIRED.filter(field => draft[field] === '');
}

/** A provider that ignores the schema may put a code fence or a sentence around the object. */
export function readAnswer(answer: string, roughNote: string): Draft {
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  try {
    const fields = JSON.parse(json, (_name, value) =>
      typeof value === 'string' ? readField(value, roughNote) : value,
    );
    return draftSchema.parse({ ...fields, reason: fields.reason ?? '' });
  } catch {
    throw new ModelError('The answer is not the JSON that was asked for.');
  }
}
