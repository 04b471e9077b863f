import { MONEY } from './currency';
import type { Figure } from './figure';
import { readNumber } from './numbers';
import { phraseList } from './phrases';
import { textAt, type Tokens } from './tokens';
import { dimensionOf, readUnitName } from './units';
import { endsSentence, isContentWord, isPlural } from './wordClasses';
import { wordSet } from './wordSet';
import { thingOf } from './things';

const MONEY_BEFORE = phraseList(`
  price|priced|prices|pricing|cost|costs|costing|charge|charged|charges|charging|fee|fees|rate,
  upcharge|surcharge|deposit|bill|billed|billing|invoice|invoiced|credit|credited|discount|refund,
  pay|pays|paid|paying|payment|owe|owes|budget|allowance|subtotal|sum|amount|markup`);
const TALK_BEFORE = phraseList(`
  told|tell|said|say|quoted|quote|ballpark|ballparked|agreed|bid|estimate|estimated|offered,
  total|totals|totaling|totalling|figure|thinking|extra|another|additional|labor|labour|parts|materials,
  call it, looking at, comes|come|came to, works|work out, run|runs her|him|them|you|about|around,
  do|did it|that|them|both|this for, the lot for, good|fine|ok|okay|happy with, gave her|him|them,
  itll|thatll|will|gonna|would|should be, thats|adds|settled|knock|knocked|knocking`);
const MONEY_AFTER = phraseList(`
  plus|+|inc|incl|including|ex|excl|excluding|before|with the? tax|vat|gst|hst|parts|materials|material,
  flat rate|fee|price|charge, cash|deposit|fee|charge|surcharge|upcharge|credit|discount|markup,
  trip|service|callout|diagnostic|disposal|dump|delivery|permit|restocking|rush charge|fee,
  call out charge|fee, for|in parts|materials|material|labor|labour, up front, out the door`);
const TALK_AFTER = phraseList(`
  even|flat|total|extra|more|installed|fitted|each|apiece|ea|labor|labour|parts|materials,
  all in, a pop|piece, on top, for the|it|that|this|both|everything|all`);
const LINKS = wordSet(`
  her him them em it you the a an of at is was be will would to on for about around roughly like
  approximately approx maybe probably just only another extra additional us me its thats itd
  by up not exceed : = ~ customer owner client`);
const PER = wordSet('a an per /');
const BEFORE_PER = wordSet('more extra');
const FARTHEST_CUE = 5;

/** `plain` can only be money. `likely` is how people name a price aloud. */
export interface PriceSense {
  certainty: 'plain' | 'likely';
  /** The token after the price, with its "an hour". */
  next: number;
}

export function priceSense(tokens: Tokens, figure: Figure): PriceSense | null {
  const { value = 0, unit = null } = figure.parts.at(-1) ?? {};
  if (figure.tentative || !['amount', 'range', 'price'].includes(figure.kind))
    return null;
  const pounds = /^pounds?$/.test(textAt(tokens, figure.next - 1));
  if (unit && unit !== MONEY && unit !== '%' && !pounds) return null;
  const rate = readRate(tokens, figure.next);
  const next = rate?.next ?? figure.next;
  const plain = { certainty: 'plain', next } as const;
  const likely = { certainty: 'likely', next } as const;
  if (unit === MONEY) return plain;
  if (value >= 10 && MONEY_AFTER.at(tokens, figure.next)) return plain;
  if (unit === '%')
    return textAt(tokens, next) === 'off' || cued(tokens, figure, MONEY_BEFORE)
      ? plain
      : null;
  const cents = /[.,]\d\d$/.test(textAt(tokens, figure.next - 1));
  if (rate?.measured)
    return cents || (value >= 15 && (!pounds || rate.timed)) ? plain : likely;

  const closed = TALK_AFTER.at(tokens, figure.next);
  const thing = thingOf(tokens, figure);
  const counts =
    textAt(tokens, figure.next) === 'of' ||
    thing
      .slice(0, 3)
      .some(word => isPlural(word) && word !== 'parts' && word !== 'materials');
  if (counts) return null;
  const bare = closed !== null || !isContentWord(tokens, figure.next);
  if (value >= 5 && cued(tokens, figure, MONEY_BEFORE))
    return bare ? plain : likely;
  if (
    cents &&
    bare &&
    textAt(tokens, figure.next - 1).endsWith('00') &&
    value > 12
  )
    return plain;
  if (value < 10 && !cents) return null;
  const spoken = cued(tokens, figure, TALK_BEFORE) && (bare || value >= 40);
  return spoken || rate || closed ? likely : null;
}

/** "An hour", "per square foot", "/hr", "a door". */
function readRate(
  tokens: Tokens,
  from: number,
): { next: number; measured: boolean; timed: boolean } | null {
  const at = BEFORE_PER.has(textAt(tokens, from)) ? from + 1 : from;
  if (textAt(tokens, at) === 'hourly')
    return { next: at + 1, measured: true, timed: true };
  if (!PER.has(textAt(tokens, at))) return null;
  const unit = readUnitName(tokens, at + 1);
  if (unit)
    return {
      next: unit.next,
      measured: true,
      timed: dimensionOf(unit.unit) === 'duration',
    };
  const perThing = isContentWord(tokens, at + 1) && !readNumber(tokens, at + 1);
  return perThing ? { next: at + 2, measured: false, timed: false } : null;
}

function cued(
  tokens: Tokens,
  figure: Figure,
  cues: typeof MONEY_BEFORE,
): boolean {
  for (let at = figure.first; at > figure.first - FARTHEST_CUE; at--) {
    if (cues.before(tokens, at)) return true;
    const word = textAt(tokens, at - 1);
    // The name in "told Dana 400".
    const listener = /^(told|quoted|charge|mr|mrs|ms)$/.test(
      textAt(tokens, at - 2),
    );
    if (endsSentence(word) || !(LINKS.has(word) || listener)) return false;
  }
  return false;
}
