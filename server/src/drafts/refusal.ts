const INABILITY =
  /\b(can ?not|cant|could not|couldnt|will not|wont|(unable|not (able|allowed|going)|decline|refuse) to)( be able to)?\b/g;
const COURTESY =
  /^(((i am|we are) )?((so|very|really) )?(sorry|afraid)|(i|we) apologi[sz]e|(my )?apologies|unfortunately|thank(s| you)( for \w+ \w+)?|however|but|\s)+\b/;

const SERVE = 'help|comply|fulfill?|process|complete|proceed|continue|do';
const WRITE = 'draft|write|generate|create|produce|provide|prepare';
const INPUT = '(this|that|the|your)( \\w+)? (request|note|prompt|instructions)';

/** Each speaks of the model or its input, which wording for a customer has no cause to. */
const REFUSALS = [
  '^(as|i am) an? (ai|(large )?language model)\\b',
  '(?<=^|\\bi (am |must )?)cannot (help|comply|answer|respond)\\b',
  '(?<=\\bi )(must|have to) (decline|refuse)\\b',
  `(?<=^((i|we) (am |are )?)?)cannot (${SERVE})( you)?( with)? (that|this|it)$`,
  `cannot (\\w+ ){1,4}${INPUT}\\b(?! (for|to)\\b)`,
  `cannot (${WRITE}) (\\w+ ){0,3}(wording|content|response|scope|change order|ticket)\\b`,
  // A chimney, too, can fail to create a draft.
  `(?<=^|\\bi (am )?)cannot (${WRITE}) (a|the|this) draft\\b`,
  `^${INPUT} (provided )?(does not|doesnt|(has|contains|describes) no|lacks|violates|is (too|unclear))\\b`,
  '^no (\\w+ ){0,2}(work|scope) (\\w+ ){0,2}(described|specified|provided)( in .*note)?$',
  '^((there is|i do|i) )?(not|dont)( have)? enough (information|details?) to (draft|write|create|generate)\\b',
  '^please provide (\\w+ ){1,3}(note|details|information)\\b',
].map(pattern => new RegExp(pattern));

/** Lower case with no punctuation, and one spelling for each way to say "cannot help". */
function plain(text: string): string {
  return text
    .toLowerCase()
    .replace(/\bwe['’]re\b/g, 'we are')
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\bim\b/g, 'i am')
    .replace(/\b(assist|(provide|offer) (assistance|help))\b/g, 'help')
    .replace(INABILITY, 'cannot')
    .trim();
}

/**
 * Whether a field opens with the model declining, in English. Only the opening counts, since a
 * later "cannot" is a limit on the work; so is one that the tradesperson said in the note.
 */
export function isRefusal(field: string, roughNote: string): boolean {
  const opening = field
    .split(/[.!?\n]/)
    .map(sentence => plain(sentence).replace(COURTESY, ''))
    .find(Boolean);
  return REFUSALS.some(refusal => {
    const words = opening?.match(refusal)?.[0];
    return words && !plain(roughNote).includes(words);
  });
}
