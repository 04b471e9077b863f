import { REMINDER } from './asides';
import { DURATION, PRICE, QUANTITY } from './masking';
import {
  anyOf,
  ARTICLE,
  AUXILIARY,
  HEDGE,
  JOINER,
  NOUN_TOO,
  pattern,
  PREPOSITION,
  SUBJECT,
  TELLING,
  VERB,
  workVerbOf,
} from './vocabulary';

export interface Clause {
  text: string;
  /** What led into it: a comma, "because", or anything else that starts a new thought. */
  after: 'comma' | 'because' | 'pause';
}

const REPORTING = anyOf(
  'think, thought, know, knew, noticed, found, see, says, sure, figure, thing, anything, everything, ones?',
);
/** A clause can't end on one of these. */
const UNFINISHED = pattern`(?:^|\s)(?:(?!(?<=at )all|(?<=than |over )that|(?<=${TELLING} )her)${ARTICLE}|(?!up|out|off|(?<=moved )in)${PREPOSITION}|(?!(?<=right )now)${JOINER}|${AUXILIARY}|${SUBJECT}|${HEDGE}|${TELLING}|${REPORTING}|no|also)$`;
const IN_A_TELLING = pattern`\b${TELLING}(?: (?:her|him|them))?$`;
/** "The toilet | they bought" goes on. */
const BARE_NOUN = pattern`^(?!.*\b(?:${AUXILIARY}|${SUBJECT}|${VERB}))(?:\S+ ){0,2}\S+$`;
const CONDITION = pattern`^(?:now|while|if|when|once|and with)\b(?!.*,)`;

const THEN = anyOf('and then, and, but, then, plus, also');
const STATEMENT = String.raw`(?:${SUBJECT} \S|(?:it|that) ${anyOf(`is, was, isn't, wasn't, has, will, won't, should, needs, adds, runs, takes`)}|${TELLING} (?:her|him|them|I|it|${PRICE}))`;
const ENDS_THOUGHT = String.raw`(?: (?:extra|more|tops|max|total|labou?r|of labou?r|of work))?(?:$| ${STATEMENT}| because| ${PRICE}| at ${PRICE})`;

const TO_SELF = pattern`^(?:(?:${THEN}|so|oh) )*${REMINDER}`;

const NEW_THOUGHTS = [
  TO_SELF,
  pattern`^(?:${THEN} )?${STATEMENT}`,
  pattern`^and (?:the )?(?!${VERB})(?:(?!${JOINER})\w+ ){1,3}(?:is|are|was|showed|weighs) `,
  pattern`^so (?!far|much|many|that |it (?:doesn't|won't|can)|we can)`,
  pattern`^(?:need|figure|should be|can't|going to grab|got pictures|sorry|no point|keep|putting in|left at|(?:tenant|owner|customer)'s home) `,
  pattern`^(?:set|run|patch|paint) ${QUANTITY} [a-z]+s\b`,
  pattern`^(?:plus|also) ${VERB}`,
  pattern`^(?!${NOUN_TOO})${VERB} (?:in |out )?(?:${ARTICLE}|${QUANTITY})`,
  pattern`^(?:${HEDGE} )*${DURATION}${ENDS_THOUGHT}`,
  pattern`^no \w+ing\b`,
  pattern`^(?:if ${SUBJECT}|and with) (?:\S+ ){1,5}${SUBJECT}`,
  pattern`^(?!${JOINER})[a-z]+ gets? ${QUANTITY}`,
  pattern`^probably an? `,
  pattern`^${QUANTITY} \w+ so far`,
];
const ONLY_A_PLACE = pattern`^\w+ only\b`;
const BECAUSE = pattern`^(?:because|since|due to|on account of) (?!${QUANTITY}|last|yesterday|\w+day\b)`;

function startsClause(before: string, rest: string): boolean {
  if (BECAUSE.test(rest)) return true;
  if (TO_SELF.test(rest)) return true;
  if (UNFINISHED.test(before) || IN_A_TELLING.test(before)) return false;
  if (/^we can (get|reach|see)/.test(rest)) return false;
  if (/ and \w+$/.test(before) && pattern`^${VERB}`.test(rest)) return false;
  if (
    pattern`${PREPOSITION} ${QUANTITY}$`.test(before) &&
    workVerbOf(/^\w+ed\b/.exec(rest)?.[0] ?? '')
  )
    return true;
  if (
    ONLY_A_PLACE.test(rest) &&
    pattern`(?:\bthem|\bit|${QUANTITY})$`.test(before)
  )
    return true;
  if (
    pattern`^(?:s?he|they|we|I|\w+ gets?) `.test(rest) &&
    BARE_NOUN.test(before) &&
    !before.includes('__')
  )
    return false;
  if (
    pattern`^(?:${HEDGE} )*${DURATION}`.test(rest) &&
    pattern`\b(?:adds?|takes?|took|spent|leave|wait|guys|men|of us)$`.test(
      before,
    )
  )
    return false;
  return NEW_THOUGHTS.some(thought => thought.test(rest));
}

/** Finds the pauses in words that were dictated without punctuation. */
function splitRunOn(text: string): string[] {
  const [first = '', ...words] = text.split(' ');
  const parts = [first];
  words.forEach((word, index) => {
    const before = parts.pop() ?? '';
    const rest = words.slice(index, index + 12).join(' ');
    if (!startsClause(before, rest)) parts.push(`${before} ${word}`);
    else if (CONDITION.test(before) && !BECAUSE.test(rest))
      parts.push(`${before}, ${word}`);
    else parts.push(before, word);
  });
  return parts;
}

export function clausesOf(text: string): Clause[] {
  return text
    .split(/(?<!\bMrs?|\bMs|\bDr|\bSt|\bno)[.!?;]+(?: |$)| [-–—] /)
    .flatMap(sentence =>
      sentence.split(/, |,$/).flatMap((phrase, phraseIndex) =>
        splitRunOn(phrase.trim()).map((part, partIndex): Clause => {
          if (BECAUSE.test(part)) {
            return {
              text: part.replace(pattern`^(?:because|since) (?!of)`, ''),
              after: 'because',
            };
          }
          if (
            phraseIndex > 0 &&
            partIndex === 0 &&
            !NEW_THOUGHTS.some(thought => thought.test(part))
          ) {
            return { text: part, after: 'comma' };
          }
          return {
            text: part.replace(/^(?:(?:and|but|plus|also|so|oh)(?: |$))+/i, ''),
            after: 'pause',
          };
        }),
      ),
    );
}
