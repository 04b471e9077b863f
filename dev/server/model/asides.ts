import { applyRules, type Rule } from './speech';
import { anyOf, pattern, VERB } from './vocabulary';

const KEY_BOX = anyOf('lock ?box, key ?box, key ?safe');
const LOCK = `(?:${KEY_BOX}|${anyOf('gate, door, garage door, garage, alarm, entry, access, keypad, wi-?fi')})`;
const SECRET = '(?:code|combo|combination|pin|passcode|password)';
const DIGIT = anyOf(
  'oh, zero, one, two, three, four, five, six, seven, eight, nine',
);
const TWO_DIGITS = String.raw`(?:(?:\w+ty|${DIGIT})[ -]${DIGIT}|(?:\w+teen|\w+ty|ten|eleven|twelve|hundred)\b)`;
const CODE = String.raw`(?:[#*]?[a-z]*\d[\d-]{2,}[#*]?|\d(?: \d\b){2,3}|${TWO_DIGITS} (?:${TWO_DIGITS}|${DIGIT}))`;
const BY_THE_WAY = String.raw`\b(?:${anyOf('oh, and, so, but, also, btw, by the way')} )*`;
const MUST = anyOf(
  "I, we, I'll, we'll, need to, have to, gotta, better, make sure, make sure to, you, let's",
);
const OFFICE_WORK = anyOf(
  'bill, invoice, price, rate, markup, quote, truck, van, calendar',
);
const SLOW_TO_PAY = anyOf(
  'slow to pay, slow pay(?:er|ing)?, pays? late, never pays?(?: on time)?, (?:still )?owes? (?:me|us), stiffed (?:me|us)',
);

/** Opens a clause that the speaker means for nobody else. */
export const REMINDER = anyOf(
  "remind me, reminder, note to self, don'?t forget, do not forget, (?:I )?(?:need to |must )?remember to, don'?t tell, don'?t mention, between you and me",
);

const ASIDES: Rule[] = [
  [
    pattern`${BY_THE_WAY}(?:${anyOf('the, his, her, their, front, back, side')} )*(?:${LOCK} ${SECRET}|${KEY_BOX}|${SECRET}(?= is| (?:for|to|on) the (?:\w+ )?${LOCK}))(?: (?:is )?(?:for|to|on|by|at) the(?: [a-z]+){1,3}?)?(?:'s| is|:)? ${CODE}(?![\w"'/]| ?(?:mm|cfm|psi|amps?|feet|ft|inch(?:es)?)\b)`,
    ';',
  ],
  [
    pattern`${BY_THE_WAY}(?:${MUST} )*get (?:(?:it|this|that|this one) (?:signed|in writing)|(?:him|her|them) to sign(?: it| this)?|(?:a|his|her|their) signature)(?! off)(?: first| today| up front| before (?:we|I) (?:start|leave))?`,
    ';',
  ],
  [
    pattern`${BY_THE_WAY}(?:s?he|they|this guy|(?:the )?(?:customer|client|owner))(?:'?s|'?re| is| are| was| were)? (?:an? |always )?${SLOW_TO_PAY}(?: (?:from |for )?(?:the )?last (?:time|job))?`,
    ';',
  ],
  // "Don't forget to cap the line" is still work to do.
  [
    pattern`\b${REMINDER}[,:]?(?: to)? (?=${VERB}(?![^.,;]*\b${OFFICE_WORK}))`,
    '',
  ],
  [pattern`\b${REMINDER}[,:]?(?: to\b)?`, 'remind me to'],
  [/[ ,.]*;[ ,.;]*/, '; '],
];

/** Cuts out access codes and talk of getting paid, and gives every reminder the same opening. */
export function withoutAsides(note: string): string {
  return applyRules(note.replace(/’(?=[a-z])/g, "'"), ASIDES);
}
