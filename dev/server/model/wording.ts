import { REMINDER } from './asides';
import { DURATION, PRICE, QUANTITY } from './masking';
import { applyRules, type Rule } from './speech';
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

const CHATTER = pattern`\b(?:${TELLING}|${anyOf(`not thrilled, not happy, unhappy, upset, annoyed, grumpy, picky, cheapskate, a pain, nightmare,
  gets it, can't stand, I knew, were like, was like, yeah, go ahead, write it up, sorry, lunch, coffee, to the office, got pictures,
  paced it, I'm (?:out|up|at|over|here), went to, been asking, moved in, thanks`)})`;

/** Talk about people and errands, which is no business of the customer's. */
export function isChatter(clause: string): boolean {
  return CHATTER.test(clause) && !pattern`^${VERB}`.test(forCustomer(clause));
}

export function isReminder(clause: string): boolean {
  return pattern`\b${REMINDER}`.test(clause);
}

const PRICE_TALK = `(?:${SUBJECT}|${TELLING}|${HEDGE}|${anyOf(`her, him, them, it, that, that'll, it'll, is, be, will, would, do, for, at, to, and, call, say,
  charge, charging, costs?, comes, price, rate, total, flat, extra, only, like`)})`;
const AFTER_A_PRICE = anyOf(
  `even, flat, total, extra, each, cash, all in, plus tax, for (?:it|that|the lot|everything), like we talked about, as agreed`,
);

const WITHOUT_PRICES: Rule[] = [
  [
    pattern`^(?:${PRICE_TALK} )*${PRICE}(?!.*(?:${QUANTITY}|\b${VERB} ${ARTICLE}|\bonly|\bno\b)).*`,
    '',
  ],
  [pattern`(?:\b${PRICE_TALK} )*${PRICE}(?: ${AFTER_A_PRICE})*`, ''],
  [pattern`^to (?=${VERB})`, ''],
];

const CUSTOMER = String.raw`(?:s?he|they|(?:the )?(?:customer|client|owner|homeowner))`;
const WANTS = String.raw`${CUSTOMER} (?:also |now )?(?:wants?|wanted|would like|asked for|asked)`;
const WE = String.raw`(?:(?:I|we)(?:'ll|'d| will)? )`;

function ledBy(words: string): (found: string) => string {
  return found => `${words} ${found.toLowerCase()}`;
}

const REPHRASING: Rule[] = [
  [
    pattern`^(?:${SUBJECT} )?(?:told (?:her|him|them)|said|says) (?:that )?`,
    '',
  ],
  [pattern`^${WANTS} to go with `, 'use '],
  [pattern`^${WANTS} (?:us |me )?to (?=${VERB})`, ''],
  [pattern`^${WANTS} (?!to )(?=.* (?:instead of|not) )`, 'use '],
  [
    pattern`^${WANTS} (?=(?:${QUANTITY}|an?|another) (?!.*(?:ed|done)(?:$| ${PREPOSITION})))`,
    'add ',
  ],
  [
    pattern`^(?:${WE}?(?:need to|have to|going to|got to)|${WE}) ?(?=${VERB})`,
    '',
  ],
  [
    pattern`^(?:${WE}?(?:need|want)|(?:it |s?he )?needs) (?!to |\w+ing )`,
    'the work needs ',
  ],
  [pattern`^(?:need to|found|hit|can't|got) `, ledBy('we')],
  [
    pattern`^(?:adding|putting|trying|running|going|replacing|moving) `,
    ledBy('we are'),
  ],
  [
    pattern`^(?:supposed to |probably an? |(?:tall|wid|bigg|heavi|deep|long)er$)`,
    ledBy('it is'),
  ],
  [pattern`^(?:should be|took|takes|needs) `, ledBy('it')],
  [
    pattern`^(?:that's|that is|it's|figure|call it|it should be) (?=(?:${HEDGE} )*${DURATION})`,
    '',
  ],
  [
    pattern`^((?:${HEDGE} )*${DURATION})( extra)?(?: labou?r)?$`,
    '$1 of$2 labor',
  ],
  [
    pattern`^(${QUANTITY}) (?:guys|men|of us) (?:for )?(?=${DURATION})`,
    '$1 workers for ',
  ],
  [pattern`(${DURATION}) (?:tops|max)\b`, '$1 at most'],
  [
    pattern`\b(?:s?he|(?<!the )(?:customer|client))'s (?=got|gone|seen|been)`,
    'the customer has ',
  ],
  [pattern`\bs?he's\b`, 'the customer is'],
  [pattern`\bthey (only |also )?want\b`, 'the customer $1wants'],
  [pattern`\bthey (?=picked|bought|chose|asked|ordered)`, 'the customer '],
  [
    pattern`^(.*?)\b(?:s?he|him|her(?= ${QUANTITY}| ${ARTICLE}| ${PREPOSITION}|$))(?![\w'])`,
    '$1the customer',
  ],
  [pattern`^((?:(?!customer).)*?)\b(?:his|her)\b`, "$1the customer's"],
  [
    pattern`^(?:customer|client|inspector|county|city|tenant|owner|movers)\b`,
    ledBy('the'),
  ],
  [pattern`\bI'm\b`, 'we are'],
  [pattern`\bI was\b`, 'we were'],
  [pattern`\b(?:I|we)'ll\b`, 'we will'],
  [pattern`\b(?:I|we)'d\b`, 'we would'],
  [pattern`\bI(?= (?!beam|joist))`, 'we'],
  [pattern`\b(it|that|there)'s (?!been|got|had)`, '$1 is '],
  [pattern`(instead of \w+) (?<!the |an? )(?=${QUANTITY})`, '$1: '],
  [pattern`\bgot called\b`, 'were called'],
  [pattern`\bhas got\b`, 'has'],
  [pattern`'s had it\b| is (?:shot|toast|knackered)\b`, ' has failed'],
  // A bare subject, as in "old tile is set in mud", gets its article back, unless it is a name.
  [
    pattern`^(?:(?!${ARTICLE}|${SUBJECT}|${PREPOSITION}|${JOINER}|(?!${NOUN_TOO})${VERB}|it\b|there|any|no|half|couple|\w+ing\b)[a-z]+ ){1,3}(?=(?:is|are|was|has|will|won't|needs|came|the customer) )`,
    subject => (/^[a-z]/.test(subject) ? `the ${subject}` : subject),
  ],
  // A dictated list, such as "two posts four rails", gets its commas back.
  [
    pattern`(?<=${QUANTITY} (?!${PREPOSITION}|${JOINER}|${AUXILIARY}|${ARTICLE}|${HEDGE}|(?:x|new|more|extra) )[a-z]+) (?=${QUANTITY} (?!apart|higher|lower|up|down|left|right|over|from))`,
    ', ',
  ],
];

const WANTS_IT_DONE = pattern`^(?:${WANTS}|(?:\w+ ){1,2}wants|needs?) ((?:(?!${AUXILIARY}|to )\S+ ){1,8}?)(\w+ed|built|hung|run|put|redone|torn)\b`;

/** "She wants three outlets moved up" becomes "move three outlets up". */
function asInstruction(clause: string): string {
  return clause.replace(WANTS_IT_DONE, (all, thing: string, done: string) => {
    const verb = workVerbOf(done);
    return verb ? `${verb} ${thing.trim()}` : all;
  });
}

export function forCustomer(clause: string): string {
  return applyRules(
    asInstruction(applyRules(clause, WITHOUT_PRICES)),
    REPHRASING,
  );
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
